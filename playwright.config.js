const { execFileSync } = require('node:child_process');
const { defineConfig } = require('@playwright/test');

// The headless shell is the same engine without the browser's own UI, and starts much faster.
const BROWSER_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

function findChromium() {
  const command = BROWSER_COMMANDS.map((name) => `command -v ${name}`).join(' || ');
  return process.env.CHROMIUM_PATH ?? execFileSync('sh', ['-c', command]).toString().trim();
}

module.exports = defineConfig({
  globalSetup: './test/browser/globalSetup.mjs',
  testMatch: '*.spec.mjs',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: 2,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Berlin',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--disable-quic',
      ],
    },
  },
  projects: [
    ...['e2e', 'acceptance', 'samples', 'bench'].map((name) => ({ name, testDir: `test/${name}` })),
    { name: 'screenshots', testDir: 'test/screenshots', use: { deviceScaleFactor: 2 } },
  ],
});
