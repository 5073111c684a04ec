// Drives the fake networks over HTTP, for the demo seed, the tests and the benchmarks.
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { sendRequest } from '../api-client.js';

const RETURN_URL = 'outlap://oauth/complete';

async function callControl(baseUrl, method, controlPath, body) {
  return (await sendRequest(baseUrl, method, `/dev/networks/control${controlPath}`, { body })).body;
}

async function readRedirect(url, options) {
  const response = await fetch(url, { ...options, redirect: 'manual' });
  const text = await response.text();
  if (response.status !== 302) {
    throw new Error(`${new URL(url).pathname} returned ${response.status}: ${text}`);
  }
  return response.headers.get('location');
}

/**
 * Begins a link and submits the consent page as a browser would. The same `login` is the same
 * user again. Returns `{ linkId, callbackUrl, ticket, error }`.
 */
export async function authorizeFakeAccount(admin, network, consent = {}) {
  const { name = 'Apex 27 Racing', login = randomUUID(), traits = {} } = consent;
  const { declinedScopes = [], decision = 'allow' } = consent;
  const link = await admin.call('POST', '/social-links', { network, returnUrl: RETURN_URL });
  const scopes = new URL(link.authorizationUrl).searchParams.get('scope').split(/[ ,]/);
  const form = new URLSearchParams([
    ...Object.entries({ name, login, decision, traits: JSON.stringify(traits) }),
    ...scopes.filter((scope) => !declinedScopes.includes(scope)).map((scope) => ['scope', scope]),
  ]);
  const callbackUrl = await readRedirect(link.authorizationUrl, { method: 'POST', body: form });
  const { searchParams } = new URL(await readRedirect(callbackUrl));
  return { linkId: link.id, callbackUrl, ...Object.fromEntries(searchParams) };
}

/** Links a fake account through the real API, and returns its socialAccount record. */
export async function linkFakeAccount(admin, network, consent) {
  const { linkId, ticket } = await authorizeFakeAccount(admin, network, consent);
  const { choices } = await admin.call('POST', `/social-links/${linkId}/choices`, { ticket });
  const { remoteId } = choices.find((choice) => !choice.unavailableReason);
  return admin.call('POST', `/social-links/${linkId}/account`, { remoteId });
}

/** Returns what `account` has published, or what every account has without one. */
export function listFakePosts(baseUrl, account) {
  const query = account ? `?network=${account.network}&accountId=${account.remoteId}` : '';
  return callControl(baseUrl, 'GET', `/posts${query}`);
}

/** Returns the step name of each request that the account's fake has received. */
export function listFakeSteps(baseUrl, account) {
  return callControl(baseUrl, 'GET', `/accounts/${account.remoteId}/steps`);
}

/**
 * Makes `count` requests of `account` fail, after `skip` of them have passed. `step` limits it to
 * one kind of request; `publish` is the irreversible one.
 * - `type` `refuse`, `throttle`, `error`, `hang` or `reset`: the request has no effect.
 * - `type` `errorAfter`, `hangAfter` or `drop`: it takes effect, and the response is lost.
 * - `reply`: any `{ status, body }`, after the request has taken effect if `isHandled`.
 */
export function injectFault(baseUrl, account, fault) {
  return callControl(baseUrl, 'POST', `/accounts/${account.remoteId}/faults`, fault);
}

export function setFakeTraits(baseUrl, account, traits) {
  return callControl(baseUrl, 'PATCH', `/accounts/${account.remoteId}/traits`, traits);
}

/** Acts as the user who removes Outlap in the network's own settings. */
export function revokeFakeAccount(baseUrl, account) {
  return callControl(baseUrl, 'DELETE', `/accounts/${account.remoteId}/tokens`);
}

/** Lifts the daily and per-minute limits of every fake, for bulk runs. */
export function disableFakeQuotas(baseUrl) {
  return callControl(baseUrl, 'DELETE', '/quotas');
}

/** Returns the bytes of a small `video` or `image` that every network accepts. */
export async function createFakeMedia(kind, { width = 640, height = 360, durationSec = 3 } = {}) {
  if (kind === 'image') {
    return sharp({ create: { width, height, channels: 3, background: 'navy' } })
      .jpeg()
      .toBuffer();
  }
  const filePath = path.join(tmpdir(), `outlap-${randomUUID()}.mp4`);
  const input = `-f lavfi -i color=navy:s=${width}x${height}:r=24:d=${durationSec}`;
  const output = '-preset ultrafast -pix_fmt yuv420p -movflags +faststart -use_editlist 0';
  try {
    await promisify(execFile)('ffmpeg', [...`-v error ${input} ${output}`.split(' '), filePath]);
    return await readFile(filePath);
  } finally {
    await rm(filePath, { force: true });
  }
}
