import { Router } from 'express';
import { serveCachedJson } from '../http/cachedJson.js';
import { listInterests } from './queries.js';

export function createInterestRouter({ database, releaseCache }) {
  return Router().get(
    '/members/:memberId/interests',
    serveCachedJson(releaseCache, (parameters) => listInterests(database, parameters)),
  );
}
