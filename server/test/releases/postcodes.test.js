import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { gzipSync } from 'node:zlib';
import { PATHS } from './support/release.js';
import { useReleaseDatabase } from './support/releaseDatabase.js';

const { importFixture, query } = useReleaseDatabase();

/** Imports `files` as the 2024 set and returns the seat code by postcode. */
async function importPostcodes(files) {
  const entries = Object.entries(files).map(([name, text]) => [`postcodes/2024/${name}`, text]);
  await importFixture({ [PATHS.postcodes2024]: undefined, ...Object.fromEntries(entries) });
  const rows = await query(`
    SELECT sector || unnest(units) AS postcode, ons_code FROM postcode_groups
    WHERE boundary_set = 2024 ORDER BY 1`);
  return rows.map((row) => [row.postcode, row.ons_code]);
}

const CLEAN_CSV = 'pcds,pcon24cd\nZZ1 1AA,E14002001\nZZ10 1ZZ,E14002002\n';
const EXPECTED_SEATS = [
  ['ZZ1 1AA', 'E14002001'],
  ['ZZ10 1ZZ', 'E14002002'],
];

describe('a postcode file', () => {
  for (const [description, files] of Object.entries({
    'is gzipped': { 'a.csv.gz': gzipSync(CLEAN_CSV) },
    'names the seat column pcon': { 'a.csv': CLEAN_CSV.replace('pcon24cd', 'pcon') },
    'repeats its rows in an area file': { 'a.csv': CLEAN_CSV, 'a_ZZ.csv': CLEAN_CSV },
    'has other, quoted columns': {
      'a.csv': 'pcd,pcds,lat,pcon24cd\n"é","ZZ1 1AA",5.1,"E14002001"\n"","ZZ10 1ZZ",,"E14002002"\n',
    },
    'was saved from a spreadsheet': {
      'a.csv': 'Title\r\n\r\nPCON24CD; PCDS \r\nE14002001;zz11aa\r\n\r\n;\r\nE14002002; ZZ10  1ZZ',
    },
  })) {
    it(`loads if it ${description}`, async () => {
      assert.deepEqual(
        Object.fromEntries(await importPostcodes(files)),
        Object.fromEntries(EXPECTED_SEATS),
      );
    });
  }

  for (const seatCode of ['L99999999', 'M99999999', '', '""']) {
    it(`keeps a postcode with the seat ${seatCode || '(empty)'} as outside every seat`, async () => {
      const seats = await importPostcodes({ 'a.csv': `pcds,pcon\nZZ1 1AA,${seatCode}\n` });
      assert.deepEqual(seats, [['ZZ1 1AA', null]]);
    });
  }

  it('loads obsolete postcode forms', async () => {
    const seats = await importPostcodes({ 'a.csv': 'pcds,pcon\nNPT 0WA,E14002001\nGIR 0AA,\n' });
    assert.deepEqual(seats, [
      ['GIR 0AA', null],
      ['NPT 0WA', 'E14002001'],
    ]);
  });

  for (const [description, files, expectedMessage] of [
    [
      'has seats of the other boundary set',
      { 'a.csv': 'Title\npcds,pcon\n\nZZ1 1AA,\nZZ1 1AB,E14001001\n' },
      /a\.csv, line 5: seat "E14001001" .* not in the 2024 boundary set/,
    ],
    ['has an invalid postcode', { 'a.csv': `${CLEAN_CSV}ZZ1 1A5,E14002001` }, /line 4: "ZZ11A5"/],
    ['has a seat without a postcode', { 'a.csv': `${CLEAN_CSV},E14002001` }, /line 4: ""/],
    ['ends inside a row', { 'a.csv': `Title\n${CLEAN_CSV}ZZ1 1` }, /line 5: .*truncated/],
    ['is truncated gzip', { 'a.csv.gz': gzipSync(CLEAN_CSV).subarray(0, -9) }, /gzip.*truncated/],
    ['has only a header', { 'a.csv': 'pcds,pcon\n\n' }, /header but no rows/],
    ['has no seat column', { 'a.csv': 'pcds,lat\nZZ1 1AA,5\n' }, /"pcon" is missing/],
    ['is still in its archive', { 'a.zip': '' }, /a\.zip: archives and subdirectories/],
    ['is in a subdirectory', { 'Data/a.csv': CLEAN_CSV }, /Data: archives and subdirectories/],
    [
      "ends at a spreadsheet's last row",
      { 'a.csv': `pcds,pcon\n${'ZZ1 1AA,\n'.repeat(1_048_575)}` },
      /line 1048576: the file is truncated/,
    ],
    [
      'disagrees with another file',
      { 'a.csv': CLEAN_CSV, 'b.csv': 'pcds,pcon\nZZ1 1AA,E14002002\n' },
      /b\.csv: postcode ZZ1 1AA is in E14002002 here, but in E14002001 in .*a\.csv/,
    ],
  ]) {
    it(`is refused if it ${description}`, async () => {
      await assert.rejects(importPostcodes(files), expectedMessage);
    });
  }

  it('is refused in the 2010 directory if it has only the column pcon24cd', async () => {
    await assert.rejects(importFixture({ [PATHS.postcodes2010]: CLEAN_CSV }), /postcodes\/2024/);
  });
});
