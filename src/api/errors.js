/** A failed API request. `status` is null when no response arrived before the timeout. */
export class ApiError extends Error {
  constructor({ status, code, problem = null }) {
    super(`API request failed with status=${status}, code=${code}`);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.problem = problem;
  }
}

export function isConnectionError(error) {
  return error instanceof ApiError && error.status === null;
}

/** A 4xx response: the same request would be refused again. */
export function isRefusal(error) {
  return error instanceof ApiError && error.status >= 400 && error.status < 500;
}
