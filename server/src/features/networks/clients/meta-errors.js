import { createOutageError, NetworkError } from '../network-error.js';

const MINUTE_MS = 60_000;
const DEFAULT_DEFER_MS = 60 * MINUTE_MS;

// Each row is [kind, code, Meta's numbers]. Subcodes and codes do not overlap.
const ERROR_CLASSES = [
  ['relink', 'link_revoked', [102, 190]],
  ['relink', 'permission_missing', [10]],
  ['defer', 'rate_limited', [4, 17, 32, 341, 613, 80001, 80002, 1390008]],
  ['defer', 'daily_limit', [2207042]],
  ['retry', 'upload_failed', [389, 6001, 2207006, 2207008, 2207020, 2207027, 2207053]],
  ['retry', 'media_fetch_failed', [2207003, 2207052]],
  ['retry', 'unreachable', [1, 2, 2207001, 2207032]],
  ['retry', 'policy_violation', [2207051]],
  ['final', 'policy_violation', [368]],
  ['final', 'account_restricted', [2207050]],
  ['final', 'duplicate_post', [506]],
  ['final', 'duration_rejected', [1363128]],
  ['final', 'text_rejected', [2207010, 2207040]],
  ['final', 'media_rejected', [382, 6000, 1363040, 1363127, 1363129, 1366046]],
  ['final', 'media_rejected', [2207004, 2207005, 2207009, 2207026, 2207057]],
];

// Meta can answer with these although the post went live.
const AMBIGUOUS_NUMBERS = [1, 2, 2207001, 2207003, 2207032, 2207051, 2207052];

const findErrorClass = (number) => ERROR_CLASSES.find(([, , numbers]) => numbers.includes(number));

function readDeferMs(headers) {
  const usage = headers['x-business-use-case-usage'] ?? '';
  const waitsMin = [...usage.matchAll(/"estimated_time_to_regain_access":\s*(\d+)/g)];
  return Math.max(0, ...waitsMin.map((match) => match[1] * MINUTE_MS)) || DEFAULT_DEFER_MS;
}

function classifyError({ code, error_subcode: subcode, is_transient: isTransient }, response) {
  const message = `Meta returned ${response.status} with code ${code}, subcode ${subcode}`;
  const isPermissionError = code >= 200 && code <= 299;
  const errorClass = findErrorClass(subcode) ?? findErrorClass(isPermissionError ? 10 : code);
  const isOutage = response.status >= 500;
  if (!errorClass) {
    return isTransient || isOutage || !code
      ? createOutageError(message)
      : new NetworkError('final', 'refused', message);
  }
  const [kind, errorCode, numbers] = errorClass;
  const matchedNumber = numbers.includes(subcode) ? subcode : code;
  return new NetworkError(kind, errorCode, message, {
    isAmbiguous: isOutage || AMBIGUOUS_NUMBERS.includes(matchedNumber),
    retryAfterMs: kind === 'defer' ? readDeferMs(response.headers) : undefined,
  });
}

/** Returns the NetworkError for a failed Graph API response, with Meta's own error as `cause`. */
export function createGraphError(response) {
  const cause = response.body.error ?? {};
  return Object.assign(classifyError(cause, response), { cause });
}

/** Returns the NetworkError for a failure that a status request reports by number. */
export function createProcessingError(number) {
  const [kind, code] = findErrorClass(number) ?? ['final', 'media_rejected'];
  const retryAfterMs = kind === 'defer' ? DEFAULT_DEFER_MS : undefined;
  return new NetworkError(kind, code, `processing failed with code ${number}`, { retryAfterMs });
}

export const getSubcode = (error) => error.cause?.error_subcode;
