import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { listInterests } from '../../src/interests/queries.js';
import {
  createClaimsFile,
  createMembersFile,
  createTotalsFile,
  MEMBER_IDS_2023,
  PATHS,
} from './support/release.js';
import { useReleaseDatabase } from './support/releaseDatabase.js';
import { createDivision, createHistory, createInterestRow, toCsv } from './support/sourceFiles.js';

const context = useReleaseDatabase();
const { findRow, findRows, hashTables, importFiles, importFixture } = context;

const findPart = (summary, name) => summary.parts.find((part) => part.name === name);
const REVISED_TOTALS = {
  [PATHS.totals2023]: createTotalsFile(MEMBER_IDS_2023, { 101: { 'Staffing spend': 999 } }),
};
const NEW_MEMBER = createHistory(300, [[2020, '2025-10-01', null]]);

async function getChangedTables(change) {
  const hashesBefore = await hashTables();
  await change();
  const hashesAfter = await hashTables();
  return Object.keys(hashesBefore).filter((table) => hashesBefore[table] !== hashesAfter[table]);
}

describe('a second import', () => {
  beforeEach(() => importFixture());

  it('of the same files changes nothing', async () => {
    assert.deepEqual(await getChangedTables(() => importFixture()), []);
  });

  it('that reloads the same files only logs a release', async () => {
    const reload = () => importFixture({}, { shouldReloadAll: true });
    assert.deepEqual(await getChangedTables(reload), ['releases']);
  });

  it('loads only the changed part', async () => {
    const { parts } = await importFixture(REVISED_TOTALS);
    assert.deepEqual(
      parts.filter(({ isChanged }) => isChanged).map(({ name }) => name),
      ['totals/2023-24'],
    );
  });

  it('leaves absent parts as they are', async () => {
    assert.deepEqual(await getChangedTables(() => importFiles(REVISED_TOTALS)), [
      'releases',
      'release_parts',
      'member_totals',
      'year_statistics',
    ]);
  });

  it('keeps the dates of absent parts on the new release', async () => {
    await importFiles(REVISED_TOTALS);
    const [, release] = await findRows('Release', {}, { order: ['id'] });
    assert.deepEqual(
      [release.parliamentDownloadDate, release.registerDate],
      ['2025-12-08', '2025-12-07'],
    );
  });

  it('ranks revised totals again', async () => {
    await importFiles(REVISED_TOTALS);
    const where = { memberId: 101, yearId: '2023-24', measure: 'total' };
    assert.equal((await findRow('MemberTotal', where)).nationalRank, 1);
  });

  it('recomputes medians when only the members change', async () => {
    const leaver = createHistory(120, [[1020, '2019-12-12', '2023-10-01']]);
    await importFiles({ [PATHS.members]: createMembersFile(leaver) });
    const statistic = await findRow('YearStatistic', { yearId: '2023-24', measure: 'staffing' });
    assert.deepEqual([statistic.medianPence, statistic.medianMemberCount], [11_000, 19]);
  });

  it('replaces the votes of a republished division', async () => {
    await importFiles({ [PATHS.division]: createDivision(1, { ayes: [102], noes: [] }) });
    const votes = await findRows('Vote', {}, { attributes: ['memberId', 'vote'] });
    assert.deepEqual(votes, [{ memberId: 102, vote: 'aye' }]);
  });

  it('accepts far fewer rows with allowShrink', async () => {
    await importFiles({ [PATHS.claims]: createClaimsFile(2) }, { allowShrink: true });
    assert.equal((await findRows('Claim')).length, 2);
  });
});

describe('a dry run', () => {
  beforeEach(() => importFixture());
  const files = {
    ...REVISED_TOTALS,
    [PATHS.members]: createMembersFile(NEW_MEMBER),
    [PATHS.claims]: createClaimsFile(22).replace('Envelopes', 'Labels'),
  };

  it('changes nothing', async () => {
    assert.deepEqual(await getChangedTables(() => importFiles(files, { isDryRun: true })), []);
  });

  it('counts what would change', async () => {
    const summary = await importFiles(files, { isDryRun: true });
    const { addedCount, removedCount } = findPart(summary, 'claims/2024-25');
    assert.equal(findPart(summary, 'members').addedCount, 1);
    assert.equal(findPart(summary, 'totals/2023-24').revisedCount, 1);
    assert.deepEqual([addedCount, removedCount], [3, 1]);
  });
});

describe('votes and interests of an unknown member', () => {
  const files = {
    [PATHS.division]: createDivision(1, { ayes: [101, 300] }),
    [PATHS.payments]: toCsv([createInterestRow(21, { 'Mnis Id': 300 })]),
  };

  it('are skipped and counted', async () => {
    const summary = await importFixture(files);
    assert.equal(findPart(summary, 'divisions').unknownMemberRowCount, 1);
    assert.equal(findPart(summary, 'interests').unknownMemberRowCount, 1);
    assert.deepEqual(await findRows('Vote', { memberId: 300 }), []);
  });

  it('are not reported as "none listed" after an update of the members alone', async () => {
    await importFixture(files);
    await importFiles({ [PATHS.members]: createMembersFile(NEW_MEMBER) });
    const { emptyReason } = await listInterests(context.database, { memberId: 300 });
    assert.equal(emptyReason, 'not_loaded');
  });

  it('load from the same files once the member is known', async () => {
    await importFixture(files);
    await importFixture({ ...files, [PATHS.members]: createMembersFile(NEW_MEMBER) });
    assert.equal((await findRows('Vote', { memberId: 300 })).length, 1);
    assert.equal((await findRows('Interest', { memberId: 300 })).length, 1);
  });
});
