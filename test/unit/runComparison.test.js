import { selectBalanceChanges, selectRunComparison } from '../../src/store/selectors/runComparison';
import { createScheduleFixture, startSyncedDevice } from '../support/scheduleFixture';

function seedRunOfOtherEvent(fixture) {
  const event = fixture.seed('event', { ...fixture.event, id: undefined });
  return fixture.seedSession({ eventId: event.id, gridTime: '2027-06-15T10:00:00.000Z' });
}

function seedLap(fixture, session, timeMs) {
  const file = fixture.seed('telemetryFile', { sessionId: session.id, status: 'ready' });
  fixture.seed('lap', {
    sessionId: session.id,
    telemetryFileId: file.id,
    number: 2,
    type: 'flying',
    timeMs,
  });
}

test('the lap delta is against the run whose sheet the changes count from', async () => {
  const fixture = createScheduleFixture();
  const sheetlessRun = fixture.seedSession({ gridTime: '2027-05-15T10:00:00.000Z' });
  [fixture.practice, fixture.qualifying].forEach((session) => fixture.seedSheet(session, {}));
  seedLap(fixture, fixture.practice, 93_104);
  seedLap(fixture, sheetlessRun, 95_000);
  seedLap(fixture, fixture.qualifying, 92_418);
  const device = await startSyncedDevice(fixture);

  expect(selectRunComparison(device.getState(), fixture.qualifying.id).lapDeltaMs).toBe(-686);
});

test('laps from another event without a shared layout give no delta', async () => {
  const fixture = createScheduleFixture();
  const nextRun = seedRunOfOtherEvent(fixture);
  seedLap(fixture, fixture.qualifying, 92_418);
  seedLap(fixture, nextRun, 61_000);
  const device = await startSyncedDevice(fixture);

  expect(selectRunComparison(device.getState(), nextRun.id)).toMatchObject({
    lapDeltaMs: null,
    isOtherTrack: true,
  });
});

test('ratings from another event without a shared layout give no balance changes', async () => {
  const fixture = createScheduleFixture();
  const nextRun = seedRunOfOtherEvent(fixture);
  fixture.seed('cornerRating', { sessionId: fixture.qualifying.id, corner: 3, midBalance: -2 });
  fixture.seed('cornerRating', { sessionId: nextRun.id, corner: 3, midBalance: 1 });
  const device = await startSyncedDevice(fixture);

  expect(selectBalanceChanges(device.getState(), nextRun.id)).toEqual([]);
});
