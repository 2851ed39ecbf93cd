// Claim responses about invented people, in the shapes of server/openapi.yaml.

export function createClaim(overrides) {
  return {
    id: 'claim-1',
    memberId: 7,
    memberName: 'Imogen Tarrant',
    yearId: '2025-26',
    category: 'office',
    date: '2025-09-15',
    costType: 'Utilities',
    description: 'Quarterly bill',
    shortDescription: 'Electricity',
    supplier: null,
    amountPence: 12_500,
    status: 'Paid',
    statusReason: null,
    published: true,
    reference: '6001-1',
    claimedPence: 12_500,
    paidPence: 12_500,
    notPaidPence: 0,
    repaidPence: 0,
    sourceUrl: 'https://costs.example/members/7',
    ...overrides,
  };
}

export function createClaimPage(items, overrides) {
  const amountPence = items.reduce((sum, claim) => sum + claim.amountPence, 0);
  const matches = { claimCount: items.length, amountPence, searchedMemberCount: 1 };
  return { items, nextCursor: null, matches, ...overrides };
}

export function createClaimSummary(overrides) {
  return {
    hasClaimRows: true,
    itemisedClaimCount: 1,
    itemisedClaimsPence: 12_500,
    costTypes: [{ costType: 'Utilities', claimCount: 1, amountPence: 12_500 }],
    aggregates: [],
    ...overrides,
  };
}
