/**
 * A failure that the client may see. It becomes an RFC 9457 problem document with `status`, the
 * stable `code` and `message` as its detail, so `message` must not contain request values.
 */
export class HttpError extends Error {
  constructor(status, code, message, options) {
    super(message, options);
    this.name = new.target.name;
    this.status = status;
    this.code = code;
  }
}

export class BadRequestError extends HttpError {
  constructor(code, message, options) {
    super(400, code, message, options);
  }
}

export class PaymentRequiredError extends HttpError {
  constructor(code, message, options) {
    super(402, code, message, options);
  }
}

export class NotFoundError extends HttpError {
  constructor(code, message, options) {
    super(404, code, message, options);
  }
}

export class UnprocessableError extends HttpError {
  constructor(code, message, options) {
    super(422, code, message, options);
  }
}

export class ServiceUnavailableError extends HttpError {
  constructor(code, message, options) {
    super(503, code, message, options);
  }
}
