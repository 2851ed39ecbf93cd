import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

const MIN_GZIP_BYTES = 1024;

const gzip = promisify(zlib.gzip);
const brotliCompress = promisify(zlib.brotliCompress);

function createEntry(body) {
  const json = Buffer.from(JSON.stringify(body));
  // Weak, because the compressed and the plain representations share it.
  const etag = `W/"${createHash('sha1').update(json).digest('base64url')}"`;
  return { json, etag, pendingGzipJson: null, brotliJson: null };
}

/** Leaves room for the compressed copies, which are added later. */
function getEntryByteCount(entry) {
  return Math.ceil(entry.json.length * 1.5);
}

/** Brotli's best level is 30% smaller than gzip but takes seconds, so no request waits for it. */
async function addBrotliCopy(entry, log) {
  try {
    entry.brotliJson = await brotliCompress(entry.json);
  } catch (error) {
    log.error({ err: error }, 'Brotli compression failed');
  }
}

async function sendEntry(request, response, entry) {
  response.type('json').vary('Accept-Encoding');
  if (entry.brotliJson && request.acceptsEncodings('br')) {
    response.set('Content-Encoding', 'br').send(entry.brotliJson);
  } else if (entry.json.length >= MIN_GZIP_BYTES && request.acceptsEncodings('gzip')) {
    const gzipJson = await (entry.pendingGzipJson ??= gzip(entry.json, { level: 9 }));
    response.set('Content-Encoding', 'gzip').send(gzipJson);
  } else {
    response.send(entry.json);
  }
}

/** Returns the validated path and query values of `request`, and a cache key made of them. */
export function getReadParameters(request) {
  const { year: yearId, ...query } = request.query;
  const parameters = { ...query, ...request.openapi.pathParams, yearId };
  return { parameters, cacheKey: request.openapi.openApiRoute + JSON.stringify(parameters) };
}

/**
 * Returns a handler that answers with `await loadBody(database, parameters)` and caches the body
 * until the release changes. Set `storesBrotli` only for a route with few distinct bodies.
 */
export function serveCachedJson({ database, releaseCache }, loadBody, { storesBrotli } = {}) {
  // One job at a time, which leaves the rest of Node's thread pool to requests.
  let brotliQueue = Promise.resolve();

  return async (request, response) => {
    const { parameters, cacheKey } = getReadParameters(request);
    let loadedBody;
    const entry = await releaseCache.readRelease((getCached) => {
      loadedBody = undefined;
      const loadEntry = async () => {
        loadedBody = await loadBody(database, parameters);
        return createEntry(loadedBody);
      };
      return getCached(cacheKey, loadEntry, getEntryByteCount);
    });

    response.set({ 'Cache-Control': 'no-cache', ETag: entry.etag });
    if (!loadedBody) return sendEntry(request, response, entry);

    if (storesBrotli) brotliQueue = brotliQueue.then(() => addBrotliCopy(entry, request.log));
    // A new body goes through `json`, where the OpenAPI validator can check it.
    response.json(loadedBody);
  };
}
