import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTeamOwner } from '../../dev/api-client.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

test('an API response forbids HTTP caching', async () => {
  const owner = await createTeamOwner(server.url);

  const { status, headers } = await owner.request('GET', '/passkeys');

  assert.equal(status, 200);
  assert.equal(headers.get('cache-control'), 'no-store');
});
