import { DomainError } from '@outlap/domain/errors';

/** A DomainError with its own HTTP status, for codes that STATUS_BY_CODE does not list. */
export class HttpError extends DomainError {
  constructor(status, code, message, details) {
    super(code, message, details);
    this.status = status;
  }
}

const STATUS_BY_CODE = {
  invalid: 400,
  forbidden: 403,
  tier_limit: 403,
  not_found: 404,
  deleted: 404,
  team_deleted: 404,
  file_too_large: 413,
};

const CODE_BY_STATUS = {
  400: 'invalid',
  401: 'unauthenticated',
  404: 'not_found',
  405: 'method_not_allowed',
  413: 'request_too_large',
  415: 'unsupported_media_type',
};

// Socket errors, SQLSTATE class 08 (connection), 53 (resources) and 57P (shutdown).
const DATABASE_OUTAGE_CODE = /^(ECONNREFUSED|ECONNRESET|08...|53...|57P..)$/;
const DATABASE_OUTAGE_MESSAGE = /Connection terminated|timeout exceeded when|is not queryable/;

/** Returns the DomainError for a value or constraint that PostgreSQL refused, or undefined. */
export function translateDatabaseError(error) {
  if (!error.severity || !/^2[23]/.test(error.code)) {
    return undefined;
  }
  if (error.code === '23503') {
    return new DomainError('in_use', `foreign key ${error.constraint} forbids this write`);
  }
  return new DomainError('invalid', `the database refused a value (SQLSTATE ${error.code})`);
}

function translateError(error) {
  const domainError = error instanceof DomainError ? error : translateDatabaseError(error);
  if (domainError) {
    const { status, code, message, details } = domainError;
    return new HttpError(status ?? STATUS_BY_CODE[code] ?? 422, code, message, details);
  }
  if (error.status >= 400 && error.status < 500) {
    // A file system error names a server path.
    const message = error.syscall ? 'the file does not exist' : error.message;
    return new HttpError(error.status, CODE_BY_STATUS[error.status] ?? 'invalid', message);
  }
  if (error.code === 'ENOSPC' || error.code === 'EDQUOT') {
    return new HttpError(507, 'storage_full', 'the storage directory has no free space');
  }
  if (DATABASE_OUTAGE_CODE.test(error.code) || DATABASE_OUTAGE_MESSAGE.test(error.message)) {
    return new HttpError(503, 'unavailable', 'the database is unavailable; retry later');
  }
  return new HttpError(500, 'internal_error', 'the server failed to handle the request');
}

export function handleError(error, request, response, next) {
  if (response.headersSent) {
    return next(error);
  }
  const cause = request.securityError ?? error;
  const httpError = translateError(cause);
  if (httpError.status >= 500) {
    request.log.error({ err: cause }, 'request failed');
  }
  response.status(httpError.status).json({ error: httpError });
}
