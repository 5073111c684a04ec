import { simulateLogFile } from '../../server/dev/simulator/index.js';
import { createSessionWithLaps } from '../../server/test/analysis/api-support.js';
import { createWeekend } from '../../server/test/support/records.js';
import { expect, getButton, getVisibleText, setOffline, test } from '../browser/fixtures.mjs';
import { addLoggerFiles } from '../browser/loggerFiles.mjs';

test('dragging across a chart moves the cursor', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  const { sessionId } = await createSessionWithLaps(owner);
  const page = await openApp(owner, `/sessions/${sessionId}/analysis`);
  const chart = page.getByTestId('chart-speed');
  await chart.hover();
  const { x, y, width } = await chart.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + width - 2, y + 48, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('slider', { name: 'Chart cursor' })).toHaveText(/^32\d\d m$/);
});

test('a corner renamed offline reaches the server', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  const { sessionId, layoutId } = await createSessionWithLaps(owner);
  const page = await openApp(owner, `/sessions/${sessionId}/analysis?tab=corners`);
  await getButton(page, 'Edit corners').click();
  await setOffline(page, true);

  await page.getByRole('button', { name: /^Turn 7\s*Right/ }).click();
  await getButton(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Corner name' }).fill('Quarry');
  await getButton(page, 'Save name').click();
  await expect(getVisibleText(page, 'Turn 7 · Quarry')).toBeVisible();
  await setOffline(page, false);

  await expect
    .poll(async () => (await owner.getRecord('trackLayout', layoutId)).corners[6].name)
    .toBe('Quarry');
});

test('a track read offline can be edited once it is uploaded', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  const { session } = await createWeekend(owner);
  const page = await openApp(owner, `/sessions/${session.id}/analysis?tab=corners`);
  await getButton(page, 'Add logger file').waitFor();
  await setOffline(page, true);
  await addLoggerFiles(page, simulateLogFile({ lapCount: 2 }));
  await getButton(page, 'Edit corners').click();

  await setOffline(page, false);

  await expect(getButton(page, 'Move the start line')).toBeVisible();
});

test('the start line moves by the chosen distance', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  const { layoutId } = await createSessionWithLaps(owner);
  const page = await openApp(owner, `/layouts/${layoutId}`);

  await getButton(page, 'Move the start line').click();
  await getButton(page, 'Increase position').click();
  await getButton(page, 'Move the line here').click();

  await expect.poll(async () => (await owner.getRecord('trackLayout', layoutId)).startM).toBe(2);
});
