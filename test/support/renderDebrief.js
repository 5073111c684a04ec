import { renderApp } from './renderApp';
import { createScheduleFixture, FIXED_CLOCK } from './scheduleFixture';

/** Opens the debrief of `session` as its driver. `sharePdf` is a mock. */
export async function renderDebrief({
  fixture = createScheduleFixture(),
  session = fixture.practice,
  query = '',
} = {}) {
  const sharePdf = jest.fn();
  const app = await renderApp({
    fixture,
    credentials: fixture.driver,
    path: `sessions/${session.id}/debrief?${query}`,
    adapters: { clock: FIXED_CLOCK, sharing: { sharePdf } },
  });
  return { ...app, sharePdf };
}

/** Qualifying runs a softer front anti-roll bar and less fuel than practice. */
export function createChangedFixture() {
  const fixture = createScheduleFixture();
  const createSections = (front, fuelStart) => ({
    suspension: { antiRollBarPosition: { front } },
    build: { fuelStart },
  });
  fixture.seedSheet(fixture.practice, createSections(5, 50));
  fixture.seedSheet(fixture.qualifying, createSections(3, 22));
  return fixture;
}
