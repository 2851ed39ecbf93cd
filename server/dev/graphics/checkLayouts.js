import { getUnavailableReason } from '../../../common/graphic/content.js';
import { createDefaultDraft, LAYOUTS, MAX_CLAIM_COUNT } from '../../../common/graphic/draft.js';
import { layOutGraphic } from '../../../common/graphic/layOutGraphic.js';
import { getClaimsByIds } from '../../src/claims/queries.js';
import { getCurrentRelease } from '../../src/database/currentRelease.js';
import { getMemberProfile } from '../../src/members/queries.js';
import { findLayoutProblems } from './findLayoutProblems.js';

/** This logo fills the largest frame, so it leaves the least room for text. */
const LARGEST_LOGO_SIZE = { width: 400, height: 260 };

async function findLongestClaims(database, { memberId, yearId }) {
  const rows = await database.models.Claim.findAll({
    attributes: ['id'],
    where: { memberId, yearId, isAggregate: false },
    order: database.literal('length(concat(cost_type, short_description, description)) DESC'),
    limit: MAX_CLAIM_COUNT,
    raw: true,
  });
  return getClaimsByIds(database, { claimIds: rows.map(({ id }) => id) });
}

/**
 * Lays out every member and year in every layout, with the member's longest claims, once for each
 * of `logoSizes`. Returns `{ graphicCount, problems }`.
 */
export async function checkLayouts(database, { logoSizes = [null, LARGEST_LOGO_SIZE] } = {}) {
  const { isSample } = await getCurrentRelease(database);
  const config = { graphicPortraitsEnabled: true, isSampleData: isSample };
  const memberYears = await database.models.MemberYear.findAll({
    attributes: ['memberId', 'yearId'],
    where: { isMember: true },
    raw: true,
  });

  let graphicCount = 0;
  const problems = [];
  for (const memberYear of memberYears) {
    const profile = await getMemberProfile(database, memberYear);
    if (getUnavailableReason(profile)) continue;
    const claims = profile.itemisedClaimCount ? await findLongestClaims(database, memberYear) : [];
    for (const layout of LAYOUTS) {
      for (const logoSize of logoSizes) {
        const draft = { ...createDefaultDraft(memberYear), layout };
        const primitives = layOutGraphic({ draft, profile, claims, config, logoSize });
        const location = `member ${profile.id}, ${profile.yearId}, ${layout}`;
        problems.push(...findLayoutProblems(primitives).map((text) => `${location}: ${text}`));
        graphicCount += 1;
      }
    }
  }
  return { graphicCount, problems };
}
