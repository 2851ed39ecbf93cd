// `GET /members` responses about invented people.

import { MEASURES } from '../common/categories';
import { createMemberSummary } from './factories';

/** `defaultValue` for every measure, except those in `overrides`. */
export function createByMeasure(defaultValue, overrides) {
  return {
    ...Object.fromEntries(MEASURES.map((measure) => [measure, defaultValue])),
    ...overrides,
  };
}

export function createTableRow({ amountsPence, ranks, tieCounts, ...overrides } = {}) {
  return {
    ...createMemberSummary(),
    partyAbbreviation: 'Cwl',
    isPartYear: false,
    leftDuringYear: false,
    periods: [],
    hasAccommodationBudget: true,
    amountsPence: createByMeasure(100_000, amountsPence),
    ranks: createByMeasure(1, ranks),
    tieCounts: createByMeasure(1, tieCounts),
    ...overrides,
  };
}

export function createTable(items, overrides) {
  const parties = [...new Set(items.map(({ party }) => party))].map((party) => ({
    party,
    partyAbbreviation: party,
    partyColour: '#1D4E89',
    memberCount: items.filter((row) => row.party === party).length,
    fullYearMemberCount: items.filter((row) => row.party === party && !row.isPartYear).length,
    typicalTotalPence: 25_000_000,
  }));
  return {
    yearId: '2025-26',
    hasAnnualTotals: true,
    releaseDate: '2026-11-21',
    items,
    rankedMemberCount: items.length,
    typicalPence: createByMeasure(100_000, { total: 26_000_000 }),
    typicalMemberCounts: createByMeasure(2),
    overview: {
      amountsPence: createByMeasure(12_000_000, { total: 60_000_000 }),
      memberCount: items.length,
      nonMemberCount: 0,
      nonMemberTotalPence: 0,
    },
    parties,
    ...overrides,
  };
}

export function createInProgressTable(items) {
  const unpublished = createByMeasure(null);
  const rows = items.map((row) => ({
    ...row,
    amountsPence: unpublished,
    ranks: unpublished,
    tieCounts: unpublished,
  }));
  return createTable(rows, { hasAnnualTotals: false, overview: null, typicalPence: unpublished });
}

/** Four members. Tarrant has the highest total, and Pryce the highest travel costs. */
export const TABLE_ROWS = [
  createTableRow({
    amountsPence: { total: 30_000_000, travel: 100_000 },
    ranks: { total: 1, travel: 3 },
  }),
  createTableRow({
    memberId: 8,
    name: 'Siôn Pryce',
    party: 'Meridian',
    constituency: 'Aberwen',
    amountsPence: { total: 20_000_000, travel: 900_000 },
    ranks: { total: 2, travel: 1 },
  }),
  createTableRow({
    memberId: 9,
    name: 'Ada Lowell',
    constituency: 'Eastwold',
    isPartYear: true,
    leftDuringYear: true,
    periods: [{ fromDate: '2025-04-01', toDate: '2025-10-14' }],
    amountsPence: { total: 9_000_000, travel: 500_000 },
    ranks: { total: 3, travel: 2 },
  }),
  createTableRow({
    memberId: 10,
    name: 'Hugh Marlow',
    constituency: 'Wexcombe',
    amountsPence: { total: 1_000_000, travel: 50_000 },
    ranks: { total: 4, travel: 4 },
  }),
];
