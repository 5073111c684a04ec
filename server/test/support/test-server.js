import { after, before } from 'node:test';
import { createTeamOwner, sendRequest } from '../../dev/api-client.js';
import { startTemporaryServer } from '../../dev/dev-server.js';

/** A clock that follows real time until a test moves it. */
function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => Date.now() + offsetMs,
    advance: (durationMs) => (offsetMs += durationMs),
    reset: () => (offsetMs = 0),
  };
}

/**
 * Runs one server on its own database for the tests of a file. Its `url`, `context` and `controls`
 * are set once the tests start. Each test creates its own team.
 */
export function setUpTestServer({ overrides, ...options } = {}) {
  const clock = createTestClock();
  const server = {
    clock,
    createOwner: (account) => createTeamOwner(server.url, account),
    request: (method, path, body) => sendRequest(server.url, method, path, { body }),
  };
  before(async () => {
    const serverOptions = {
      validateResponses: true,
      overrides: { clock, ...overrides },
      ...options,
    };
    Object.assign(server, await startTemporaryServer(serverOptions));
  });
  after(() => server.stop());
  return server;
}
