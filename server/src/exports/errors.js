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

export class ClientDisconnectedError extends HttpError {
  constructor() {
    super(408, 'client_disconnected', 'The client disconnected. No credit was taken.');
  }
}
