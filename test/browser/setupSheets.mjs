import { createWeekend } from '../../server/test/support/records.js';
import { getButton } from './fixtures.mjs';

const WHEEL_PRESSURES = { fl: 1.6, fr: 1.6, rl: 1.55, rr: 1.55 };

/** Creates a car with a baseline of 1.6 bar at the front, and a session of that car. */
export async function createWeekendWithBaseline(admin, sections = {}) {
  const weekend = await createWeekend(admin);
  const baseline = await admin.createRecord('setupSheet', {
    carId: weekend.car.id,
    name: 'Dry baseline',
    isBaseline: true,
    sections: { tires: { coldPressure: WHEEL_PRESSURES }, ...sections },
  });
  return { ...weekend, baseline };
}

/** Like createWeekendWithBaseline, with the session's sheet copied from the baseline. */
export async function createWeekendWithCopy(admin, sections) {
  const weekend = await createWeekendWithBaseline(admin, sections);
  const { session, car, baseline } = weekend;
  const payload = { sessionId: session.id, carId: car.id, baselineId: baseline.id };
  return { ...weekend, sheet: await admin.createRecord('setupSheet', payload, session.id) };
}

/** A tab's name ends with its number of changes. */
export function openTab(page, name) {
  return page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
}

export async function chooseMenuItem(page, name) {
  await getButton(page, 'More actions').click();
  await getButton(page, name).click();
}

/** Shares the open sheet, and prints the page that the browser downloads. */
export async function downloadSheetPdf(page, path) {
  await getButton(page, 'More actions').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Share as PDF').click(),
  ]);
  const chunks = await (await download.createReadStream()).toArray();
  const printPage = await page.context().browser().newPage();
  await printPage.setContent(Buffer.concat(chunks).toString());
  const pdf = await printPage.pdf({ path, format: 'A4' });
  await printPage.close();
  return pdf;
}
