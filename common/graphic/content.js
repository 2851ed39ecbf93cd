// Decides what a graphic says. The layout and the alt text both start from this wording.

import { CATEGORIES, MEASURE_LABELS } from '../categories.js';
import { formatClaimDescription, formatClaimStatus, STATUS_LABELS } from '../claimWording.js';
import { formatDate, formatMonth, formatPeriod } from '../dates.js';
import { formatCount, formatPence, formatShare, formatWholePounds, getShare } from '../money.js';
import {
  CLOSING_COSTS_NOTE,
  formatPartYearLabel,
  formatQuantity,
  IPSA_NAME,
  SALARY_NOTE,
} from '../wording.js';

const SAMPLE_DATA_NOTE = 'Sample data: this person and these figures are invented';

/** Returns why `profile` cannot have a graphic, or null if it can. */
export function getUnavailableReason(profile) {
  if (!profile.hasAnnualTotals) return 'year_in_progress';
  if (!profile.isMember) return 'not_a_member';
  if (profile.totalPence === null) return 'total_not_published';
  return null;
}

function getAvatar({ draft, profile, config }) {
  if (!draft.details.portrait || !config.graphicPortraitsEnabled) return null;
  return {
    hasPortrait: profile.portraitUrl !== null,
    initials: profile.initials,
    partyColour: draft.details.party ? profile.partyColour : null,
  };
}

/** Adds the year to a sitting member's `field` that has since changed, or it would read as today's. */
function formatYearValue(profile, field) {
  const hasChanged = profile.currentSeat && profile.currentSeat[field] !== profile[field];
  return hasChanged ? `${profile[field]} in ${profile.yearId}` : profile[field];
}

function getMemberLines({ draft: { details }, profile }) {
  const role = profile.isCurrentMember ? 'MP' : 'Former MP';
  return [
    details.constituency && `${role} for ${formatYearValue(profile, 'constituency')}`,
    details.party && formatYearValue(profile, 'party'),
    !profile.isCurrentMember && `MP from ${profile.servicePeriods.map(formatPeriod).join(' and ')}`,
  ].filter(Boolean);
}

function getCaveats({ profile, config }) {
  return [
    config.isSampleData && SAMPLE_DATA_NOTE,
    profile.isPartYear && formatPartYearLabel(profile.periods),
    profile.leftDuringYear && CLOSING_COSTS_NOTE,
  ].filter(Boolean);
}

function getNotes({ profile: { typicalTotalPence } }) {
  if (typicalTotalPence === null) return [SALARY_NOTE];
  return [
    SALARY_NOTE,
    `Typical full year for an MP (median): ${formatWholePounds(typicalTotalPence)}`,
  ];
}

/** Zero, no budget and not published are three different states. */
function formatCategoryAmount({ amountPence, budgetState }) {
  if (budgetState === 'none' && !amountPence) return 'No budget';
  return amountPence === null ? 'Not published' : formatPence(amountPence);
}

function getCategories({ draft, profile }) {
  return profile.categories
    .filter(({ category }) => draft.categories.includes(category))
    .sort((first, second) => (second.amountPence ?? 0) - (first.amountPence ?? 0))
    .map((categoryTotal) => {
      const { category, amountPence } = categoryTotal;
      const share = amountPence ? getShare(amountPence, profile.totalPence) : null;
      return {
        label: MEASURE_LABELS[category],
        amount: formatCategoryAmount(categoryTotal),
        share: share && `${formatShare(share)} of total`,
        // A share exceeds 1 when another category is negative.
        barFraction: Math.min(share ?? 0, 1),
      };
    });
}

function getSelectionNote(categories) {
  if (categories.length === CATEGORIES.length) return '';
  return `${categories.length} of ${CATEGORIES.length} categories shown`;
}

function compareNewestFirst(first, second) {
  return first.date + first.id < second.date + second.id ? 1 : -1;
}

function getClaim(claim) {
  const description =
    (claim.description || claim.shortDescription) && formatClaimDescription(claim);
  const unusualStatus = formatClaimStatus(claim);
  const [status, claimedAmount] = (unusualStatus ?? STATUS_LABELS.Paid).split(' · ');
  return {
    title: claim.costType,
    detail: [formatDate(claim.date), MEASURE_LABELS[claim.category], description]
      .filter(Boolean)
      .join(' · '),
    amount: formatPence(claim.amountPence),
    status,
    isStatusEmphasised: unusualStatus !== null,
    claimedAmount,
  };
}

function getClaimsHeading({ claims, profile }) {
  const selection = formatQuantity(claims.length, 'selected claim');
  return `${selection} of ${formatCount(profile.itemisedClaimCount)} itemised`;
}

function getFooterLines({ draft, profile }, avatar) {
  const portraitCredit = avatar?.hasPortrait ? 'Portrait: © UK Parliament · ' : '';
  return [
    `Source: ${IPSA_NAME}, ${formatMonth(profile.releaseDate)}`,
    draft.details.source && profile.sourceUrl.replace('https://www.', ''),
    `${portraitCredit}Made with Seat Ledger, an independent app`,
  ].filter(Boolean);
}

/** Takes the input of `layOutGraphic`, and returns every piece of text with figures formatted. */
export function getGraphicContent(input) {
  const { draft, profile } = input;
  const isClaimList = draft.layout === 'claim_list';
  const avatar = getAvatar(input);
  const categories = isClaimList ? [] : getCategories(input);
  return {
    layout: draft.layout,
    avatar,
    name: profile.name,
    memberLines: getMemberLines(input),
    title: `Staffing and business costs, ${profile.yearId}`,
    total: formatPence(profile.totalPence),
    caveats: getCaveats(input),
    notes: getNotes(input),
    categories,
    selectionNote: isClaimList ? '' : getSelectionNote(categories),
    claims: isClaimList ? [...input.claims].sort(compareNewestFirst).map(getClaim) : [],
    claimsHeading: isClaimList ? getClaimsHeading(input) : '',
    footerLines: getFooterLines(input, avatar),
  };
}
