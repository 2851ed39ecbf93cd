import { HttpError, PaymentRequiredError, ServiceUnavailableError } from '../http/errors.js';

export class NoCreditsError extends PaymentRequiredError {
  constructor() {
    super('no_credits', 'The install has no credits.');
  }
}

export class ExportsDisabledError extends ServiceUnavailableError {
  constructor() {
    super('exports_disabled', 'Exports are switched off (purchasesEnabled=false).');
  }
}

export class RenderFailedError extends HttpError {
  constructor(cause) {
    super(500, 'render_failed', 'Rendering failed. No credit was taken.', { cause });
  }
}

/** Nobody receives this response; 499 marks the request in the logs, as in nginx. */
export class ClientDisconnectedError extends HttpError {
  constructor() {
    super(499, 'client_disconnected', 'The client disconnected. No credit was taken.');
  }
}
