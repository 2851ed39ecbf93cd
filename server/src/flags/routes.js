import { Router } from 'express';
import { getCurrentRelease } from '../database/currentRelease.js';
import { getFlags } from './queries.js';

export function createFlagRouter({ database }) {
  return Router().get('/config', async (request, response) => {
    const [flags, release] = await Promise.all([getFlags(database), getCurrentRelease(database)]);
    response.set('Cache-Control', 'no-cache');
    response.json({ ...flags, isSampleData: release?.isSample ?? false });
  });
}
