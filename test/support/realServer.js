import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import axios from 'axios';

const SERVE_SCRIPT = path.resolve('server/test/support/serve-temporary.js');

/** Runs the real server on its own database for the tests of a file. `url` is set once they start. */
export function setUpRealServer() {
  const server = { httpAdapter: axios.getAdapter('http') };
  let child;

  beforeAll(async () => {
    child = spawn(process.execPath, [SERVE_SCRIPT], { stdio: ['pipe', 'pipe', 'inherit'] });
    const [output] = await Promise.race([once(child.stdout, 'data'), once(child, 'exit')]);
    server.url = new URL(String(output).trim()).origin;
    child.stdout.pipe(process.stderr);
  });

  afterAll(async () => {
    child.stdin.end();
    await once(child, 'exit');
  });

  return server;
}
