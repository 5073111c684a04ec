import { createRotatedVideo } from '../../server/dev/media-fixtures.js';
import { simulateLogFile } from '../../server/dev/simulator/index.js';
import { test } from '../browser/fixtures.mjs';
import { runRaceWeekend, WEEKEND_TIMEOUT_MS } from '../browser/raceWeekend.mjs';

test('a race weekend runs from sign-up to a published post', async ({ openApp }) => {
  test.setTimeout(WEEKEND_TIMEOUT_MS);
  await runRaceWeekend(openApp, {
    telemetry: {
      loggerFile: simulateLogFile({ lapCount: 5 }),
      lapTimeTexts: ['Out lap', 'In lap'],
      bestLapText: /^1:2\d\.\d{3}$/,
    },
    rotatedVideo: await createRotatedVideo({ width: 360, height: 640 }),
  });
});
