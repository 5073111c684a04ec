import { DomainError } from '@outlap/domain/errors';
import axios from 'axios';

const DEFAULT_TIMEOUT_MS = 20_000;
// The pinning library reports a mismatch in its own event, which may follow the failed request.
const PIN_EVENT_GRACE_MS = 200;

class ApiError extends DomainError {
  constructor(status, { code, message, details }) {
    super(code, message, details);
    this.status = status;
  }
}

/** Returns whether the same request may succeed later. */
export function isTransientError(error) {
  return (
    error instanceof ApiError && (!error.status || error.status === 429 || error.status >= 500)
  );
}

function readResponse({ status, headers, data }, { acceptedStatus, responseType }) {
  const isJson = String(headers['content-type']).includes('json');
  const isSuccess = status < 300 || status === acceptedStatus;
  if (isSuccess && (isJson || responseType || status === 204)) {
    return data;
  }
  if (data?.error?.code) {
    throw new ApiError(status, data.error);
  }
  if (status === 413) {
    throw new ApiError(status, { code: 'request_too_large', message: 'a proxy refused the body' });
  }
  // A captive portal or a proxy answered in place of the API.
  throw new ApiError(undefined, {
    code: 'offline',
    message: `status ${status} is not from the API`,
  });
}

/**
 * Returns `sendRequest(options)`, which takes axios options and resolves to the response body.
 * `acceptedStatus` names one error status whose body is a result.
 */
export function createHttpClient({ apiUrl, httpAdapter, pinning }) {
  const client = axios.create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: DEFAULT_TIMEOUT_MS,
    validateStatus: null,
  });
  let pinningPromise;
  let mismatchCount = 0;
  pinning?.addMismatchListener(() => (mismatchCount += 1));

  const createInsecureError = (message) =>
    new ApiError(undefined, { code: 'insecure_connection', message });

  async function ensurePinning() {
    try {
      await (pinningPromise ??= pinning?.initialize());
    } catch (error) {
      pinningPromise = undefined;
      throw createInsecureError(`pinning failed to start: ${error.message}`);
    }
  }

  async function explainNetworkError(error, initialMismatchCount) {
    if (pinning && mismatchCount === initialMismatchCount) {
      await new Promise((resolve) => setTimeout(resolve, PIN_EVENT_GRACE_MS));
    }
    return mismatchCount > initialMismatchCount
      ? createInsecureError('the server certificate matches no pin')
      : new ApiError(undefined, { code: 'offline', message: error.message });
  }

  return async function sendRequest(options) {
    await ensurePinning();
    const initialMismatchCount = mismatchCount;
    const response = await client.request(options).catch(async (error) => {
      throw await explainNetworkError(error, initialMismatchCount);
    });
    return readResponse(response, options);
  };
}
