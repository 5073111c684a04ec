import { selectDebriefCorners } from '../../src/store/selectors/debriefs';
import { selectRunComparison } from '../../src/store/selectors/runComparison';
import {
  addNote,
  saveActionItem,
  saveCornerAnswers,
  saveDebriefAnswers,
} from '../../src/store/thunks/debriefs';
import { createScheduleWorld } from '../support/scheduleWorld';
import { startDevice } from '../support/testDevice';

async function startSyncedDevice({ api, team }) {
  const credentials = api.addMember(team, { role: 'member' });
  const device = await startDevice({ credentials, httpAdapter: api.httpAdapter });
  await device.sync();
  return device;
}

const getTurn3 = (device, sessionId) => selectDebriefCorners(device.getState(), sessionId)[2];

/** Runs `edit(device, sessionId, index)` on two phones before either syncs. Returns the first. */
async function editOnTwoPhones(edit) {
  const world = createScheduleWorld();
  const sessionId = world.practice.id;
  const devices = [await startSyncedDevice(world), await startSyncedDevice(world)];
  await Promise.all(devices.map((device, index) => edit(device, sessionId, index)));
  for (const device of [...devices, devices[0]]) {
    await device.sync();
  }
  return { device: devices[0], sessionId };
}

test('two people who start the same debrief keep each other’s answers', async () => {
  const answers = [{ trackCondition: 'damp' }, { confidence: 4 }];

  const { device, sessionId } = await editOnTwoPhones((phone, id, index) =>
    phone.dispatch(saveDebriefAnswers(id, answers[index])),
  );

  expect(device.getRecord('debrief', sessionId)).toMatchObject({
    trackCondition: 'damp',
    confidence: 4,
  });
});

test('two people who rate the same corner keep each other’s phases and tags', async () => {
  const answers = [
    { entryBalance: 0, hasLockUp: true },
    { midBalance: -2, hasSnap: true },
  ];

  const { device, sessionId } = await editOnTwoPhones((phone, id, index) =>
    phone.dispatch(saveCornerAnswers(id, getTurn3(phone, id), answers[index])),
  );

  expect(getTurn3(device, sessionId).rating).toMatchObject({
    entryBalance: 0,
    midBalance: -2,
    hasLockUp: true,
    hasSnap: true,
  });
});

test('two notes on the same corner both stay', async () => {
  const texts = ['Front washes out', 'Misses the apex'];

  const { device, sessionId } = await editOnTwoPhones((phone, id, index) =>
    phone.dispatch(addNote(id, getTurn3(phone, id), { text: texts[index] })),
  );

  expect(
    getTurn3(device, sessionId)
      .notes.map(({ text }) => text)
      .sort(),
  ).toEqual(texts);
});

test('a second tap before the first is saved keeps both', async () => {
  const world = createScheduleWorld();
  const device = await startSyncedDevice(world);
  const corner = getTurn3(device, world.practice.id);

  await Promise.all(
    [{ entryBalance: 1 }, { exitBalance: 2 }].map((answers) =>
      device.dispatch(saveCornerAnswers(world.practice.id, corner, answers)),
    ),
  );

  expect(getTurn3(device, world.practice.id).rating).toMatchObject({
    entryBalance: 1,
    exitBalance: 2,
  });
});

test('a fourth driving goal for one run is refused', async () => {
  const world = createScheduleWorld();
  const goal = { sessionId: world.practice.id, kind: 'driving', text: 'Brake later' };
  [1, 2, 3].forEach(() => world.seed('actionItem', goal));
  const device = await startSyncedDevice(world);

  await expect(device.dispatch(saveActionItem({}, goal))).rejects.toMatchObject({
    code: 'too_many_driving_goals',
  });
});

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
  const otherEvent = world.seed('event', { ...world.event, id: undefined });
  const nextRun = world.seedSession({
    eventId: otherEvent.id,
    gridTime: '2027-06-15T10:00:00.000Z',
  });
  seedLap(world, world.qualifying, 92_418);
  seedLap(world, nextRun, 61_000);
  const device = await startSyncedDevice(world);

  expect(selectRunComparison(device.getState(), nextRun.id)).toMatchObject({
    lapDeltaMs: null,
    isOtherTrack: true,
  });
});
