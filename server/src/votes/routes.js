import { Router } from 'express';
import { serveCachedJson } from '../http/cachedJson.js';
import { listVotes } from './queries.js';

export function createVoteRouter(dependencies) {
  return Router().get('/members/:memberId/votes', serveCachedJson(dependencies, listVotes));
}
