// Exports the iOS and Android bundles, and fails if either holds dev, test or server code.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE = /^\/(dev|test|server(?!\/domain\/))\//;

execFileSync(
  'npx',
  [
    ...['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    // React Native ships no Hermes compiler for Linux on Arm.
    ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
  ],
  {
    stdio: 'inherit',
    env: {
      OUTLAP_API_URL: 'https://api.outlap.example',
      OUTLAP_API_PINS: `${'A'.repeat(43)}=,${'B'.repeat(43)}=`,
      ...process.env,
    },
  },
);

for (const platform of PLATFORMS) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(path.join(directory, mapName), 'utf8'));
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0 || !sources.includes('/src/App.js')) {
    throw new Error(`the ${platform} bundle lacks src/App.js or holds: ${forbiddenSources}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or the server`);
}
