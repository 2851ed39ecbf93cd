import { Router } from 'express';
import { serveCachedJson } from '../http/cachedJson.js';
import { listSources } from './queries.js';

export function createSourceRouter({ database, releaseCache }) {
  return Router().get(
    '/sources',
    serveCachedJson(releaseCache, () => listSources(database)),
  );
}
