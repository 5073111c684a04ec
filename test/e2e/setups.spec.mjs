import {
  applyChanges,
  diffSections,
  listLeafPaths,
  SETUP_FIELDS,
} from '../../server/domain/setup/index.js';
import { createPressureChange } from '../../server/test/support/records.js';
import {
  expect,
  getButton,
  getInput,
  getVisibleText,
  setOffline,
  test,
} from '../browser/fixtures.mjs';
import {
  createWeekendWithBaseline,
  createWeekendWithCopy,
  downloadSheetPdf,
} from '../browser/setupSheets.mjs';

const listChanges = async (user) =>
  (await user.listRecords('setupChange'))
    .map(({ path, oldValue, newValue }) => `${path.slice(-2)} ${oldValue} → ${newValue}`)
    .sort();

async function savePressures(page, pressuresByWheel) {
  for (const [wheel, text] of Object.entries(pressuresByWheel)) {
    await getInput(page, `Cold pressure ${wheel}`).fill(text);
  }
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, /^Saved \d/)).toBeVisible();
}

async function openOffline(openApp, user, sheetId) {
  const page = await openApp(user, `/sheets/${sheetId}`);
  await expect(getInput(page, 'Cold pressure FL')).toBeVisible();
  await setOffline(page, true);
  return page;
}

test('two devices merge the same sheet field by field', async ({ createOwner, openApp }) => {
  const owner = await createOwner({ displayName: 'Tom Okafor' });
  const { sheet } = await createWeekendWithCopy(owner);
  const engineerPage = await openOffline(openApp, await owner.addMember('member'), sheet.id);
  const ownerPage = await openApp(owner, `/sheets/${sheet.id}`);
  await savePressures(engineerPage, { FL: '1.7', FR: '1.7', RL: '1.5' });
  await savePressures(ownerPage, { FL: '1.65', FR: '1.65' });
  await expect.poll(() => listChanges(owner)).toHaveLength(2);

  await setOffline(engineerPage, false);
  await engineerPage.getByText('You and a teammate changed 2 fields differently').click();
  await engineerPage.getByRole('radio', { name: /FL, yours: 1.70 bar/ }).click();
  await engineerPage.getByRole('radio', { name: /FR, theirs: 1.65 bar · Tom Okafor/ }).click();
  await getButton(engineerPage, 'Merge').click();

  for (const page of [engineerPage, ownerPage]) {
    await expect(getInput(page, 'Cold pressure FL')).toHaveValue('1.70');
    await expect(getInput(page, 'Cold pressure FR')).toHaveValue('1.65');
    await expect(getInput(page, 'Cold pressure RL')).toHaveValue('1.50');
  }
  expect(await listChanges(owner)).toEqual([
    'fl 1.6 → 1.65',
    'fl 1.65 → 1.7',
    'fr 1.6 → 1.65',
    'rl 1.55 → 1.5',
  ]);
});

test('a merge without a conflict completes by itself and says so', async ({
  createOwner,
  openApp,
}) => {
  const owner = await createOwner();
  const { sheet } = await createWeekendWithCopy(owner);
  const page = await openOffline(openApp, await owner.addMember('member'), sheet.id);
  await savePressures(page, { FL: '1.7' });
  await owner.updateRecord('setupSheet', sheet.id, {
    changes: [createPressureChange(1.6, 1.65, 'fr')],
  });

  await setOffline(page, false);
  await page.getByText('Merged with a teammate’s changes').click();

  await expect(page.getByLabel(/^Cold pressure FR: from 1.60 to 1.65 bar/)).toBeVisible();
  await expect.poll(() => listChanges(owner)).toEqual(['fl 1.6 → 1.7', 'fr 1.6 → 1.65']);
});

test('four taps from launch change a pressure for the next session', async ({
  createOwner,
  openApp,
}) => {
  const owner = await createOwner();
  const { event, session } = await createWeekendWithBaseline(owner);
  const gridTime = new Date(Date.now() + 3_600_000).toISOString();
  const [startDate, endDate] = [-1, 1].map((dayOffset) =>
    new Date(Date.now() + dayOffset * 86_400_000).toISOString().slice(0, 10),
  );
  await owner.updateRecord('event', event.id, { startDate, endDate });
  await owner.updateRecord('session', session.id, { gridTime });
  const page = await openApp(owner);

  await page.getByRole('button', { name: /No setup yet/ }).click();
  await getButton(page, 'Start sheet').click();
  await getButton(page, 'Increase Cold pressure FL').click();
  await getButton(page, 'Save').click();

  await expect.poll(() => listChanges(owner)).toEqual(['fl 1.6 → 1.61']);
});

test('the keyboard’s Next key moves around the car', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  const { sheet } = await createWeekendWithCopy(owner);
  const page = await openApp(owner, `/sheets/${sheet.id}`);

  await getInput(page, 'Cold pressure FR').press('Enter');

  await expect(getInput(page, 'Cold pressure RL')).toBeFocused();
});

test('the tread inputs are 44 points wide on the smallest phone', async ({
  createOwner,
  openApp,
}) => {
  const owner = await createOwner();
  const { sheet } = await createWeekendWithCopy(owner);
  const page = await openApp(owner, `/sheets/${sheet.id}`, {
    viewport: { width: 320, height: 568 },
  });

  const { width } = await getInput(page, 'Middle tread FL').boundingBox();

  expect(width).toBeGreaterThanOrEqual(44);
});

test('a sheet with every field filled prints on one page', async ({ createOwner, openApp }) => {
  const fillSections = (getNumber, text) =>
    applyChanges(
      {},
      SETUP_FIELDS.filter(({ type }) => ['number', 'text', 'notes'].includes(type)).flatMap(
        (field) =>
          listLeafPaths(field).map((path) => ({
            path,
            newValue:
              field.type === 'number'
                ? getNumber(field)
                : text.repeat(field.type === 'notes' ? 40 : 3),
          })),
      ),
    );
  const owner = await createOwner();
  const { sheet } = await createWeekendWithCopy(
    owner,
    fillSections((field) => field.min, 'Old words '),
  );
  const changes = diffSections(
    sheet.sections,
    fillSections((field) => field.max, 'New wording '),
    {
      includesReadings: true,
    },
  ).map((change) => ({ ...change, id: crypto.randomUUID() }));
  await owner.updateRecord('setupSheet', sheet.id, { changes });

  const pdf = await downloadSheetPdf(await openApp(owner, `/sheets/${sheet.id}`));

  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
});
