import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';
import {
  createClaimsFile,
  createMembersFile,
  createReleaseFiles,
  createTotalsFile,
  MEMBER_IDS_2023,
  MEMBER_IDS_2024,
  PATHS,
} from './support/release.js';
import { useReleaseDatabase } from './support/releaseDatabase.js';
import { createClaimRow, toCsv } from './support/sourceFiles.js';

const { hashTables, importFiles, importFixture } = useReleaseDatabase({
  isEmptiedBeforeEach: false,
});

const VALID_FILES = createReleaseFiles();
const withClaim = (cells) => ({ [PATHS.claims]: toCsv([createClaimRow(), createClaimRow(cells)]) });

const REFUSALS = {
  'a directory without release files': [{ 'notes.txt': '' }, /no release files found/],
  'an incomplete download': [
    { ...VALID_FILES, 'parliament/DOWNLOAD_IN_PROGRESS': '' },
    /download is incomplete/,
  ],
  'sample data in a real database': [{ [PATHS.manifest]: '{"isSample":true}' }, /never mix/],
  'the 2010-11 totals': [{ 'ipsa/totalSpend_10_11.csv': '' }, /10_11\.csv: .*lacks payroll/],
  'an IPSA file with an unexpected name': [
    { 'ipsa/totalSpend_23_24 (1).csv': '' },
    /\(1\)\.csv: expected a file named like/,
  ],
  'a year that release.json does not list': [
    { 'ipsa/totalSpend_22_23.csv': VALID_FILES[PATHS.totals2023] },
    /2022-23 is not in release\.json/,
  ],
  'the totals of an earlier year': [
    { [PATHS.totals2024]: VALID_FILES[PATHS.totals2023] },
    /the contents belong to 2023-24, not 2024-25/,
  ],
  'the totals of a later year, which include every sitting member': [
    { [PATHS.totals2023]: VALID_FILES[PATHS.totals2024] },
    /the contents belong to 2024-25, not 2023-24/,
  ],
  'totals that miss members': [
    { [PATHS.totals2024]: createTotalsFile(MEMBER_IDS_2024.slice(2)) },
    /2 of the 30 members who sat in 2024-25 have no row/,
  ],
  'totals that stop inside the last member id': [
    { [PATHS.totals2024]: VALID_FILES[PATHS.totals2024].slice(0, -2) },
    /line 31: the file is truncated/,
  ],
  'totals of an unknown member': [
    { [PATHS.totals2023]: createTotalsFile([999, ...MEMBER_IDS_2023]) },
    /line 2: member 999 is not in Parliament's data/,
  ],
  'a claim of another year': [withClaim({ Year: '23_24' }), /line 3: .*"23_24"; expected 2024-25/],
  'a claim of an unknown category': [withClaim({ Category: 'Security' }), /line 3: .*"Security"/],
  'a claim of an unknown member': [withClaim({ 'Parliamentary ID': 999 }), /line 3: member 999/],
  'a paid claim without an amount': [withClaim({ 'Amount Paid': '' }), /"Amount Paid" has ""/],
  'a claim with a decimal comma': [withClaim({ 'Amount Paid': '46,2' }), /decimal separator/],
  'a claim with a month-first date': [withClaim({ Date: '06/14/2024' }), /YYYY-MM-DD/],
  'far fewer claims than are loaded': [
    { [PATHS.claims]: createClaimsFile(17) },
    /17 would replace 20.*--allow-shrink/,
  ],
  'members without one who has costs': [
    { [PATHS.members]: JSON.stringify(JSON.parse(createMembersFile()).slice(1)) },
    /member 101 has costs in the database/,
  ],
  'constituencies without a seat that has postcodes': [
    { [PATHS.constituencies]: VALID_FILES[PATHS.constituencies].replace(/Seat 2001.*\n/, '') },
    /seat E14002001 of the 2024 boundary set/,
  ],
  'a register that lost a category': [
    { [PATHS.interests]: VALID_FILES[PATHS.interests] },
    /category 1\.1 \(Pay\) is missing/,
  ],
  'truncated JSON': [
    { [PATHS.division]: VALID_FILES[PATHS.division].slice(0, 50) },
    /1\.json.*truncated or malformed/,
  ],
  'a portrait that is not an image': [
    { 'parliament/portraits/101.jpg': '<html>' },
    /101\.jpg: the image cannot be decoded/,
  ],
  'a bad last part after valid changes': [
    { [PATHS.claims]: createClaimsFile(30), [PATHS.postcodes2024]: 'pcds,pcon\nZZ1 1AA,X\n' },
    /list\.csv, line 2: /,
  ],
};

describe('an import changes nothing and names the cause for', () => {
  let expectedHashes;
  before(async () => {
    await importFixture();
    expectedHashes = await hashTables();
  });

  for (const [description, [files, message]] of Object.entries(REFUSALS)) {
    it(description, async () => {
      await assert.rejects(importFiles(files), { name: 'ReleaseError', message });
      assert.deepEqual(await hashTables(), expectedHashes);
    });
  }
});
