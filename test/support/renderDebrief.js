import { renderApp } from './renderApp';
import { createScheduleWorld, FIXED_CLOCK } from './scheduleWorld';

/** Opens the debrief of `session` as its driver. `sharePdf` is a mock. */
export async function renderDebrief({
  world = createScheduleWorld(),
  session = world.practice,
  query = '',
} = {}) {
  const sharePdf = jest.fn();
  const app = await renderApp({
    world,
    credentials: world.driver,
    path: `sessions/${session.id}/debrief?${query}`,
    adapters: { clock: FIXED_CLOCK, sharing: { sharePdf } },
  });
  return { ...app, sharePdf };
}

/** Qualifying runs a softer front anti-roll bar and less fuel than practice. */
export function createChangedWorld() {
  const world = createScheduleWorld();
  const createSections = (front, fuelStart) => ({
    suspension: { antiRollBarPosition: { front } },
    build: { fuelStart },
  });
  world.seedSheet(world.practice, createSections(5, 50));
  world.seedSheet(world.qualifying, createSections(3, 22));
  return world;
}
