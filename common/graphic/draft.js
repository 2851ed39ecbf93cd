import { CATEGORIES } from '../categories.js';

export const LAYOUT_LABELS = {
  summary_card: 'Summary card',
  category_bars: 'Category bars',
  claim_list: 'Claim list',
};

export const LAYOUTS = Object.keys(LAYOUT_LABELS);

export const MAX_CLAIM_COUNT = 5;

export const MAX_LOGO_BYTES = 5 * 1024 * 1024;
export const MAX_LOGO_PIXEL_COUNT = 4096 * 4096;
/** Length in pixels of the longer side of a logo after scaling. */
export const MAX_LOGO_SIDE = 400;

export function createDefaultDraft({ memberId, yearId }) {
  return {
    memberId,
    yearId,
    layout: 'category_bars',
    theme: 'paper',
    categories: CATEGORIES,
    claimIds: [],
    details: { portrait: true, constituency: true, party: true, source: true },
  };
}

/**
 * Returns only the fields that affect the drawing, in a canonical order, so two drafts of the same
 * graphic serialise identically.
 */
export function normaliseDraft({ memberId, yearId, layout, theme, categories, claimIds, details }) {
  const isClaimList = layout === 'claim_list';
  const { portrait, constituency, party, source } = details;
  return {
    memberId,
    yearId,
    layout,
    theme,
    categories: isClaimList ? [] : CATEGORIES.filter((category) => categories.includes(category)),
    claimIds: isClaimList ? [...claimIds].sort() : [],
    details: { portrait, constituency, party, source },
  };
}
