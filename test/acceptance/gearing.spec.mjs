import { uploadTelemetry } from '../../server/dev/upload-telemetry.js';
import { expect, getButton, getInput, test } from '../browser/fixtures.mjs';
import { createWeekendWithCopy } from '../browser/setupSheets.mjs';

const SPEED_KPH = 180;
const RADIUS_M = 300;
const METERS_PER_DEGREE = 111_195;
const RED = '#b91c1c';

/** A CSV log of two minutes around a circle near the equator, at a constant speed. */
function createCircleLogFile() {
  const rows = Array.from({ length: 1200 }, (_, index) => {
    const timeSec = index / 10;
    const angle = (timeSec * SPEED_KPH) / 3.6 / RADIUS_M;
    const [latitude, longitude] = [Math.sin(angle), Math.cos(angle)].map(
      (ratio) => 1 + (ratio * RADIUS_M) / METERS_PER_DEGREE,
    );
    return [timeSec.toFixed(1), latitude.toFixed(7), longitude.toFixed(7), SPEED_KPH].join(',');
  });
  const text = ['Time (s),Latitude,Longitude,Speed (km/h)', ...rows].join('\n');
  return { fileName: 'circle.csv', bytes: new TextEncoder().encode(text) };
}

test('Gearing over-rev', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  const { session } = await createWeekendWithCopy(owner);
  await uploadTelemetry(owner, session.id, createCircleLogFile());
  const page = await openApp(owner, `/sessions/${session.id}/gearing`);

  await page.getByText('Engine and tires').click();
  await getInput(page, 'Tire circumference').fill('1.9');
  await getInput(page, 'Rev limit').fill('6,000');
  await getButton(page, 'Done').click();
  await getButton(page, 'Edit A').click();
  await getInput(page, 'Final drive').fill('4.0');
  await getButton(page, 'Done').click();

  await expect(page.getByLabel('Peak rpm: 6,316', { exact: true })).toBeVisible();
  const map = page.getByRole('img', { name: 'RPM map with 1 over-rev zone' });
  await expect(map.locator(`path[stroke="${RED}"]`)).toBeVisible();
});
