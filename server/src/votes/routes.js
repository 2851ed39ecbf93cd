import { Router } from 'express';
import { serveCachedJson } from '../http/cachedJson.js';
import { listVotes } from './queries.js';

export function createVoteRouter({ database, releaseCache }) {
  return Router().get(
    '/members/:memberId/votes',
    serveCachedJson(releaseCache, (parameters) => listVotes(database, parameters)),
  );
}
