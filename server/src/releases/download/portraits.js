import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { differenceInCalendarDays, parseISO } from 'date-fns';
import sharp from 'sharp';
import { DownloadError } from './DownloadError.js';
import { saveFile } from './files.js';
import { buildUrl } from './httpClient.js';

/** The service has no change marker for portraits, so sitting MPs' are fetched at this interval. */
const RECHECK_INTERVAL_DAYS = 90;

/** Failures for this many consecutive members mean that the service is down. */
const OUTAGE_FAILURE_COUNT = 5;

/** `stats` decodes every pixel, as the importer will. */
async function isImage(body) {
  try {
    await sharp(body).stats();
    return true;
  } catch {
    return false;
  }
}

function isCheckDue({ member, lastCheck, filePath, today }) {
  if (!lastCheck || (lastCheck.hasPortrait && !existsSync(filePath))) return true;
  const ageDays = differenceInCalendarDays(parseISO(today), parseISO(lastCheck.date));
  return member.isCurrent && ageDays >= RECHECK_INTERVAL_DAYS;
}

/** Every member has a `thumbnailUrl`. A portrait exists only if /Portrait returns an image. */
async function downloadPortrait({ client, baseUrls }, { memberId, filePath }) {
  const url = buildUrl(baseUrls.members, `/api/Members/${memberId}/Portrait`);
  const body = await client.getOptionalBody(url);
  if (body === null) await rm(filePath, { force: true });
  const isSaved = body !== null && (await isImage(body));
  if (isSaved) await saveFile(filePath, body);
  return isSaved;
}

/**
 * A release is complete without a portrait, so a failed request is reported in `failedMemberIds`
 * and repeated on the next run. Only an outage stops the download.
 */
export async function downloadPortraits(context, members) {
  const { parliamentDirectory, state, saveState, today, onProgress } = context;
  const counts = { savedCount: 0, unchangedCount: 0, missingCount: 0 };
  const failedMemberIds = [];
  let consecutiveFailureCount = 0;

  /** Returns the key of `counts` that describes the outcome. */
  async function updatePortrait(member) {
    const filePath = path.join(parliamentDirectory, 'portraits', `${member.id}.jpg`);
    if (isCheckDue({ member, lastCheck: state.portraitChecks[member.id], filePath, today })) {
      const isSaved = await downloadPortrait(context, { memberId: member.id, filePath });
      state.portraitChecks[member.id] = { date: today, hasPortrait: existsSync(filePath) };
      await saveState();
      if (isSaved) return 'savedCount';
    }
    return state.portraitChecks[member.id].hasPortrait ? 'unchangedCount' : 'missingCount';
  }

  for (const [index, member] of members.entries()) {
    try {
      counts[await updatePortrait(member)] += 1;
      consecutiveFailureCount = 0;
    } catch (error) {
      consecutiveFailureCount += 1;
      const isOutage = consecutiveFailureCount === OUTAGE_FAILURE_COUNT;
      if (isOutage || !(error instanceof DownloadError)) throw error;
      failedMemberIds.push(member.id);
    }
    onProgress({ step: 'Portraits', completedCount: index + 1, totalCount: members.length });
  }
  return { ...counts, failedMemberIds };
}
