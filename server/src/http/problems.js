import { STATUS_CODES } from 'node:http';
import { isDatabaseUnavailableError } from '../database/availability.js';
import { HttpError } from './errors.js';

/** The refusals of Express, its body parser and the OpenAPI validator, by status. */
const FRAMEWORK_PROBLEMS = {
  400: { code: 'invalid_request', detail: 'The request is malformed.' },
  404: { code: 'not_found', detail: 'No such route.' },
  405: { code: 'method_not_allowed', detail: 'The route does not accept this method.' },
  413: { code: 'payload_too_large', detail: 'The request body exceeds the limit of the route.' },
  415: { code: 'unsupported_media_type', detail: 'The request body must be UTF-8 JSON.' },
};

function getProblem(error) {
  if (error instanceof HttpError) {
    return { status: error.status, code: error.code, detail: error.message };
  }
  if (isDatabaseUnavailableError(error)) {
    return { status: 503, code: 'database_unavailable', detail: 'Try again shortly.' };
  }
  // An error from an outgoing request has a status too, but it is not the client's fault.
  const isClientError = error.expose || error.errors || error instanceof URIError;
  if (isClientError && error.status in FRAMEWORK_PROBLEMS) {
    const problem = { status: error.status, ...FRAMEWORK_PROBLEMS[error.status] };
    // The validator's message names the parameter and the rule that it breaks.
    return error.status === 400 && error.errors ? { ...problem, detail: error.message } : problem;
  }
  return { status: 500, code: 'internal_error', detail: 'The server failed to answer.' };
}

/** The final error handler: answers with an RFC 9457 problem document. */
export function handleErrors({ metrics }) {
  return (error, request, response, _next) => {
    const { status, code, detail } = getProblem(error);
    response.locals.problemCode = code;
    metrics.requestErrors.inc({ status, code });
    if (status >= 500) request.log.error({ err: error }, 'request failed');

    if (response.headersSent) return response.destroy();
    if (status === 405) response.set(error.headers);
    response
      .status(status)
      .set({ 'Cache-Control': 'no-store', 'Content-Type': 'application/problem+json' })
      .json({ title: STATUS_CODES[status], status, code, detail });
  };
}
