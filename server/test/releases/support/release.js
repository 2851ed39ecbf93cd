import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { after } from 'node:test';
import {
  createClaimRow,
  createDivision,
  createHistory,
  createInterestRow,
  createTotalsRow,
  toCsv,
} from './sourceFiles.js';

// A House of 20 seats. Members 101 to 120 sit from 2019. At the 2024 election, 101 to 110 return
// and 211 to 220 replace the others. 2025-26 is in progress.

export const PATHS = {
  manifest: 'release.json',
  constituencies: 'parliament/constituencies.csv',
  members: 'parliament/members/history.json',
  division: 'parliament/divisions/1.json',
  interests: 'parliament/interests/PublishedInterest-Category_Commons_1_Employment.csv',
  payments: 'parliament/interests/PublishedInterest-Category_Commons_1.1_Payments.csv',
  totals2023: 'ipsa/totalSpend_23_24.csv',
  totals2024: 'ipsa/totalSpend_24_25.csv',
  claims: 'ipsa/individualBusinessCosts_24_25.csv',
  postcodes2010: 'postcodes/2010/list.csv',
  postcodes2024: 'postcodes/2024/list.csv',
};

export const createRange = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, offset) => first + offset);

const SEAT_NUMBERS = createRange(1, 20);
export const MEMBER_IDS_2023 = createRange(101, 120);
export const MEMBER_IDS_2024 = [...MEMBER_IDS_2023, ...createRange(211, 220)];

/** The members file. Each of `replacements` is added, or replaces the history with its id. */
export function createMembersFile(...replacements) {
  const histories = SEAT_NUMBERS.flatMap((number) => {
    const oldSeat = [1000 + number, '2019-12-12', '2024-05-30'];
    const newSeat = [2000 + number, '2024-07-04', null];
    return number <= 10
      ? [createHistory(100 + number, [oldSeat, newSeat])]
      : [createHistory(100 + number, [oldSeat]), createHistory(200 + number, [newSeat])];
  });
  const historiesById = new Map([...histories, ...replacements].map((it) => [it.value.id, it]));
  return JSON.stringify([...historiesById.values()]);
}

/** A totals file in which each member's staffing spend is their id in pounds. */
export function createTotalsFile(memberIds, cellsByMemberId = {}) {
  return toCsv(
    memberIds.map((id) => createTotalsRow(id, { 'Staffing spend': id, ...cellsByMemberId[id] })),
  );
}

export function createClaimsFile(rowCount) {
  return toCsv(
    createRange(1, rowCount).map((number) => createClaimRow({ 'Claim Number': 6000 + number })),
  );
}

function createConstituencyRows(idOffset, endDate) {
  return SEAT_NUMBERS.map((number) => ({
    Name: `Seat ${idOffset + number}`,
    ONSCode: `E1400${idOffset + number}`,
    Constituency_Id: idOffset + number,
    EndDate: endDate,
  }));
}

/** The contents of a valid release by relative path. An undefined override omits the file. */
export function createReleaseFiles(overrides) {
  return {
    [PATHS.manifest]: JSON.stringify({
      years: ['2023-24', '2024-25', '2025-26'].map((id) => ({ id, releaseDate: '2025-11-20' })),
      parliamentDownloadDate: '2025-12-08',
    }),
    [PATHS.constituencies]: toCsv([
      ...createConstituencyRows(1000, '30/05/2024 00:00'),
      ...createConstituencyRows(2000, ''),
    ]),
    [PATHS.members]: createMembersFile(),
    [PATHS.division]: createDivision(1),
    [PATHS.interests]: toCsv(createRange(1, 20).map((id) => createInterestRow(id))),
    [PATHS.payments]: toCsv([createInterestRow(21, { 'Parent Interest ID': 1, Category: 'Pay' })]),
    [PATHS.totals2023]: createTotalsFile(MEMBER_IDS_2023),
    [PATHS.totals2024]: createTotalsFile(MEMBER_IDS_2024),
    [PATHS.claims]: createClaimsFile(20),
    [PATHS.postcodes2010]: 'pcds,pcon\nZZ1 1AA,E14001001\nZZ1 1AB,E14001002\n',
    [PATHS.postcodes2024]: 'pcds,pcon24cd\nZZ1 1AA,E14002001\nZZ1 1AB,E14002002\n',
    ...overrides,
  };
}

const rootDirectory = await mkdtemp(join(tmpdir(), 'seat-ledger-release-'));
after(() => rm(rootDirectory, { recursive: true }));

/** Writes `files` to a new temporary directory and returns its path. */
export async function writeFiles(files) {
  const directory = await mkdtemp(join(rootDirectory, 'release-'));
  for (const [relativePath, contents] of Object.entries(files)) {
    if (contents === undefined) continue;
    await mkdir(dirname(join(directory, relativePath)), { recursive: true });
    await writeFile(join(directory, relativePath), contents);
  }
  return directory;
}

/** Writes one temporary file and returns its path. */
export async function writeSourceFile(contents, fileName = 'source.csv') {
  return join(await writeFiles({ [fileName]: contents }), fileName);
}
