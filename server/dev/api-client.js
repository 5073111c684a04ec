// A scripted user of the HTTP API, for the demo seed, the tests and the benchmarks.
import { createHash, randomUUID } from 'node:crypto';
import { waitUntil } from './wait-until.js';

export const DEV_PASSWORD = 'flying-lap-2027';
const CHUNK_BYTES = 4 * 1024 * 1024;
const OPS_PER_REQUEST = 200;

/** Returns `{ status, headers, body }` for any status. */
export async function sendRequest(baseUrl, method, path, { body, accessToken, headers } = {}) {
  const isBinary = body instanceof Uint8Array;
  const response = await fetch(baseUrl + path, {
    method,
    headers: {
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      ...(body && { 'Content-Type': isBinary ? 'application/octet-stream' : 'application/json' }),
      ...headers,
    },
    body: isBinary ? body : JSON.stringify(body),
  });
  const isJson = response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
  };
}

function getSuccessBody({ status, body }, description) {
  if (status >= 300) {
    throw new Error(`${description} returned ${status}: ${JSON.stringify(body.error)}`);
  }
  return body;
}

export function createOp(op, entity, entityId, payload, baseVersion) {
  return { id: randomUUID(), entity, entityId, op, payload, baseVersion };
}

export function createApiClient(baseUrl, credentials) {
  const { accessToken } = credentials;

  /** Returns the response, whatever its status. */
  const request = (method, path, body, headers) =>
    sendRequest(baseUrl, method, path, { body, accessToken, headers });

  /** Returns the body, and throws for an error status. */
  const call = async (method, path, body) =>
    getSuccessBody(await request(method, path, body), `${method} ${path}`);

  /** Returns the op's result, applied or rejected. */
  const pushOp = async (...opArguments) =>
    (await call('POST', '/sync/ops', { ops: [createOp(...opArguments)] })).results[0];

  /** Returns the records of `ops`, and throws when one is rejected. */
  async function applyOps(ops) {
    const records = [];
    for (let start = 0; start < ops.length; start += OPS_PER_REQUEST) {
      const batch = ops.slice(start, start + OPS_PER_REQUEST);
      const { results } = await call('POST', '/sync/ops', { ops: batch });
      const rejectedResult = results.find((result) => result.error);
      if (rejectedResult) {
        throw new Error(
          `op ${rejectedResult.id} was rejected: ${JSON.stringify(rejectedResult.error)}`,
        );
      }
      records.push(...results.map((result) => result.record));
    }
    return records;
  }

  const applyOp = async (...opArguments) => (await applyOps([createOp(...opArguments)]))[0];

  /** Follows every page after `since`. */
  async function pullChanges(since) {
    const page = await call('GET', since ? `/sync?since=${since}` : '/sync');
    if (!page.hasMore) {
      return page;
    }
    const rest = await pullChanges(page.cursor);
    return { ...rest, reset: page.reset, changes: [...page.changes, ...rest.changes] };
  }

  async function listRecords(entity) {
    const { changes } = await pullChanges();
    return changes
      .filter((change) => change.entity === entity && !change.deleted)
      .map((change) => change.record);
  }

  const getRecord = async (entity, id) =>
    (await listRecords(entity)).find((record) => record.id === id);

  /** Polls with a cursor, as a phone does, and returns the record once `isExpected(record)`. */
  function waitForRecord(entity, id, isExpected, options) {
    let cursor, record;
    return waitUntil(async () => {
      const page = await pullChanges(cursor);
      const change = page.changes.find((entry) => entry.entity === entity && entry.id === id);
      cursor = page.cursor;
      record = change || page.reset ? change?.record : record;
      return record && isExpected(record) && record;
    }, options);
  }

  /** Sends the rest of `bytes` for an `upload` as the begin routes return it. */
  async function uploadBytes({ uploadUrl, receivedBytes }, bytes) {
    for (let offset = receivedBytes; offset < bytes.length; offset += CHUNK_BYTES) {
      const chunk = bytes.subarray(offset, offset + CHUNK_BYTES);
      const sha256 = createHash('sha256').update(chunk).digest('hex');
      await call('PUT', `${uploadUrl}?offset=${offset}&sha256=${sha256}`, chunk);
    }
  }

  /** Invites and signs up a teammate, and returns their client. */
  async function addMember(role, { jobTitle, ...account } = {}) {
    const { code } = await call('POST', '/invites', { role, jobTitle });
    return signUpUser(baseUrl, { displayName: `Test ${role}`, ...account, inviteCode: code });
  }

  return {
    ...credentials,
    baseUrl,
    request,
    call,
    pushOp,
    applyOps,
    createRecord: (entity, payload, id = randomUUID()) => applyOp('create', entity, id, payload),
    updateRecord: (entity, id, payload) => applyOp('update', entity, id, payload),
    deleteRecord: (entity, id) => applyOp('delete', entity, id),
    pullChanges,
    listRecords,
    getRecord,
    waitForRecord,
    uploadBytes,
    addMember,
  };
}

export async function signUpUser(baseUrl, account) {
  const body = { email: `${randomUUID()}@example.com`, password: DEV_PASSWORD, ...account };
  const response = await sendRequest(baseUrl, 'POST', '/auth/signup', { body });
  const credentials = getSuccessBody(response, 'POST /auth/signup');
  return createApiClient(baseUrl, { ...credentials, email: body.email, password: body.password });
}

/** Creates a team on `tier`, and returns its owner's client. */
export async function createTeamOwner(baseUrl, { tier = 'pro', ...account } = {}) {
  const defaults = { displayName: 'Test owner', teamName: 'Test Racing' };
  const owner = await signUpUser(baseUrl, { ...defaults, ...account });
  if (tier !== 'free') {
    await owner.call('POST', '/billing/purchase', { tier });
  }
  return owner;
}
