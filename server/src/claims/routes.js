import { Router } from 'express';
import { serveCachedJson } from '../http/cachedJson.js';
import { createClaimsCsv } from './claimsCsv.js';
import { getClaim, getClaimsByIds, listClaims } from './queries.js';
import { getClaimSummary, listCostTypes } from './summaryQueries.js';

async function getClaimBatch(database, { ids }) {
  return { items: await getClaimsByIds(database, { claimIds: ids }) };
}

export function createClaimRouter({ database, releaseCache }) {
  const router = Router();
  const serveQuery = (query) =>
    serveCachedJson(releaseCache, (parameters) => query(database, parameters));

  router.get('/claims/csv', async (request, response) => {
    const { year: yearId, ...filters } = request.query;
    const { fileName, content } = await releaseCache.readRelease((getCached) =>
      getCached(
        request.originalUrl,
        () => createClaimsCsv(database, { ...filters, yearId }),
        (file) => file.content.length,
      ),
    );
    response.set('Cache-Control', 'no-cache').attachment(fileName).send(content);
  });

  router.get('/claims', serveQuery(listClaims));
  router.get('/claims/cost-types', serveQuery(listCostTypes));
  router.get('/claims/batch', serveQuery(getClaimBatch));
  router.get('/claims/:claimId', serveQuery(getClaim));
  router.get('/members/:memberId/claims', serveQuery(listClaims));
  router.get('/members/:memberId/claim-summary', serveQuery(getClaimSummary));

  return router;
}
