import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { readAnnualTotals } from '../../src/releases/parsers/annualTotals.js';
import { readClaims } from '../../src/releases/parsers/claims.js';
import { createClaimsFile, writeSourceFile } from './support/release.js';
import { createClaimRow, createTotalsRow, toCsv } from './support/sourceFiles.js';

async function readClaimsFile(contents) {
  const claims = [];
  const options = { yearId: '2024-25', memberIds: new Set([101]) };
  for await (const claim of readClaims(await writeSourceFile(contents), options))
    claims.push(claim);
  return claims;
}

async function readTotalsFile(contents) {
  const totals = await readAnnualTotals(await writeSourceFile(contents));
  return totals.map(({ memberId, measures }) => ({ memberId, measures }));
}

const CLAIMS_CSV = toCsv([
  createClaimRow({ Details: 'Café "Nord",\ninvoice; £5' }),
  createClaimRow(),
]);
const TOTALS_CSV = toCsv([createTotalsRow(101), createTotalsRow(102)]);

const changeRows = (change, options) => (csv) => stringify(change(parse(csv)), options);
const keepRows = (rows) => rows;

const SPREADSHEET_CHANGES = {
  'three byte-order marks': (csv) => `\uFEFF\uFEFF\uFEFF${csv}`,
  'CRLF line ends': (csv) => csv.replaceAll('\n', '\r\n'),
  'CR line ends': (csv) => csv.replaceAll('\n', '\r'),
  'no final line end': (csv) => csv.trimEnd(),
  semicolons: changeRows(keepRows, { delimiter: ';' }),
  tabs: changeRows(keepRows, { delimiter: '\t' }),
  'quotes around every cell': changeRows(keepRows, { quoted: true, quoted_empty: true }),
  'upper-case, padded headers': changeRows(([header, ...rows]) => [
    header.map((name) => ` ${name.toUpperCase().replace(' ', '  ')} `),
    ...rows,
  ]),
  'reversed columns': changeRows((rows) => rows.map((row) => row.toReversed())),
  'the last column first': changeRows((rows) =>
    rows.map((row) => [row.at(-1), ...row.slice(0, -1)]),
  ),
  'empty trailing columns': changeRows((rows) => rows.map((row) => [...row, '', ''])),
  'a title above the header': (csv) => `MPs' costs, "final\n\n${csv}`,
  'empty rows': changeRows(([header, ...rows]) => [header, [], header.map(() => ''), ...rows, []]),
  'plain numbers': (csv) =>
    csv.replace(/"?£([\d,]+)\.00"?/g, (_, digits) => digits.replace(',', '')),
  'ISO dates': (csv) => csv.replaceAll('14/06/2024', '2024-06-14'),
};

describe('a file saved from a spreadsheet', () => {
  for (const [description, change] of Object.entries(SPREADSHEET_CHANGES)) {
    it(`gives the same totals with ${description}`, async () => {
      assert.deepEqual(await readTotalsFile(change(TOTALS_CSV)), await readTotalsFile(TOTALS_CSV));
    });

    it(`gives the same claims and ids with ${description}`, async () => {
      assert.deepEqual(await readClaimsFile(change(CLAIMS_CSV)), await readClaimsFile(CLAIMS_CSV));
    });
  }
});

describe('an unreadable file', () => {
  for (const [description, contents, expectedMessage] of [
    ['is empty', '', /line 1: the file is empty/],
    ['has only a header', CLAIMS_CSV.split('\n')[0], /line 1: the file has a header but no rows/],
    ['is an HTML page', '\n<!DOCTYPE html><title>503</title>', /line 1: this is an HTML page/],
    ['is Windows-1252', Buffer.from(CLAIMS_CSV, 'latin1'), /line 2: .*not UTF-8.*"CSV UTF-8"/],
    ['is UTF-16', Buffer.from(`\uFEFF${CLAIMS_CSV}`, 'utf16le'), /line 1: .*not UTF-8/],
    ['has a NUL byte', CLAIMS_CSV.replace('Envelopes', '\0'), /line 4: .*not UTF-8/],
    ['ends inside a row', CLAIMS_CSV.slice(0, -10), /line 4: .*truncated/],
    ['ends inside quotes', CLAIMS_CSV.split('invoice')[0], /line [23]: .*truncated/],
    ['has a surplus cell', `${CLAIMS_CSV.trimEnd()},5\n`, /line 4: the row has 17 cells/],
    ['has no header', 'a,b\n1,2\n', /line 1: no header row with column "Parliamentary ID"/],
    ['has an endless line', 'x'.repeat(6_000_000), /line 1: the line is longer than/],
  ]) {
    it(`is refused if it ${description}`, async () => {
      await assert.rejects(readClaimsFile(contents), expectedMessage);
    });
  }

  it('is located by a line number that counts titles and line breaks in cells', async () => {
    const contents = `Title\n\n${CLAIMS_CSV}\n${CLAIMS_CSV.split('\n')[3].replace('Paid', 'Lost')}`;
    await assert.rejects(
      readClaimsFile(contents),
      /source\.csv, line 8: column "Status" has "Lost"/,
    );
  });

  it('is located correctly far beyond the first chunk', async () => {
    const contents = `${createClaimsFile(6000).replaceAll('\n', '\r\n')}101,24_25`;
    await assert.rejects(readClaimsFile(contents), /line 6002: /);
  });
});
