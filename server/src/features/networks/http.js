import { createReadStream } from 'node:fs';
import { Agent, request } from 'undici';
import { createOutageError, NetworkError } from './network-error.js';

const CONNECT_ERROR_CODES = ['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN', 'UND_ERR_CONNECT_TIMEOUT'];
const READ_BUFFER_BYTES = 512 * 1024;
const dispatcher = new Agent();

/** Returns the bytes `[start, end)` of a file as a stream. */
export function readFileRange({ path, start, end }) {
  return createReadStream(path, { start, end: end - 1, highWaterMark: READ_BUFFER_BYTES });
}

function encodeBody({ json, form, multipart, fileRange }) {
  if (json) {
    const headers = { 'content-type': 'application/json; charset=UTF-8' };
    return { headers, body: JSON.stringify(json) };
  }
  if (form) {
    const headers = { 'content-type': 'application/x-www-form-urlencoded' };
    return { headers, body: encodeParameters(form) };
  }
  if (fileRange) {
    const headers = { 'content-length': String(fileRange.end - fileRange.start) };
    return { headers, body: readFileRange(fileRange) };
  }
  return { body: multipart };
}

/** Omits undefined values. */
export function encodeParameters(parameters) {
  const entries = Object.entries(parameters).filter(([, value]) => value !== undefined);
  return new URLSearchParams(entries).toString();
}

/** A proxy or an outage page can answer with a body that is not JSON. */
function parseJson(text) {
  try {
    return JSON.parse(text) ?? {};
  } catch {
    return {};
  }
}

/**
 * Sends one request, without retries or redirects, and returns `{ status, headers, text, body }`
 * for any status. The timeout applies to inactivity, so it does not limit the size of an upload.
 * Errors name only the host, because paths and queries hold secrets.
 */
export async function sendRequest({ config }, method, url, { query, headers, ...content } = {}) {
  const encoded = encodeBody(content);
  try {
    const response = await request(query ? `${url}?${encodeParameters(query)}` : url, {
      dispatcher,
      method,
      headers: { ...encoded.headers, ...headers },
      body: encoded.body,
      headersTimeout: config.networkTimeoutMs,
      bodyTimeout: config.networkTimeoutMs,
    });
    const text = await response.body.text();
    return { status: response.statusCode, headers: response.headers, text, body: parseJson(text) };
  } catch (error) {
    const message = `${method} to ${new URL(url).host} failed with ${error.code ?? error.name}`;
    throw CONNECT_ERROR_CODES.includes(error.code)
      ? new NetworkError('retry', 'unreachable', message)
      : createOutageError(message);
  }
}

/** Returns `value`, which a successful response must contain as `fieldName`. */
export function requireField(value, fieldName) {
  if (value === undefined || value === null || value === '') {
    throw createOutageError(`the response has no ${fieldName}`);
  }
  return value;
}

/** Returns an upload URL that a network sent, provided that its host matches `hostnamePattern`. */
export function requireUploadUrl({ networkSettings }, url, hostnamePattern) {
  const [hostname] = requireField(url, 'upload URL').match(hostnamePattern) ?? [];
  if (!hostname || !url.startsWith(`${networkSettings.getOrigin(hostname)}/`)) {
    const message = `the upload URL's host does not match ${hostnamePattern}`;
    throw new NetworkError('final', 'upload_failed', message);
  }
  return url;
}
