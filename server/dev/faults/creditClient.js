import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { createDefaultDraft } from '../../../common/graphic/draft.js';
import { PRODUCTS } from '../../../common/products.js';
import { MEMBERS, YEARS } from '../sample/scenarios.js';

const DRAFTS = [MEMBERS.heldAcrossElection, MEMBERS.capitalCurrent].flatMap((member) =>
  ['paper', 'slate', 'sand', 'mist'].map((theme) => ({
    ...createDefaultDraft({ memberId: member.id, yearId: YEARS.current }),
    theme,
  })),
);
/** The app's timeout for purchases and exports. */
const REQUEST_TIMEOUT_MS = 30_000;
const FILE_SIGNATURES = { png: '\x89PNG', pdf: '%PDF' };

function pickRandom(items) {
  return items[randomInt(items.length)];
}

/**
 * One customer, who keeps their own count of credits. Every request is repeated until a server
 * gives a verdict, so that count must equal the server's at the end.
 *
 * `servers` holds the current processes, `responseCounts` tallies every attempt by its result, and
 * `signal` aborts at the deadline.
 */
export function createCreditClient({ servers, responseCounts, signal }) {
  const store = pickRandom(['apple', 'google']);
  const receipts = [];
  const exportsByKey = new Map();
  let grantedCreditCount = 0;
  let installId = randomUUID();

  async function sendOnce(path, body) {
    try {
      const response = await fetch(pickRandom(servers).url + path, {
        method: body ? 'POST' : 'GET',
        headers: body && { 'Content-Type': 'application/json' },
        body: body && JSON.stringify({ installId, ...body }),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      const content = Buffer.from(await response.arrayBuffer());
      const isJson = response.headers.get('Content-Type').includes('json');
      return { status: response.status, content, json: isJson ? JSON.parse(content) : {} };
    } catch {
      return { status: 0, json: { code: 'no_response' } };
    }
  }

  async function sendUntilAnswered(path, body) {
    while (true) {
      signal.throwIfAborted();
      const response = await sendOnce(path, body);
      const result = [response.status, response.json.code].join(' ').trim();
      responseCounts[result] = (responseCounts[result] ?? 0) + 1;
      if (response.status !== 0 && response.status < 500) return response;
      await setTimeout(randomInt(200, 2000));
    }
  }

  async function buyProduct() {
    const product = pickRandom(PRODUCTS);
    const receipt = `fake:${product.id}:${randomUUID()}`;
    receipts.push(receipt);
    grantedCreditCount += product.creditCount;
    await sendUntilAnswered('/purchases', { store, receipt });
  }

  async function reinstallAndRestore() {
    installId = randomUUID();
    return (await sendUntilAnswered('/purchases/restore', { store, receipts })).json.credits;
  }

  async function exportDraft({ requestCount }) {
    const body = { draft: pickRandom(DRAFTS), format: pickRandom(['png', 'pdf']) };
    const sendRequests = () =>
      Promise.all(Array.from({ length: requestCount }, () => sendUntilAnswered('/exports', body)));

    let responses = await sendRequests();
    if (responses.every(({ status }) => status === 402)) {
      await buyProduct();
      responses = await sendRequests();
    }
    const failure = responses.find(({ status }) => status !== 200);
    if (failure) throw new Error(`POST /exports answered ${failure.status} to a paying client.`);
    exportsByKey.set(JSON.stringify([installId, body]), responses[0].json);
  }

  const actions = [
    buyProduct,
    reinstallAndRestore,
    () => exportDraft({ requestCount: 1 }),
    () => exportDraft({ requestCount: 1 }),
    // A double tap, which can reach both instances.
    () => exportDraft({ requestCount: 2 }),
  ];

  async function findViolations() {
    const violations = [];
    const credits = await reinstallAndRestore();
    const expectedCredits = grantedCreditCount - exportsByKey.size;
    if (credits !== expectedCredits) {
      violations.push(`a client has ${credits} credits, expected ${expectedCredits}`);
    }
    for (const { id, format, fileUrl } of exportsByKey.values()) {
      const { content } = await sendUntilAnswered(fileUrl);
      if (content.toString('latin1', 0, 4) !== FILE_SIGNATURES[format]) {
        violations.push(`export ${id} does not download as ${format}`);
      }
    }
    return violations;
  }

  return {
    performAction: () => pickRandom(actions)(),
    getTotals: () => ({ grantedCreditCount, exportCount: exportsByKey.size }),
    findViolations,
  };
}
