import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MEMBERS, YEARS } from '../../dev/sample/scenarios.js';
import { createSampleDatabase } from '../support/sampleDatabase.js';

const { database, drop } = await createSampleDatabase();
const { Constituency, FinancialYear, Member, MemberTotal, Release } = database.models;
after(drop);

test('the release is marked as sample data', async () => {
  assert.equal((await Release.findOne()).isSample, true);
});

test('each boundary set has 650 seats', async () => {
  assert.equal(await Constituency.count({ where: { boundarySet: 2010 } }), 650);
  assert.equal(await Constituency.count({ where: { boundarySet: 2024 } }), 650);
});

test('every seat has a current member', async () => {
  assert.equal(await Member.count({ where: { isCurrent: true } }), 650);
});

test('only the newest year lacks annual totals', async () => {
  const years = await FinancialYear.findAll({ where: { hasAnnualTotals: false } });

  assert.deepEqual(
    years.map((year) => year.id),
    [YEARS.inProgress],
  );
});

test("each scenario's fixed amounts are stored as declared", async () => {
  for (const member of Object.values(MEMBERS).filter(({ spendPence }) => spendPence)) {
    const totals = await MemberTotal.findAll({
      where: { memberId: member.id, yearId: YEARS.current },
    });
    const { total, ...amountsPence } = Object.fromEntries(
      totals.map(({ measure, amountPence }) => [measure, Number(amountPence)]),
    );
    assert.deepEqual(amountsPence, member.spendPence[YEARS.current], member.name);
  }
});
