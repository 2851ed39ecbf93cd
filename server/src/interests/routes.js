import { Router } from 'express';
import { serveCachedJson } from '../http/cachedJson.js';
import { listInterests } from './queries.js';

export function createInterestRouter(dependencies) {
  return Router().get('/members/:memberId/interests', serveCachedJson(dependencies, listInterests));
}
