// SYNC_SCHEDULE_COUNT and SYNC_SEED run more or other schedules.
import { getFieldValue } from '@outlap/domain/setup';
import fc from 'fast-check';
import { setUpRealServer } from '../../support/realServer';
import { createSimulation } from '../../support/syncSimulation';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 25);
const SEED = Number(process.env.SYNC_SEED ?? 2027);
const WHEEL_POSITIONS = ['fl', 'fr', 'rl'];
const EVENT_FIELDS = ['name', 'track'];
const YEAR_MS = 365 * 24 * 3600_000;

const ACTION_WEIGHTS = {
  sync: 12,
  changePressure: 12,
  editEvent: 6,
  scheduleCrash: 4,
  editDuringSync: 3,
  resolveMerges: 3,
  deliverDelayedRequests: 2,
  createEvent: 2,
  restart: 2,
  changeRole: 2,
  deleteEvent: 1,
  setClock: 1,
};

const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  deviceIndex: fc.nat(2),
  targetIndex: fc.nat(3),
  wheelPosition: fc.constantFrom(...WHEEL_POSITIONS),
  field: fc.constantFrom(...EVENT_FIELDS),
  choice: fc.constantFrom('mine', 'theirs'),
  role: fc.constantFrom('admin', 'member', 'sponsor'),
  writeCount: fc.nat(6),
  clockOffsetMs: fc.constantFrom(-YEAR_MS, YEAR_MS),
  networkFaults: fc.array(
    fc.constantFrom('none', 'partition', 'loseResponse', 'duplicateRequest', 'delayRequest'),
    { maxLength: 3 },
  ),
});

const server = setUpRealServer();

const sortById = (records) => [...records].sort((a, b) => a.id.localeCompare(b.id));
const listLiveRecords = (changes, entity) =>
  changes
    .filter((change) => change.entity === entity && !change.deleted)
    .map(({ record }) => record);

async function expectDevicesToMatchServer({ users, devices }) {
  for (const [index, { store }] of devices.entries()) {
    const { changes } = await users[index].pullChanges();
    expect(store.getState().queue.filter((op) => op.status !== 'rejected')).toEqual([]);
    for (const entity of ['member', 'event', 'session', 'setupSheet', 'setupChange']) {
      expect(sortById(store.listRecords(entity))).toEqual(
        sortById(listLiveRecords(changes, entity)),
      );
    }
  }
}

function expectNoSavedEditToBeLost({ devices, savedOps, appliedOps, abandonedChangeIds }) {
  const accountedOps = [
    ...appliedOps.values(),
    ...devices.flatMap(({ store }) => store.getState().queue),
  ];
  // A sheet edit is known by its change, because a merge may rewrite its op.
  const getEditId = (op) => op.payload.changes?.[0]?.id ?? op.id;
  const accountedIds = new Set([...accountedOps.map(getEditId), ...abandonedChangeIds]);
  const editOps = savedOps.filter((op) => !(op.entity === 'setupSheet' && op.op === 'create'));

  expect(editOps.filter((op) => !accountedIds.has(getEditId(op)))).toEqual([]);
}

function expectLastWriteOnce(event, appliedOps) {
  const updates = appliedOps
    .filter((op) => op.entityId === event.id && op.op === 'update')
    .sort((a, b) => a.version - b.version);

  expect(event.version).toBe(1 + updates.length);
  expect(event).toMatchObject(Object.assign({}, ...updates.map((op) => op.payload)));
}

/** The log of each field leads from empty to the sheet's value, through every applied change. */
function expectUnbrokenChangeLog(sheet, changeLog, appliedOps) {
  const appliedChanges = appliedOps
    .filter((op) => op.entityId === sheet.id)
    .flatMap((op) => op.payload.changes ?? []);
  const sheetLog = changeLog.filter((change) => change.sheetId === sheet.id);
  expect(sheetLog.map(({ id }) => id).sort()).toEqual(appliedChanges.map(({ id }) => id).sort());

  for (const path of WHEEL_POSITIONS.map((position) => `tires.coldPressure.${position}`)) {
    const fieldLog = sheetLog.filter((change) => change.path === path);
    const finalValue = fieldLog.reduce(
      (value) => fieldLog.find((change) => change.oldValue === value)?.newValue,
      null,
    );
    expect(finalValue).toBe(getFieldValue(sheet.sections, path));
  }
}

async function checkSchedule(steps) {
  const simulation = await createSimulation(server);
  for (const step of steps) {
    await simulation.runStep(step);
  }
  await simulation.settle();

  await expectDevicesToMatchServer(simulation);
  expectNoSavedEditToBeLost(simulation);
  const { changes } = await simulation.users[0].pullChanges();
  const appliedOps = [...simulation.appliedOps.values()];
  for (const event of listLiveRecords(changes, 'event')) {
    expectLastWriteOnce(event, appliedOps);
  }
  for (const sheet of listLiveRecords(changes, 'setupSheet')) {
    expectUnbrokenChangeLog(sheet, listLiveRecords(changes, 'setupChange'), appliedOps);
  }
}

test(
  'three devices converge, and each saved edit is applied once, superseded or listed as refused',
  async () => {
    const scheduleArbitrary = fc.array(stepArbitrary, { minLength: 20, maxLength: 50 });
    await fc.assert(fc.asyncProperty(scheduleArbitrary, checkSchedule), {
      seed: SEED,
      numRuns: SCHEDULE_COUNT,
      endOnFailure: true,
    });
  },
  SCHEDULE_COUNT * 20_000,
);
