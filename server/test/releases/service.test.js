import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  describeYearService,
  findDissolutions,
  mergeServicePeriods,
} from '../../src/releases/derived/service.js';
import { createFinancialYear } from '../../src/releases/financialYears.js';

const toPeriods = (...pairs) => pairs.map(([fromDate, toDate]) => ({ fromDate, toDate }));

// The 2015 dissolution covers the end of 2014-15 and the start of 2015-16.
const FULL_SERVICE = toPeriods(['2010-05-06', '2015-03-30'], ['2015-05-07', null]);
const HOUSE = Array.from({ length: 20 }, () => FULL_SERVICE).flat();
const dissolutions = findDissolutions(HOUSE);

function describeService(startYear, memberships, hasAnnualTotals = true) {
  const year = { ...createFinancialYear(startYear), hasAnnualTotals };
  return describeYearService(mergeServicePeriods(memberships, dissolutions), year, dissolutions);
}

describe('mergeServicePeriods', () => {
  it('joins memberships across a dissolution', () => {
    assert.deepEqual(
      mergeServicePeriods(FULL_SERVICE, dissolutions),
      toPeriods(['2010-05-06', null]),
    );
  });

  it('keeps memberships apart when the member missed one sitting day', () => {
    const memberships = toPeriods(['2010-05-06', '2015-03-29'], ['2015-05-07', null]);
    assert.deepEqual(mergeServicePeriods(memberships, dissolutions), memberships);
  });
});

describe('findDissolutions', () => {
  it('ignores a single record that runs through the election', () => {
    assert.deepEqual(
      findDissolutions([...HOUSE, ...toPeriods(['2010-05-06', null])]),
      dissolutions,
    );
  });
});

describe('describeYearService', () => {
  it('counts a member elected after a dissolution that opened the year as full-year', () => {
    assert.equal(describeService(2015, toPeriods(['2015-05-07', null])).isPartYear, false);
  });

  it('counts a member who left at a dissolution that closed the year as full-year', () => {
    assert.equal(describeService(2014, toPeriods(['2010-05-06', '2015-03-30'])).isPartYear, false);
  });

  for (const [startYear, leavingDate] of [
    [2013, '2014-03-31'],
    [2014, '2015-03-30'],
  ]) {
    it(`does not count leaving on ${leavingDate}, the last sitting day, as within the year`, () => {
      const memberships = toPeriods(['2010-05-06', leavingDate]);
      assert.equal(describeService(startYear, memberships).leftDuringYear, false);
    });
  }

  it('does not count re-election as leaving', () => {
    assert.equal(describeService(2014, FULL_SERVICE).leftDuringYear, false);
  });

  it('counts a member who missed only 1 April as part-year', () => {
    assert.equal(describeService(2013, toPeriods(['2013-04-02', null])).isPartYear, true);
  });

  it('counts a member whose last day was 1 April as having sat and left', () => {
    assert.deepEqual(describeService(2013, toPeriods(['2010-05-06', '2013-04-01'])), {
      isMember: true,
      isPartYear: true,
      leftDuringYear: true,
      periods: toPeriods(['2013-04-01', '2013-04-01']),
    });
  });

  it('gives both periods of a member who resigned and won the seat again', () => {
    const memberships = toPeriods(['2010-05-06', '2013-08-29'], ['2013-10-09', '2015-03-30']);
    assert.deepEqual(describeService(2013, memberships), {
      isMember: true,
      isPartYear: true,
      leftDuringYear: false,
      periods: toPeriods(['2013-04-01', '2013-08-29'], ['2013-10-09', '2014-03-31']),
    });
  });

  it('leaves the period of a sitting member open in a year in progress', () => {
    const { periods } = describeService(2016, FULL_SERVICE, false);
    assert.deepEqual(periods, toPeriods(['2016-04-01', null]));
  });

  it('reports a member who left before the year as not a member', () => {
    assert.equal(describeService(2015, toPeriods(['2010-05-06', '2015-03-30'])).isMember, false);
  });
});
