import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { PATHS } from './support/release.js';
import { useReleaseDatabase } from './support/releaseDatabase.js';
import { createClaimRow, toCsv } from './support/sourceFiles.js';

const { importFixture, findRows, query } = useReleaseDatabase();

async function importClaims(...cellsPerRow) {
  await importFixture({ [PATHS.claims]: toCsv(cellsPerRow.map(createClaimRow)) });
  return findRows('Claim', {}, { order: ['id'] });
}

const getIds = (claims) => claims.map(({ id }) => id);

describe('a claim', () => {
  it('has the amount paid minus the amount repaid', async () => {
    const [claim] = await importClaims({
      Status: 'Repaid',
      'Amount Paid': 0,
      'Amount Repaid': 18.6,
    });
    assert.equal(claim.amountPence, -1860);
  });

  it('belongs to the year of its file even if it is dated outside it', async () => {
    const [{ yearId, date }] = await importClaims({ Date: '01/08/2025' });
    assert.deepEqual([yearId, date], ['2024-25', '2025-08-01']);
  });

  it('is an aggregate if its claim number is 1', async () => {
    const [{ isAggregate, claimNumber }] = await importClaims({ 'Claim Number': 1 });
    assert.deepEqual([isAggregate, claimNumber], [true, null]);
  });

  it('is described by its short description if it has no details', async () => {
    const [{ description }] = await importClaims({ Details: '', 'Short Description': 'Water' });
    assert.equal(description, 'Water');
  });

  it('keeps text that is special to COPY', async () => {
    const [{ description }] = await importClaims({ Details: '\\N \\. C:\\new' });
    assert.equal(description, '\\N \\. C:\\new');
  });

  it('takes the most frequent spelling of its cost type', async () => {
    const claims = await importClaims(
      ...['Rent', 'RENT', 'Rent'].map((it) => ({ 'Cost Type': it })),
    );
    assert.deepEqual([...new Set(claims.map(({ costType }) => costType))], ['Rent']);
  });

  it('does not store where a journey began', async () => {
    await importClaims({ From: 'Origin Halt' });
    assert.deepEqual(await query("SELECT FROM claims WHERE claims::text ILIKE '%halt%'"), []);
  });
});

describe('claim ids', () => {
  it('never change for a given row, because saved drafts refer to them', async () => {
    assert.deepEqual(getIds(await importClaims({})), ['C-426ba32d835363e0']);
  });

  it('differ between identical rows', async () => {
    const [firstId, secondId] = getIds(await importClaims({}, {}));
    assert.equal(secondId, `${firstId}-2`);
  });

  it('survive a later publication that adds and reorders rows', async () => {
    const earlierIds = getIds(await importClaims({}, {}, { Details: 'Toner' }));
    const laterIds = getIds(
      await importClaims({ Details: 'Stamps' }, { Details: 'Toner' }, {}, {}),
    );
    assert.deepEqual(
      laterIds.filter((id) => earlierIds.includes(id)),
      earlierIds,
    );
  });
});

describe('claim statistics', () => {
  it('count and sum only itemised claims', async () => {
    await importClaims({}, {}, { 'Claim Number': 1 });
    const [{ claimCount, amountPence }] = await findRows('ClaimStatistic');
    assert.deepEqual([claimCount, amountPence], [2, 9240]);
  });
});

describe('the claim search index', () => {
  for (const [queryText, isMatchExpected] of [
    ['CAFE', true],
    ['meetings', true],
    ['statio caf', true],
    ['cafe taxi', false],
    ["'&|!:*", false],
  ]) {
    it(`${isMatchExpected ? 'matches' : 'does not match'} "${queryText}"`, async () => {
      await importClaims({ Details: 'Café meeting' });
      const sql = 'SELECT id FROM claims WHERE search_vector @@ build_claim_query(year_id, $1)';
      assert.equal((await query(sql, [queryText])).length, Number(isMatchExpected));
    });
  }
});
