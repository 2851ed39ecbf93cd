import { rm } from 'node:fs/promises';
import path from 'node:path';
import { format } from 'date-fns';
import { downloadDivisions } from './divisions.js';
import { DownloadError } from './DownloadError.js';
import { readJsonFile, removeTemporaryFiles, saveFile, saveJsonFile } from './files.js';
import { createHttpClient } from './httpClient.js';
import { downloadInterests } from './interests.js';
import { fetchMembers, saveMemberFiles } from './members.js';
import { downloadPortraits } from './portraits.js';

/** The importer refuses a release while this file exists. */
const MARKER_FILE_NAME = 'DOWNLOAD_IN_PROGRESS';
const STATE_FILE_NAME = 'downloadState.json';

async function readManifest(manifestPath) {
  return (await readJsonFile(manifestPath)) ?? { years: [] };
}

/**
 * Saves Parliament's members, divisions, interests and portraits under `releaseDirectory`, and
 * resolves to a summary. Running it again resumes an interrupted download or updates a finished one.
 *
 * `baseUrls` is `{ members, votes, interests }`. `onProgress` receives
 * `{ step, completedCount, totalCount? }`. Other options are passed to createHttpClient.
 */
export async function downloadRelease(
  releaseDirectory,
  { baseUrls, today = format(new Date(), 'yyyy-MM-dd'), onProgress = () => {}, ...clientOptions },
) {
  const manifestPath = path.join(releaseDirectory, 'release.json');
  if ((await readManifest(manifestPath)).isSample) {
    throw new DownloadError(`${releaseDirectory} holds a sample release. Use another directory.`);
  }

  const parliamentDirectory = path.join(releaseDirectory, 'parliament');
  const markerPath = path.join(parliamentDirectory, MARKER_FILE_NAME);
  const statePath = path.join(parliamentDirectory, STATE_FILE_NAME);
  const state = (await readJsonFile(statePath)) ?? { register: null, portraitChecks: {} };
  const context = {
    client: createHttpClient(clientOptions),
    baseUrls,
    parliamentDirectory,
    state,
    saveState: () => saveJsonFile(statePath, state),
    today,
    onProgress,
  };

  // Nothing is written before this succeeds, so an outage leaves a finished download importable.
  const { members, contentsByFileName } = await fetchMembers(context);

  await saveFile(markerPath, 'This download is incomplete. Run download-release again.\n');
  await removeTemporaryFiles(parliamentDirectory);
  await saveMemberFiles(context, contentsByFileName);
  const divisions = await downloadDivisions(context);
  const interests = await downloadInterests(context);
  const portraits = await downloadPortraits(context, members);

  // Read again, because the operator may have edited the file during the download.
  const manifest = await readManifest(manifestPath);
  await saveJsonFile(manifestPath, { ...manifest, parliamentDownloadDate: today });
  await rm(markerPath, { force: true });
  return { memberCount: members.length, divisions, interests, portraits };
}
