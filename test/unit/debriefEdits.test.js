import { selectDueItems } from '../../src/store/selectors/actionItems';
import { selectDebriefCorners } from '../../src/store/selectors/debriefs';
import { addNote, saveCornerAnswers, saveDebriefAnswers } from '../../src/store/thunks/debriefs';
import { createRecord } from '../../src/store/thunks/edits';
import { createScheduleFixture, FIXED_CLOCK, startSyncedDevice } from '../support/scheduleFixture';

const getTurn3 = (device, sessionId) => selectDebriefCorners(device.getState(), sessionId)[2];

/** Runs `edit(device, sessionId, index)` on two devices before either syncs. Returns the first. */
async function editOnTwoDevices(edit) {
  const fixture = createScheduleFixture();
  const sessionId = fixture.practice.id;
  const devices = [await startSyncedDevice(fixture), await startSyncedDevice(fixture)];
  await Promise.all(devices.map((device, index) => edit(device, sessionId, index)));
  for (const device of [...devices, devices[0]]) {
    await device.sync();
  }
  return { fixture, device: devices[0], sessionId };
}

test('two people who start the same debrief keep each other’s answers', async () => {
  const answers = [{ trackCondition: 'damp' }, { confidence: 4 }];

  const { device, sessionId } = await editOnTwoDevices((editor, id, index) =>
    editor.dispatch(saveDebriefAnswers(id, answers[index])),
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

  const { device, sessionId } = await editOnTwoDevices((editor, id, index) =>
    editor.dispatch(saveCornerAnswers(id, getTurn3(editor, id), answers[index])),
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

  const { device, sessionId } = await editOnTwoDevices((editor, id, index) =>
    editor.dispatch(addNote(id, getTurn3(editor, id), { text: texts[index] })),
  );

  expect(
    getTurn3(device, sessionId)
      .notes.map(({ text }) => text)
      .sort(),
  ).toEqual(texts);
});

test('a second tap before the first is saved keeps both', async () => {
  const fixture = createScheduleFixture();
  const device = await startSyncedDevice(fixture);
  const corner = getTurn3(device, fixture.practice.id);

  await Promise.all(
    [{ entryBalance: 1 }, { exitBalance: 2 }].map((answers) =>
      device.dispatch(saveCornerAnswers(fixture.practice.id, corner, answers)),
    ),
  );

  expect(getTurn3(device, fixture.practice.id).rating).toMatchObject({
    entryBalance: 1,
    exitBalance: 2,
  });
});

test('driving goals from two offline devices are all kept, three to a run', async () => {
  const { fixture, device } = await editOnTwoDevices(async (editor, sessionId) => {
    for (const text of ['Brake later', 'Use the curb']) {
      await editor.dispatch(createRecord('actionItem', { sessionId, kind: 'driving', text }));
    }
  });
  const race = fixture.seedSession({ type: 'race', gridTime: '2027-05-16T12:00:00.000Z' });
  await device.sync();

  const goalCounts = [fixture.qualifying, race].map(
    ({ id }) => selectDueItems(device.getState(), id, FIXED_CLOCK.now()).length,
  );

  expect(goalCounts).toEqual([3, 1]);
});
