import { Router } from 'express';
import { serveCachedJson } from '../http/cachedJson.js';
import { listYears } from './queries.js';

export function createYearRouter({ database, releaseCache }) {
  return Router().get(
    '/years',
    serveCachedJson(releaseCache, () => listYears(database)),
  );
}
