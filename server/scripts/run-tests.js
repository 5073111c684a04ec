// Runs every *.SUFFIX.js file with node:test. Node 20 does not expand glob arguments itself.
import { spawnSync } from 'node:child_process';
import { globSync } from 'tinyglobby';

// A test that waits for an event which never comes fails instead of blocking the run.
const TIMEOUT_MS = 15 * 60 * 1000;

const [suffix, ...nodeOptions] = process.argv.slice(2);
const testFiles = globSync(`test/**/*.${suffix}.js`);
const { status } = spawnSync(
  process.execPath,
  ['--test', '--test-force-exit', `--test-timeout=${TIMEOUT_MS}`, ...nodeOptions, ...testFiles],
  {
    stdio: 'inherit',
  },
);
process.exitCode = status ?? 1;
