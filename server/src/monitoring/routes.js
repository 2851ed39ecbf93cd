import { createHash, timingSafeEqual } from 'node:crypto';
import { Router } from 'express';
import { HttpError, NotFoundError } from '../http/errors.js';

function isEqualInConstantTime(firstText, secondText) {
  const hashText = (text) => createHash('sha256').update(text).digest();
  return timingSafeEqual(hashText(firstText), hashText(secondText));
}

export function createMonitoringRouter({ database, config, metrics }) {
  const router = Router();

  router.get('/health', (request, response) => {
    response.set('Cache-Control', 'no-store').json({ status: 'ok' });
  });

  router.get('/health/db', async (request, response) => {
    await database.authenticate();
    response.set('Cache-Control', 'no-store').json({ status: 'ok' });
  });

  router.get('/metrics', async (request, response) => {
    if (!config.metricsToken) throw new NotFoundError('not_found', 'No such route.');
    const authorization = request.get('Authorization') ?? '';
    if (!isEqualInConstantTime(authorization, `Bearer ${config.metricsToken}`)) {
      response.set('WWW-Authenticate', 'Bearer');
      throw new HttpError(401, 'unauthorized', 'The bearer token is missing or wrong.');
    }
    response.set({ 'Cache-Control': 'no-store', 'Content-Type': metrics.registry.contentType });
    response.send(await metrics.registry.metrics());
  });

  return router;
}
