import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

const MIN_COMPRESSED_BYTES = 1024;

const compressWithGzip = promisify(gzip);

function createEntry(body) {
  const json = Buffer.from(JSON.stringify(body));
  // Weak, because the compressed and the plain representation share it.
  const etag = `W/"${createHash('sha1').update(json).digest('base64url')}"`;
  return { json, etag, compressedJson: null };
}

/** Leaves room for the compressed copy, which is added later. */
function getEntryByteCount(entry) {
  return Math.ceil(entry.json.length * 1.5);
}

async function sendEntry(request, response, entry) {
  response.type('json').vary('Accept-Encoding');
  if (entry.json.length < MIN_COMPRESSED_BYTES || !request.acceptsEncodings('gzip')) {
    return response.send(entry.json);
  }
  entry.compressedJson ??= compressWithGzip(entry.json, { level: 9 });
  response.set('Content-Encoding', 'gzip').send(await entry.compressedJson);
}

/**
 * Returns a handler that answers with `await loadBody(parameters)`, where `parameters` are the
 * validated path and query values. The body is cached per URL until the release changes.
 */
export function serveCachedJson(releaseCache, loadBody) {
  return async (request, response) => {
    let loadedBody;
    const entry = await releaseCache.readRelease((getCached) => {
      loadedBody = undefined;
      const loadEntry = async () => {
        const { year: yearId, ...query } = request.query;
        loadedBody = await loadBody({ ...query, ...request.openapi.pathParams, yearId });
        return createEntry(loadedBody);
      };
      return getCached(request.originalUrl, loadEntry, getEntryByteCount);
    });

    response.set({ 'Cache-Control': 'no-cache', ETag: entry.etag });
    // A new body goes through `json`, where the OpenAPI validator can check it.
    if (loadedBody) response.json(loadedBody);
    else await sendEntry(request, response, entry);
  };
}
