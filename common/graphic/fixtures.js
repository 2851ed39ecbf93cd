// Invented inputs for the tests of the layout, the renderer and the builder.

import { createDefaultDraft } from './draft.js';

const MEMBER_ID = 9001;
const YEAR_ID = '2025-26';

/** `amountsPence` is keyed by category. */
export function buildCategories(amountsPence) {
  return Object.entries(amountsPence).map(([category, amountPence]) => ({
    category,
    amountPence,
    budgetState: 'uncapped',
  }));
}

export function buildProfile(overrides) {
  return {
    id: MEMBER_ID,
    name: 'Imogen Thackeray',
    initials: 'IT',
    portraitUrl: null,
    party: 'Harbour Party',
    partyColour: '#2A6F97',
    constituency: 'Eastmere North',
    sourceUrl: `https://www.theipsa.org.uk/mp-staffing-business-costs/your-mp/imogen-thackeray/${MEMBER_ID}`,
    servicePeriods: [{ fromDate: '2015-05-07', toDate: null }],
    isCurrentMember: true,
    currentSeat: { constituency: 'Eastmere North', party: 'Harbour Party' },
    yearId: YEAR_ID,
    hasAnnualTotals: true,
    releaseDate: '2026-11-19',
    isMember: true,
    memberYearIds: [YEAR_ID, '2024-25'],
    periods: [{ fromDate: '2025-04-01', toDate: '2026-03-31' }],
    isPartYear: false,
    leftDuringYear: false,
    totalPence: 35_000_000,
    typicalTotalPence: 31_000_000,
    categories: buildCategories({
      staffing: 24_500_012,
      office: 2_799_988,
      accommodation: 4_200_000,
      travel: 3_500_000,
      other: 0,
    }),
    itemisedClaimCount: 63,
    hasClaimRows: true,
    ...overrides,
  };
}

export function buildClaim(index, overrides) {
  return {
    id: `C-${index}`,
    memberId: MEMBER_ID,
    yearId: YEAR_ID,
    category: 'office',
    date: `2025-06-${10 + index}`,
    costType: 'Stationery & printing',
    description: `Toner order ${index}`,
    amountPence: 4620 * index,
    claimedPence: 4620 * index,
    notPaidPence: 0,
    status: 'Paid',
    ...overrides,
  };
}

/** Returns an input for `layOutGraphic`. `draft`, `details`, `profile` and `config` are overrides. */
export function buildGraphicInput({
  draft,
  details,
  profile,
  config,
  claims = [],
  logoSize = null,
} = {}) {
  const defaultDraft = createDefaultDraft({ memberId: MEMBER_ID, yearId: YEAR_ID });
  return {
    draft: {
      ...defaultDraft,
      claimIds: claims.map((claim) => claim.id),
      details: { ...defaultDraft.details, ...details },
      ...draft,
    },
    profile: buildProfile(profile),
    claims,
    config: { graphicPortraitsEnabled: true, isSampleData: false, ...config },
    logoSize,
  };
}

/** Every optional line at once, with text longer than any that Parliament or IPSA publishes. */
export function buildCrowdedGraphicInput({ draft, logoSize = { width: 400, height: 60 } } = {}) {
  const description =
    'Floor levelling, carpets & skirting <ground floor> for the shared constituency office at ' +
    'Tŷ Glyndŵr, with the hot water supply, a ramp and a hearing loop for weekly advice surgeries';
  const claims = [1, 2, 3, 4, 5].map((index) =>
    buildClaim(index, {
      category: 'accommodation',
      costType: 'Landline phone & internet - installation & equipment purchase',
      description,
      status: index % 2 ? 'Part Paid' : 'Repaid',
      amountPence: index % 2 ? 1_234_567 : -1_234_567,
      claimedPence: 2_234_567,
      notPaidPence: index % 2 ? 1_000_000 : 0,
    }),
  );
  const periods = [
    { fromDate: '2025-04-01', toDate: '2025-05-30' },
    { fromDate: '2025-09-24', toDate: '2026-02-28' },
  ];
  const profile = {
    name: 'Dame Siôned Glyndŵr-Featherstonehaugh of Llanfihangel',
    initials: 'WW',
    party: 'Social Democratic and Co-operative Union of the Western Isles',
    constituency: 'Inverlochty, Nairnside, Badenwater and Strathspeyburn West',
    sourceUrl: `https://www.theipsa.org.uk/mp-staffing-business-costs/your-mp/sioned-glyndwr-featherstonehaugh-of-llanfihangel/${MEMBER_ID}`,
    isCurrentMember: false,
    currentSeat: null,
    servicePeriods: [{ fromDate: '1997-05-01', toDate: '2010-04-12' }, ...periods],
    periods,
    isPartYear: true,
    leftDuringYear: true,
    totalPence: 104_444_444,
    categories: buildCategories({
      staffing: 104_693_325,
      office: -248_881,
      accommodation: null,
      travel: 1,
      other: 0,
    }),
  };
  return buildGraphicInput({ draft, profile, claims, logoSize, config: { isSampleData: true } });
}
