import { Router } from 'express';
import { serveCachedJson } from '../http/cachedJson.js';
import { NotFoundError } from '../http/errors.js';
import { getPortraitVersion } from './memberSummary.js';
import { getMemberProfile, getMemberTrend, getPortrait } from './queries.js';
import { searchMembers } from './searchQueries.js';
import { getNationalTable } from './tableQueries.js';

export function createMemberRouter(dependencies) {
  const { database } = dependencies;
  const router = Router();

  router.get('/members', serveCachedJson(dependencies, getNationalTable, { storesBrotli: true }));
  router.get('/members/search', serveCachedJson(dependencies, searchMembers));
  router.get('/members/:memberId', serveCachedJson(dependencies, getMemberProfile));
  router.get('/members/:memberId/trend', serveCachedJson(dependencies, getMemberTrend));

  router.get('/members/:memberId/portrait', async (request, response) => {
    const { memberId } = request.openapi.pathParams;
    const portrait = await getPortrait(database, { memberId, variant: 'phoneJpeg' });
    if (!portrait) throw new NotFoundError('portrait_not_found', 'The member has no portrait.');
    const isCurrentVersion = request.query.v === getPortraitVersion(portrait.hash);
    response.set('Cache-Control', isCurrentVersion ? 'max-age=31536000, immutable' : 'no-cache');
    response.type('jpeg').send(portrait.image);
  });

  return router;
}
