import { createWeekend } from '../../server/test/support/records.js';
import { expect, getVisibleText, test } from '../browser/fixtures.mjs';
import { addLoggerFiles } from '../browser/loggerFiles.mjs';

test('Unknown telemetry file', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  const { session } = await createWeekend(owner);
  const page = await openApp(owner, `/sessions/${session.id}/data`);

  await addLoggerFiles(page, { fileName: 'notes.txt', bytes: Buffer.from('Tire pressures: 1.6') });

  await expect(getVisibleText(page, 'Failed', { exact: true })).toBeVisible();
  await expect(getVisibleText(page, 'Unsupported logger file', { exact: true })).toBeVisible();
  await expect
    .poll(() => owner.listRecords('telemetryFile'))
    .toMatchObject([{ status: 'failed', error: 'Unsupported logger file' }]);
});
