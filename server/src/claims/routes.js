import { Router } from 'express';
import { getReadParameters, serveCachedJson } from '../http/cachedJson.js';
import { createClaimsCsv } from './claimsCsv.js';
import { getClaim, getClaimsByIds, listClaims } from './queries.js';
import { getClaimSummary, listCostTypes } from './summaryQueries.js';

async function getClaimBatch(database, { ids }) {
  return { items: await getClaimsByIds(database, { claimIds: ids }) };
}

export function createClaimRouter(dependencies) {
  const { database, releaseCache } = dependencies;
  const router = Router();

  router.get('/claims/csv', async (request, response) => {
    const { parameters, cacheKey } = getReadParameters(request);
    const { fileName, content } = await releaseCache.readRelease((getCached) =>
      getCached(
        cacheKey,
        () => createClaimsCsv(database, parameters),
        (file) => file.content.length,
      ),
    );
    response.set('Cache-Control', 'no-cache').attachment(fileName).send(content);
  });

  router.get('/claims', serveCachedJson(dependencies, listClaims));
  router.get('/claims/cost-types', serveCachedJson(dependencies, listCostTypes));
  router.get('/claims/batch', serveCachedJson(dependencies, getClaimBatch));
  router.get('/claims/:claimId', serveCachedJson(dependencies, getClaim));
  router.get('/members/:memberId/claims', serveCachedJson(dependencies, listClaims));
  router.get('/members/:memberId/claim-summary', serveCachedJson(dependencies, getClaimSummary));

  return router;
}
