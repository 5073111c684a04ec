import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from '../browser/fixtures.mjs';
import { runRaceWeekend, WEEKEND_TIMEOUT_MS } from '../browser/raceWeekend.mjs';

const getSamplePath = (name) => path.join(process.env.SAMPLES_DIRECTORY, name);

test('a race weekend runs on a real VBOX file and a real phone video', async ({ openApp }) => {
  test.setTimeout(WEEKEND_TIMEOUT_MS);
  await runRaceWeekend(openApp, {
    telemetry: {
      loggerFile: getSamplePath('telemetry/samples/vbo/vbox_hd2_road_america.vbo'),
      lapTimeTexts: ['2:03.2', '1:57.4', /1:55\.[67]/, '1:54.6', '2:06.0'],
      bestLapText: /1:54\.6(1[5-9]|2[0-4])/,
    },
    rotatedVideo: readFileSync(getSamplePath('media/samples/iphone_hlg_portrait_edit_list.mp4')),
  });
});
