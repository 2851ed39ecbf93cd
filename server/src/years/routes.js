import { Router } from 'express';
import { serveCachedJson } from '../http/cachedJson.js';
import { listYears } from './queries.js';

export function createYearRouter(dependencies) {
  return Router().get('/years', serveCachedJson(dependencies, listYears));
}
