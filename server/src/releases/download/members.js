import path from 'node:path';
import { z } from 'zod';
import { DownloadError } from './DownloadError.js';
import { replaceFiles } from './files.js';
import { buildUrl, parseJsonBody } from './httpClient.js';

/** The service's cap on `take`, and the number of ids sent to History at a time. */
const PAGE_SIZE = 20;
const HOUSE_OF_COMMONS = 1;
/** The general election after which IPSA began to pay costs. */
const EARLIEST_MEMBERSHIP_DATE = '2010-05-06';

const searchPageSchema = z.object({
  totalResults: z.int().positive(),
  items: z.array(z.object({ value: z.object({ id: z.int() }) })),
});
const historySchema = z.array(
  z.object({
    value: z.object({ id: z.int(), houseMembershipHistory: z.array(z.object({ house: z.int() })) }),
  }),
);

/**
 * Filters by MembershipInDateRange because `House` means the latest house and omits MPs who became
 * peers. Pages by `skip` because the response's `page.next` link drops the filters.
 */
async function fetchMemberIds({ client, baseUrls, today, onProgress }) {
  const memberIds = new Set();
  let skip = 0;
  let page;
  do {
    const url = buildUrl(baseUrls.members, '/api/Members/Search', {
      'MembershipInDateRange.WasMemberOfHouse': HOUSE_OF_COMMONS,
      'MembershipInDateRange.WasMemberOnOrAfter': `${EARLIEST_MEMBERSHIP_DATE}T00:00:00Z`,
      'MembershipInDateRange.WasMemberOnOrBefore': `${today}T23:59:59Z`,
      skip,
      take: PAGE_SIZE,
    });
    page = await client.getJson(url, searchPageSchema);
    for (const item of page.items) memberIds.add(item.value.id);
    skip += page.items.length;
    onProgress({ step: 'Member list', completedCount: skip, totalCount: page.totalResults });
  } while (page.items.length > 0 && skip < page.totalResults);

  if (memberIds.size !== page.totalResults) {
    throw new DownloadError(
      `The member search reported ${page.totalResults} members but listed ${memberIds.size}.`,
    );
  }
  return [...memberIds].sort((first, second) => first - second);
}

async function fetchHistoryBatch({ client, baseUrls }, memberIds) {
  const parameters = memberIds.map((memberId) => ['ids', memberId]);
  const url = buildUrl(baseUrls.members, '/api/Members/History', parameters);
  const body = await client.getBody(url);
  const histories = parseJsonBody(url, body, historySchema).map((item) => item.value);
  const missingIds = memberIds.filter((memberId) => !histories.some(({ id }) => id === memberId));
  if (missingIds.length > 0) {
    throw new DownloadError(`GET ${url} returned no history for member ${missingIds.join(', ')}.`);
  }
  return { body, histories };
}

function isCurrentMp({ houseMembershipHistory }) {
  return houseMembershipHistory.some(
    ({ house, membershipEndDate }) => house === HOUSE_OF_COMMONS && !membershipEndDate,
  );
}

/**
 * Fetches every history on every run: the service has no change marker, and a search row looks
 * the same after a member has left a party and rejoined it.
 */
export async function fetchMembers(context) {
  const memberIds = await fetchMemberIds(context);
  const contentsByFileName = new Map();
  const members = [];
  for (let offset = 0; offset < memberIds.length; offset += PAGE_SIZE) {
    const batchIds = memberIds.slice(offset, offset + PAGE_SIZE);
    const { body, histories } = await fetchHistoryBatch(context, batchIds);
    contentsByFileName.set(`history_${String(offset).padStart(4, '0')}.json`, body);
    members.push(
      ...histories.map((history) => ({ id: history.id, isCurrent: isCurrentMp(history) })),
    );
    context.onProgress({
      step: 'Member histories',
      completedCount: members.length,
      totalCount: memberIds.length,
    });
  }
  return { members, contentsByFileName };
}

export async function saveMemberFiles({ parliamentDirectory }, contentsByFileName) {
  await replaceFiles(path.join(parliamentDirectory, 'members'), '.json', contentsByFileName);
}
