// Runs every *.SUFFIX.js file with node:test. Node 20 does not expand glob arguments itself.
import { spawnSync } from 'node:child_process';
import { globSync } from 'tinyglobby';

const [suffix, ...nodeOptions] = process.argv.slice(2);
const testFiles = globSync(`test/**/*.${suffix}.js`);
const { status } = spawnSync(
  process.execPath,
  ['--test', '--test-force-exit', ...nodeOptions, ...testFiles],
  {
    stdio: 'inherit',
  },
);
process.exitCode = status ?? 1;
