import path from 'node:path';
import { unzipSync } from 'fflate';
import { z } from 'zod';
import { DownloadError } from './DownloadError.js';
import { listFileNames, replaceFiles } from './files.js';
import { buildUrl } from './httpClient.js';

const PAGE_SIZE = 20;
/** Without this filter, the service also returns the register of members' staff. */
const REGISTER_TYPE = 'Commons';

const registerPageSchema = z.object({
  totalResults: z.int().positive(),
  items: z.array(z.object({ id: z.int(), publishedDate: z.string() })).nonempty(),
});

/** Reads every page, because the contract does not specify the list's order. */
async function fetchLatestRegister({ client, baseUrls }) {
  const registers = [];
  let page;
  do {
    const url = buildUrl(baseUrls.interests, '/api/v2/Registers', {
      Type: REGISTER_TYPE,
      Skip: registers.length,
      Take: PAGE_SIZE,
    });
    page = await client.getJson(url, registerPageSchema);
    registers.push(...page.items);
  } while (registers.length < page.totalResults);

  registers.sort(
    (first, second) =>
      first.publishedDate.localeCompare(second.publishedDate) || first.id - second.id,
  );
  return registers.at(-1);
}

/** Keeps only the base name of each entry, so that none can be written outside the directory. */
function extractCsvFiles(url, archive) {
  let entries;
  try {
    entries = Object.entries(unzipSync(archive, { filter: ({ name }) => name.endsWith('.csv') }));
  } catch (error) {
    throw new DownloadError(`GET ${url} returned an invalid ZIP archive (${error.message}).`);
  }
  if (entries.length === 0) {
    throw new DownloadError(`GET ${url} returned a ZIP archive with no CSV file.`);
  }
  return new Map(entries.map(([name, content]) => [path.basename(name), content]));
}

/** Saves the newest register's CSV files, unless they are saved already. */
export async function downloadInterests(context) {
  const { client, baseUrls, parliamentDirectory, state, saveState, onProgress } = context;
  const directory = path.join(parliamentDirectory, 'interests');
  const register = await fetchLatestRegister(context);
  const savedFileNames = await listFileNames(directory);
  const isUnchanged =
    state.register?.id === register.id &&
    state.register.fileNames.every((fileName) => savedFileNames.includes(fileName));

  if (!isUnchanged) {
    const url = buildUrl(baseUrls.interests, '/api/v2/Interests/csv', {
      Type: REGISTER_TYPE,
      RegisterId: register.id,
    });
    const contentsByFileName = extractCsvFiles(url, await client.getBody(url));
    await replaceFiles(directory, '.csv', contentsByFileName);
    state.register = { id: register.id, fileNames: [...contentsByFileName.keys()] };
    await saveState();
  }
  onProgress({ step: 'Register of interests', completedCount: 1, totalCount: 1 });
  return { publishedDate: register.publishedDate, isUnchanged };
}
