// API responses about invented people, in the shapes of server/openapi.yaml.

import { CATEGORIES } from '../common/categories';

export function createYear(overrides) {
  return {
    id: '2025-26',
    startDate: '2025-04-01',
    endDate: '2026-03-31',
    releaseDate: '2026-11-21',
    hasAnnualTotals: true,
    isCurrent: true,
    isElectionYear: false,
    annualTotalsDueDate: null,
    ...overrides,
  };
}

export function createMemberSummary(overrides) {
  return {
    memberId: 7,
    name: 'Imogen Tarrant',
    initials: 'IT',
    portraitUrl: null,
    party: 'Commonweal',
    partyColour: '#1D4E89',
    constituency: 'Harbury Vale',
    ...overrides,
  };
}

export function createCategoryTotal(category, overrides) {
  return {
    category,
    amountPence: 2_000_000,
    nationalRank: 12,
    tieCount: 1,
    rankedMemberCount: 651,
    typicalPence: 1_800_000,
    typicalMemberCount: 648,
    budgetState: 'capped',
    budgetPence: 3_000_000,
    budgetReason: 'Standard budget',
    itemisedClaimCount: 0,
    itemisedClaimsPence: 0,
    ...overrides,
  };
}

export function createProfile(overrides) {
  const { memberId, ...summary } = createMemberSummary();
  return {
    id: memberId,
    ...summary,
    sourceUrl: 'https://costs.example/members/7',
    parliamentUrl: 'https://parliament.example/members/7',
    servicePeriods: [{ fromDate: '2015-05-07', toDate: null }],
    isCurrentMember: true,
    currentSeat: { constituency: summary.constituency, party: summary.party },
    currentMember: null,
    yearId: '2025-26',
    hasAnnualTotals: true,
    releaseDate: '2026-11-21',
    annualTotalsDueDate: null,
    isMember: true,
    memberYearIds: ['2025-26'],
    periods: [{ fromDate: '2025-04-01', toDate: '2026-03-31' }],
    isPartYear: false,
    leftDuringYear: false,
    totalPence: 10_000_000,
    totalRank: 6,
    totalTieCount: 1,
    rankedMemberCount: 651,
    typicalTotalPence: 9_000_000,
    fullYearMemberCount: 648,
    categories: CATEGORIES.map((category) => createCategoryTotal(category)),
    itemisedClaimCount: 0,
    hasClaimRows: true,
    ...overrides,
  };
}
