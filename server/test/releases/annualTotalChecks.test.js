import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createFinancialYear } from '../../src/releases/financialYears.js';
import { checkAnnualTotals } from '../../src/releases/loaders/annualTotalChecks.js';
import { createRange } from './support/release.js';

// A House of 650, dissolved two days before the end of 2014-15. 180 seats then change hands.
const RETURNED_IDS = createRange(1001, 1470);
const DEFEATED_IDS = createRange(2001, 2180);
const ELECTED_IDS = createRange(3001, 3180);
const IDS_2014 = [...RETURNED_IDS, ...DEFEATED_IDS];
const BY_ELECTION_IDS_2016 = createRange(4001, 4003);

const createMemberships = (memberIds, fromDate, toDate) =>
  memberIds.map((memberId) => ({ memberId, fromDate, toDate }));

const MEMBERSHIPS = [
  ...createMemberships(createRange(1, 100), '2001-06-07', '2005-04-11'),
  ...createMemberships(IDS_2014, '2010-05-06', '2015-03-30'),
  ...createMemberships([...RETURNED_IDS, ...ELECTED_IDS], '2015-05-07', null),
  ...createMemberships(BY_ELECTION_IDS_2016, '2016-10-20', null),
];

function createTotals(memberIds, budgetState = 'capped') {
  return memberIds.map((memberId, index) => ({
    memberId,
    line: index + 2,
    measures: { staffing: { amountPence: 100, budgetState } },
  }));
}

function checkAsYear(startYear, totals) {
  const file = { path: 'totals.csv', year: createFinancialYear(startYear) };
  return checkAnnualTotals(file, totals, MEMBERSHIPS);
}

describe('totals with budgets for the members who left at a dissolution in March', () => {
  const totals = createTotals([...IDS_2014, ...ELECTED_IDS]);

  it('are accepted for the year of the election', () => {
    assert.deepEqual(checkAsYear(2015, totals), []);
  });

  for (const startYear of [2014, 2016]) {
    it(`are refused for the year that starts in ${startYear}`, () => {
      assert.throws(() => checkAsYear(startYear, totals), /the contents belong to 2015-16/);
    });
  }
});

describe('totals with empty budget cells', () => {
  it('are accepted when only one member has a budget', () => {
    const [firstId, ...otherIds] = IDS_2014;
    const totals = [...createTotals([firstId]), ...createTotals(otherIds, 'not_published')];
    assert.deepEqual(checkAsYear(2012, totals), []);
  });

  it('are refused for another year', () => {
    const totals = createTotals([...IDS_2014, ...ELECTED_IDS], 'not_published');
    assert.throws(() => checkAsYear(2014, totals), /the contents belong to 2015-16/);
  });
});

describe('totals that miss sitting members', () => {
  it('are accepted and reported for one member', () => {
    assert.deepEqual(checkAsYear(2014, createTotals(IDS_2014.slice(1))), [IDS_2014[0]]);
  });

  it('are refused without their last ten rows', () => {
    const totals = createTotals(IDS_2014.slice(0, -10));
    assert.throws(() => checkAsYear(2014, totals), /10 of the 650 members .* have no row/);
  });
});
