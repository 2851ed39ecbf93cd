import { getAltText } from '../../../common/graphic/altText.js';
import { getUnavailableReason } from '../../../common/graphic/content.js';
import { getClaimsByIds } from '../claims/queries.js';
import { getCurrentRelease } from '../database/currentRelease.js';
import { getFlags } from '../flags/queries.js';
import { UnprocessableError } from '../http/errors.js';
import { getMemberProfile, getPortrait } from '../members/queries.js';
import { normaliseLogo } from './normaliseLogo.js';

async function loadClaims(database, { draft, transaction }) {
  const { claimIds, memberId, yearId } = draft;
  const foundClaims = await getClaimsByIds(database, { claimIds, transaction });
  const claims = foundClaims.filter(
    (claim) => claim.memberId === memberId && claim.yearId === yearId,
  );
  if (claims.length !== claimIds.length) {
    throw new UnprocessableError(
      'claim_not_found',
      'draft.claimIds contains an id that is not a claim of draft.memberId in draft.yearId.',
    );
  }
  return claims;
}

/**
 * Reads everything that a graphic shows. The request supplies only choices and the logo, never a
 * figure. Returns the input of `layOutGraphic`, plus `altText` and the bytes of its `images`.
 */
export async function loadGraphicInput(database, { draft, logoBase64, transaction }) {
  const { memberId, yearId } = draft;
  const profile = await getMemberProfile(database, { memberId, yearId, transaction });
  const unavailableReason = getUnavailableReason(profile);
  if (unavailableReason) {
    throw new UnprocessableError(
      'graphic_unavailable',
      `draft.memberId has no graphic for draft.yearId: ${unavailableReason}.`,
    );
  }

  const claims = await loadClaims(database, { draft, transaction });
  const { graphicPortraitsEnabled } = await getFlags(database, { transaction });
  const { isSample } = await getCurrentRelease(database, { transaction });
  const portrait = await getPortrait(database, { memberId, transaction });
  const logo = logoBase64 ? await normaliseLogo(logoBase64) : null;

  const layoutInput = {
    draft,
    profile,
    claims,
    config: { graphicPortraitsEnabled, isSampleData: isSample },
    logoSize: logo && { width: logo.width, height: logo.height },
  };
  return {
    ...layoutInput,
    altText: getAltText(layoutInput),
    images: { portrait: portrait?.image, logo: logo?.png },
  };
}
