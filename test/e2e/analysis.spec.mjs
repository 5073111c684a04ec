import { createSessionWithLaps } from '../../server/test/analysis/api-support.js';
import { expect, getVisibleText, setOffline, test } from '../browser/fixtures.mjs';

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

test('dragging across a chart moves the cursor', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  const { sessionId } = await createSessionWithLaps(owner);
  const page = await openApp(owner, `/sessions/${sessionId}/analysis`);
  const chart = page.getByTestId('chart-speed');
  await chart.hover();
  const { x, y, width } = await chart.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + width + 10, y + 48, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('slider', { name: 'Chart cursor' })).toHaveText(/^326\d m$/);
});

test('a corner renamed offline reaches the server', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  const { sessionId, layoutId } = await createSessionWithLaps(owner);
  const page = await openApp(owner, `/sessions/${sessionId}/analysis?tab=corners`);
  await pressButton(page, 'Edit corners');
  await setOffline(page, true);

  await page.getByRole('button', { name: /^Turn 7\s*Right/ }).click();
  await pressButton(page, 'Rename');
  await page.getByRole('textbox', { name: 'Corner name' }).fill('Quarry');
  await pressButton(page, 'Save name');
  await expect(getVisibleText(page, 'Turn 7 · Quarry')).toBeVisible();
  await setOffline(page, false);

  await expect
    .poll(async () => (await owner.getRecord('trackLayout', layoutId)).corners[6].name)
    .toBe('Quarry');
});

test('the start line moves by the chosen distance', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  const { layoutId } = await createSessionWithLaps(owner);
  const page = await openApp(owner, `/layouts/${layoutId}`);

  await pressButton(page, 'Move the start line');
  await pressButton(page, 'Increase position');
  await pressButton(page, 'Move the line here');

  await expect.poll(async () => (await owner.getRecord('trackLayout', layoutId)).startM).toBe(2);
});
