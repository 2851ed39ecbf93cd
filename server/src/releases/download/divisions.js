import { rm } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { DownloadError } from './DownloadError.js';
import { listFileNames, readJsonFile, saveFile } from './files.js';
import { buildUrl, parseJsonBody } from './httpClient.js';

/** The service's cap on `take`. */
const PAGE_SIZE = 25;

const searchPageSchema = z.array(z.object({ DivisionId: z.int(), PublicationUpdated: z.string() }));

function createDivisionSchema(divisionId) {
  const votersSchema = z.array(z.object({ MemberId: z.int() }));
  return z.object({ DivisionId: z.literal(divisionId), Ayes: votersSchema, Noes: votersSchema });
}

/** Returns a map from division id to PublicationUpdated. Only an empty page marks the end. */
async function fetchUpdateTimes({ client, baseUrls, onProgress }) {
  const updateTimes = new Map();
  let skip = 0;
  while (true) {
    const url = buildUrl(baseUrls.votes, '/data/divisions.json/search', {
      'queryParameters.skip': skip,
      'queryParameters.take': PAGE_SIZE,
    });
    const rows = await client.getJson(url, searchPageSchema);
    if (rows.length === 0) return updateTimes;
    if (rows.every((row) => updateTimes.has(row.DivisionId)) && rows.length === PAGE_SIZE) {
      throw new DownloadError(`GET ${url} repeated an earlier page.`);
    }
    for (const row of rows) updateTimes.set(row.DivisionId, row.PublicationUpdated);
    skip += rows.length;
    onProgress({ step: 'Division list', completedCount: updateTimes.size });
  }
}

async function listSavedDivisionIds(directory) {
  const fileNames = await listFileNames(directory);
  return fileNames.filter((name) => /^\d+\.json$/.test(name)).map((name) => parseInt(name, 10));
}

/** Fetches each division that is new or republished, since search rows have no voters. */
export async function downloadDivisions(context) {
  const { client, baseUrls, parliamentDirectory, onProgress } = context;
  const directory = path.join(parliamentDirectory, 'divisions');
  const updateTimes = await fetchUpdateTimes(context);
  // A saved division that the search omits is deleted only if its own address confirms it is gone.
  const divisionIds = [
    ...new Set([...updateTimes.keys(), ...(await listSavedDivisionIds(directory))]),
  ];
  const counts = { savedCount: 0, unchangedCount: 0, removedCount: 0 };

  for (const [index, divisionId] of divisionIds.entries()) {
    const filePath = path.join(directory, `${divisionId}.json`);
    const isListed = updateTimes.has(divisionId);
    const savedDivision = await readJsonFile(filePath);
    if (isListed && savedDivision?.PublicationUpdated === updateTimes.get(divisionId)) {
      counts.unchangedCount += 1;
    } else {
      const url = buildUrl(baseUrls.votes, `/data/division/${divisionId}.json`);
      const body = await (isListed ? client.getBody(url) : client.getOptionalBody(url));
      if (body) {
        parseJsonBody(url, body, createDivisionSchema(divisionId));
        await saveFile(filePath, body);
        counts.savedCount += 1;
      } else {
        await rm(filePath);
        counts.removedCount += 1;
      }
    }
    onProgress({ step: 'Divisions', completedCount: index + 1, totalCount: divisionIds.length });
  }
  return counts;
}
