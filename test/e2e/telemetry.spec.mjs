import { simulateLogFile } from '../../server/dev/simulator/index.js';
import { createWeekend } from '../../server/test/support/records.js';
import { expect, getVisibleText, setOffline, test } from '../browser/fixtures.mjs';
import { addLoggerFiles } from '../browser/loggerFiles.mjs';

test('laps read and divided without coverage reach the team', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  const driver = await owner.addMember('member', { displayName: 'Ines Varga', jobTitle: 'driver' });
  const { session } = await createWeekend(owner);
  const page = await openApp(owner, `/sessions/${session.id}/data`);
  await expect(getVisibleText(page, 'Add this run’s data')).toBeVisible();
  await setOffline(page, true);

  await addLoggerFiles(page, simulateLogFile({ lapCount: 4 }));
  await page.getByRole('button', { name: 'Divide laps' }).click();
  await page.getByRole('checkbox', { name: /^Lap 4/ }).click();
  await page.getByRole('button', { name: 'Move 3 laps' }).click();
  await getVisibleText(page, 'New run').click();
  await getVisibleText(page, 'Ines Varga').click();
  await expect(getVisibleText(page, 'Practice, run 2 · Ines Varga')).toHaveCount(3);
  await setOffline(page, false);

  async function listDriverLapNumbers() {
    const [runs, laps] = await Promise.all(['session', 'lap'].map(driver.listRecords));
    const run = runs.find(({ driverMemberId }) => driverMemberId === driver.member.id);
    return laps
      .filter((lap) => lap.sessionId === run?.id)
      .map((lap) => lap.number)
      .sort();
  }
  await expect.poll(listDriverLapNumbers).toEqual([4, 5, 6]);
});
