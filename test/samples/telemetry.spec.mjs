import path from 'node:path';
import { createWeekend } from '../../server/test/support/records.js';
import { expect, getVisibleText, setOffline, test } from '../browser/fixtures.mjs';
import { addLoggerFiles } from '../browser/loggerFiles.mjs';

const BEST_LAPS_BY_FILE = {
  'vbo/vbox_hd2_road_america.vbo': /^1:54\.6[12]\d$/,
  'xrz/mxm_fuji_0101.xrz': /^1:57\.476$/,
};

for (const [name, bestLap] of Object.entries(BEST_LAPS_BY_FILE)) {
  test(`${name} gives the same best lap on the phone and on the server`, async ({
    createOwner,
    openApp,
  }) => {
    const owner = await createOwner();
    const { session } = await createWeekend(owner);
    const page = await openApp(owner, `/sessions/${session.id}/data`);
    await expect(getVisibleText(page, 'Add this run’s data')).toBeVisible();
    await setOffline(page, true);

    await addLoggerFiles(page, path.join(process.env.SAMPLES_DIRECTORY, 'telemetry/samples', name));
    await expect(getVisibleText(page, bestLap)).toBeVisible();

    await setOffline(page, false);
    await expect(getVisibleText(page, 'Ready', { exact: true })).toBeVisible();
    await expect(getVisibleText(page, bestLap)).toBeVisible();
  });
}
