import { Router } from 'express';
import { serveCachedJson } from '../http/cachedJson.js';
import { listSources } from './queries.js';

export function createSourceRouter(dependencies) {
  return Router().get('/sources', serveCachedJson(dependencies, listSources));
}
