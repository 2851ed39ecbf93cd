import express, { Router } from 'express';
import { rateLimit } from 'express-rate-limit';
import { HttpError } from './errors.js';

function createRateLimiter(config) {
  return rateLimit({
    windowMs: 60_000,
    limit: config.writeRateLimitPerMinute,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (request, response, next) =>
      next(new HttpError(429, 'rate_limited', 'Too many requests. Try again in a minute.')),
  });
}

/** Rate limits and JSON body parsing. The limit comes first, so a refused body is never parsed. */
export function createRequestLimits(config) {
  const limitWriteRate = createRateLimiter(config);
  return (
    Router()
      // A 5 MB logo is 7 MB in base64.
      .post('/exports', limitWriteRate, express.json({ limit: '8mb' }))
      .post('/purchases/restore', limitWriteRate, express.json({ limit: '1mb' }))
      .post(['/purchases', '/purchases/apple-notifications'], limitWriteRate, express.json())
      // Separate allowances, so that a crash loop or a series of downloads cannot block a purchase.
      .post('/crash-reports', createRateLimiter(config), express.json())
      .get('/claims/csv', createRateLimiter(config))
  );
}
