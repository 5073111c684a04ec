import { selectBalanceChanges, selectRunComparison } from '../../src/store/selectors/runComparison';
import { createScheduleWorld, startSyncedDevice } from '../support/scheduleWorld';

function seedRunOfOtherEvent(world) {
  const event = world.seed('event', { ...world.event, id: undefined });
  return world.seedSession({ eventId: event.id, gridTime: '2027-06-15T10:00:00.000Z' });
}

function seedLap(world, session, timeMs) {
  const file = world.seed('telemetryFile', { sessionId: session.id, status: 'ready' });
  world.seed('lap', {
    sessionId: session.id,
    telemetryFileId: file.id,
    number: 2,
    type: 'flying',
    timeMs,
  });
}

test('the lap delta is against the run whose sheet the changes count from', async () => {
  const world = createScheduleWorld();
  const sheetlessRun = world.seedSession({ gridTime: '2027-05-15T10:00:00.000Z' });
  [world.practice, world.qualifying].forEach((session) => world.seedSheet(session, {}));
  seedLap(world, world.practice, 93_104);
  seedLap(world, sheetlessRun, 95_000);
  seedLap(world, world.qualifying, 92_418);
  const device = await startSyncedDevice(world);

  expect(selectRunComparison(device.getState(), world.qualifying.id).lapDeltaMs).toBe(-686);
});

test('laps from another event without a shared layout give no delta', async () => {
  const world = createScheduleWorld();
  const nextRun = seedRunOfOtherEvent(world);
  seedLap(world, world.qualifying, 92_418);
  seedLap(world, nextRun, 61_000);
  const device = await startSyncedDevice(world);

  expect(selectRunComparison(device.getState(), nextRun.id)).toMatchObject({
    lapDeltaMs: null,
    isOtherTrack: true,
  });
});

test('ratings from another event without a shared layout give no balance changes', async () => {
  const world = createScheduleWorld();
  const nextRun = seedRunOfOtherEvent(world);
  world.seed('cornerRating', { sessionId: world.qualifying.id, corner: 3, midBalance: -2 });
  world.seed('cornerRating', { sessionId: nextRun.id, corner: 3, midBalance: 1 });
  const device = await startSyncedDevice(world);

  expect(selectBalanceChanges(device.getState(), nextRun.id)).toEqual([]);
});
