import { DomainError } from '@outlap/domain/errors';

/**
 * A failed call to a network. `describeNetworkError` has the user's words for `code`, and `kind`
 * says what the caller does next:
 * - `retry`: call again after a backoff.
 * - `defer`: call again after `retryAfterMs`, when a quota has reset.
 * - `relink`: a member must authorize the account again.
 * - `final`: the network refuses this content.
 * - `unknown`: the post may be live and the network cannot tell, so a person must check.
 */
export class NetworkError extends Error {
  /** `isAmbiguous` means that the network may have executed the request in spite of the error. */
  constructor(kind, code, message, { retryAfterMs, isAmbiguous = false } = {}) {
    super(message);
    this.name = 'NetworkError';
    this.kind = kind;
    this.code = code;
    this.retryAfterMs = retryAfterMs;
    this.isAmbiguous = isAmbiguous;
  }
}

export function createOutageError(message) {
  return new NetworkError('retry', 'unreachable', message, { isAmbiguous: true });
}

export function createUnknownOutcomeError(message) {
  return new NetworkError('unknown', 'outcome_unknown', message, { isAmbiguous: true });
}

/** Runs `callback` for an API request, whose caller gets a NetworkError as `network_failed`. */
export async function translateNetworkErrors(network, callback) {
  try {
    return await callback();
  } catch (error) {
    throw error instanceof NetworkError
      ? new DomainError('network_failed', error.message, { network, reason: error.code })
      : error;
  }
}

/** Returns true when the delivery with this checkpoint may be live. */
export function isPublishAttempted(checkpoint) {
  return Boolean(checkpoint?.publishAttemptedAtMs);
}
