import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import sharp from 'sharp';
import {
  createMembersFile,
  createTotalsFile,
  MEMBER_IDS_2023,
  MEMBER_IDS_2024,
  PATHS,
} from './support/release.js';
import { useReleaseDatabase } from './support/releaseDatabase.js';
import { createHistory, HARBOUR_PARTY, LANTERN_PARTY } from './support/sourceFiles.js';

const { importFixture, findRow, findRows } = useReleaseDatabase();

const importTotals2023 = (memberIds, cellsByMemberId) =>
  importFixture({ [PATHS.totals2023]: createTotalsFile(memberIds, cellsByMemberId) });
const findStaffing = (memberId) =>
  findRow('MemberTotal', { memberId, yearId: '2023-24', measure: 'staffing' });
const findStatistic = (yearId, measure) => findRow('YearStatistic', { yearId, measure });

describe('ranks', () => {
  it('run 1, 2, 2, 4 from the highest amount', async () => {
    await importTotals2023(MEMBER_IDS_2023, { 118: { 'Staffing spend': 119 } });
    const rows = await Promise.all([120, 119, 118, 117].map(findStaffing));
    assert.deepEqual(
      rows.map(({ nationalRank, tieCount }) => [nationalRank, tieCount]),
      [
        [1, 1],
        [2, 2],
        [2, 2],
        [4, 1],
      ],
    );
  });

  it('leave out somebody who has costs but did not sit', async () => {
    await importTotals2023([211, ...MEMBER_IDS_2023]);
    const [nonMember, highestMember] = await Promise.all([211, 120].map(findStaffing));
    assert.deepEqual([nonMember.amountPence, nonMember.nationalRank], [21_100, null]);
    assert.equal(highestMember.nationalRank, 1);
  });

  it('leave out an amount that is not published', async () => {
    await importTotals2023(MEMBER_IDS_2023, { 120: { 'Staffing spend': '' } });
    assert.equal((await findStaffing(120)).nationalRank, null);
    assert.equal((await findStatistic('2023-24', 'staffing')).rankedMemberCount, 19);
  });
});

describe('the typical full year', () => {
  it('is the median of the members who sat all year', async () => {
    await importFixture();
    const { medianPence, medianMemberCount } = await findStatistic('2024-25', 'staffing');
    assert.deepEqual([medianPence, medianMemberCount], [10_550, 10]);
  });

  it('rounds half a penny away from zero', async () => {
    await importTotals2023(MEMBER_IDS_2023, { 110: { 'Staffing spend': '110.01' } });
    assert.equal((await findStatistic('2023-24', 'staffing')).medianPence, 11_051);
  });

  it('leaves members without that budget out of accommodation', async () => {
    await importTotals2023(MEMBER_IDS_2023, { 101: { 'Accommodation budget': '£0.00' } });
    assert.equal((await findStatistic('2023-24', 'accommodation')).medianMemberCount, 19);
  });

  it('leaves members with an empty budget cell and no spend out of accommodation', async () => {
    await importTotals2023(MEMBER_IDS_2023, {
      101: { 'Accommodation budget': '', 'Accommodation spend': '0' },
      102: { 'Accommodation budget': '' },
    });
    assert.equal((await findStatistic('2023-24', 'accommodation')).medianMemberCount, 19);
  });

  it('is also given per party', async () => {
    const parties = [[HARBOUR_PARTY, '2019-12-12']];
    const history = createHistory(120, [[1020, '2019-12-12', '2024-05-30']], { parties });
    await importFixture({ [PATHS.members]: createMembersFile(history) });
    const { partyMedians } = await findStatistic('2023-24', 'staffing');
    assert.deepEqual(
      partyMedians.map((row) => [row.party, row.partyColour, row.medianPence, row.memberCount]),
      [
        ['Lantern', '#AA5500', 11_000, 19],
        ['Harbour', null, 12_000, 1],
      ],
    );
  });
});

describe('a member in a year', () => {
  it('has the party of their last sitting day in it', async () => {
    const parties = [
      [LANTERN_PARTY, '2019-12-12'],
      [HARBOUR_PARTY, '2024-03-31'],
      [LANTERN_PARTY, '2024-08-21'],
    ];
    const history = createHistory(120, [[1020, '2019-12-12', '2024-05-30']], { parties });
    await importFixture({ [PATHS.members]: createMembersFile(history) });
    const rows = await findRows('MemberYear', { memberId: 120, isMember: true });
    assert.deepEqual(
      rows.map(({ party }) => party),
      ['Harbour', 'Harbour'],
    );
  });

  it('has the constituency of their last sitting day in it', async () => {
    await importFixture();
    const rows = await findRows('MemberYear', { memberId: 101 }, { order: ['yearId'] });
    assert.deepEqual(
      rows.map(({ constituency }) => constituency),
      ['Seat 1001', 'Seat 2001', 'Seat 2001'],
    );
  });

  it('is searchable without accents and apostrophes', async () => {
    const names = [['Siân O’Dwyer-Vale', '2019-12-12']];
    const history = createHistory(120, [[1020, '2019-12-12', '2024-05-30']], { names });
    await importFixture({ [PATHS.members]: createMembersFile(history) });
    const { searchText } = await findRow('MemberYear', { memberId: 120 });
    assert.equal(searchText, 'sian odwyer vale seat 1020');
  });

  it('is reported when they sat but have no totals row', async () => {
    const { parts } = await importFixture({
      [PATHS.totals2024]: createTotalsFile(MEMBER_IDS_2024.slice(1)),
    });
    assert.deepEqual(parts.find(({ name }) => name === 'totals/2024-25').missingMemberIds, [101]);
  });
});

describe('a year', () => {
  it('has annual totals only if its totals file was loaded', async () => {
    await importFixture();
    const years = await findRows('FinancialYear', {}, { order: ['id'] });
    assert.deepEqual(
      years.map((year) => [year.id, year.hasAnnualTotals, year.sittingMemberCount]),
      [
        ['2023-24', true, 20],
        ['2024-25', true, 30],
        ['2025-26', false, 20],
      ],
    );
  });
});

describe('a portrait', () => {
  it('is stored as two squares that are never enlarged', async () => {
    const create = { width: 300, height: 400, channels: 3, background: '#336699' };
    const jpeg = await sharp({ create }).jpeg().toBuffer();
    await importFixture({ 'parliament/portraits/101.jpg': jpeg });
    const { phoneJpeg, graphicJpeg } = await findRow('Portrait', { memberId: 101 });
    const images = await Promise.all([phoneJpeg, graphicJpeg].map((it) => sharp(it).metadata()));
    assert.deepEqual(
      images.map(({ width, height }) => `${width}x${height}`),
      ['256x256', '300x300'],
    );
  });
});
