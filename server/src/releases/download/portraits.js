import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { differenceInCalendarDays, parseISO } from 'date-fns';
import sharp from 'sharp';
import { saveFile } from './files.js';
import { buildUrl } from './httpClient.js';

/** The service has no change marker for portraits, so sitting MPs' are fetched at this interval. */
const RECHECK_INTERVAL_DAYS = 90;

async function isImage(body) {
  try {
    await sharp(body).metadata();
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
export async function downloadPortraits(context, members) {
  const { client, baseUrls, parliamentDirectory, state, saveState, today, onProgress } = context;
  let savedCount = 0;

  for (const [index, member] of members.entries()) {
    const filePath = path.join(parliamentDirectory, 'portraits', `${member.id}.jpg`);
    if (isCheckDue({ member, lastCheck: state.portraitChecks[member.id], filePath, today })) {
      const url = buildUrl(baseUrls.members, `/api/Members/${member.id}/Portrait`);
      const body = await client.getOptionalBody(url);
      if (body === null) {
        await rm(filePath, { force: true });
      } else if (await isImage(body)) {
        await saveFile(filePath, body);
        savedCount += 1;
      }
      state.portraitChecks[member.id] = { date: today, hasPortrait: existsSync(filePath) };
      await saveState();
    }
    onProgress({ step: 'Portraits', completedCount: index + 1, totalCount: members.length });
  }

  const missingCount = members.filter(({ id }) => !state.portraitChecks[id].hasPortrait).length;
  return { savedCount, unchangedCount: members.length - savedCount - missingCount, missingCount };
}
