import { createGunzip } from 'node:zlib';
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
    const { fileName, gzipContent } = await releaseCache.readRelease((getCached) =>
      getCached(
        cacheKey,
        () => createClaimsCsv(database, parameters),
        (file) => file.gzipContent.length,
      ),
    );
    response.set('Cache-Control', 'no-cache').vary('Accept-Encoding').attachment(fileName);
    if (request.acceptsEncodings('gzip')) {
      response.set('Content-Encoding', 'gzip').send(gzipContent);
    } else {
      createGunzip().end(gzipContent).pipe(response);
    }
  });

  router.get('/claims', serveCachedJson(dependencies, listClaims));
  router.get('/claims/cost-types', serveCachedJson(dependencies, listCostTypes));
  router.get('/claims/batch', serveCachedJson(dependencies, getClaimBatch));
  router.get('/claims/:claimId', serveCachedJson(dependencies, getClaim));
  router.get('/members/:memberId/claims', serveCachedJson(dependencies, listClaims));
  router.get('/members/:memberId/claim-summary', serveCachedJson(dependencies, getClaimSummary));

  return router;
}
