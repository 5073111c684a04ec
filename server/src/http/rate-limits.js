import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { HttpError } from './errors.js';

const WINDOW_MS = 15 * 60 * 1000;

export const getAddressKey = (request) => ipKeyGenerator(request.ip);
export const getEmailKey = (request) => request.body.email.trim().toLowerCase().slice(0, 254);
export const getUserKey = (request) => request.member.userId;

/** Allows `limit` requests per key in 15 minutes, counted in this process. */
export function limitRequests(limit, keyGenerator, options) {
  return rateLimit({
    windowMs: WINDOW_MS,
    limit,
    keyGenerator,
    legacyHeaders: false,
    standardHeaders: true,
    validate: { singleCount: false },
    handler: (_request, _response, next) =>
      next(new HttpError(429, 'rate_limited', `more than ${limit} attempts in 15 minutes`)),
    ...options,
  });
}

/** Counts only refused requests, so a whole paddock behind one address can still sign in. */
export function limitFailures(limit, keyGenerator) {
  return limitRequests(limit, keyGenerator, { skipSuccessfulRequests: true });
}
