import { randomUUID } from 'node:crypto';

/** nginx's status for a client that disconnected before the response was complete. */
const CLIENT_CLOSED_STATUS = 499;

/**
 * Gives each request an id and a logger (`request.log`), then logs and times it. Only the route's
 * template is recorded: URLs, headers and bodies hold postcodes, search text and credentials.
 */
export function observeRequests({ logger, metrics }) {
  return (request, response, next) => {
    const startTimeMs = performance.now();
    const requestId = randomUUID();
    request.log = logger.child({ requestId });
    response.setHeader('X-Request-Id', requestId);

    response.on('close', () => {
      const durationMs = performance.now() - startTimeMs;
      const labels = {
        method: request.method,
        route: request.openapi?.openApiRoute ?? 'unmatched',
        status: response.writableEnded ? response.statusCode : CLIENT_CLOSED_STATUS,
      };
      metrics.requestDuration.observe(labels, durationMs / 1000);
      request.log.info(
        {
          ...labels,
          code: response.locals.problemCode,
          durationMs: Math.round(durationMs * 10) / 10,
        },
        'request',
      );
    });
    next();
  };
}
