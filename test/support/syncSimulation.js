import { randomUUID } from 'node:crypto';
import { DomainError } from '@outlap/domain/errors';
import { getFieldValue } from '@outlap/domain/setup';
import { createOp, createTeamOwner } from '../../server/dev/api-client';
import { CAR, EVENT, SESSION } from '../../server/test/support/records';
import { selectHeldMergeFields } from '../../src/store/selectors/sync';
import { resolveSheetMerge } from '../../src/store/thunks/conflicts';
import { saveEdits } from '../../src/store/thunks/edits';
import { startFaultyDevice } from './faultyDevice';

async function createTeam(apiUrl) {
  const owner = await createTeamOwner(apiUrl);
  const carId = randomUUID();
  const eventIds = [randomUUID(), randomUUID()];
  const sessionIds = [randomUUID(), randomUUID()];
  await owner.applyOps([
    createOp('create', 'car', carId, CAR),
    ...eventIds.map((id) => createOp('create', 'event', id, EVENT)),
    ...sessionIds.map((id, index) =>
      createOp('create', 'session', id, { ...SESSION, carId, eventId: eventIds[index] }),
    ),
  ]);
  const users = [owner, await owner.addMember('admin'), await owner.addMember('admin')];
  return { owner, users, carId, eventIds, sessionIds };
}

/**
 * Three devices of one team. Every edit writes a value that no other edit writes. The simulation
 * records the ops that devices saved, the ops that the server applied, and the changes that a user
 * gave up in a merge.
 */
export async function createSimulation(server) {
  const { owner, users, carId, eventIds, sessionIds } = await createTeam(server.url);
  const savedOps = [];
  const appliedOps = new Map();
  const abandonedChangeIds = new Set();
  let editCount = 0;

  async function deliver(config) {
    const response = await server.httpAdapter(config);
    const { results = [] } = JSON.parse(response.data);
    results.forEach(({ id, status, version }, index) => {
      if (status === 'applied' && !appliedOps.has(id)) {
        appliedOps.set(id, { ...JSON.parse(config.data).ops[index], version });
      }
    });
    return response;
  }

  const devices = await Promise.all(
    users.map((credentials) => startFaultyDevice({ credentials, apiUrl: server.url, deliver })),
  );

  async function saveEdit({ store }, edit) {
    await store.dispatch(saveEdits([edit]));
    savedOps.push(store.getState().queue.at(-1));
  }

  async function changePressure(device, { targetIndex, wheelPosition }) {
    const entityId = sessionIds[targetIndex % sessionIds.length];
    const edit = { entity: 'setupSheet', entityId };
    if (!device.store.getRecord('setupSheet', entityId)) {
      await saveEdit(device, { ...edit, op: 'create', payload: { sessionId: entityId, carId } });
    }
    const path = `tires.coldPressure.${wheelPosition}`;
    const oldValue = getFieldValue(device.store.getRecord('setupSheet', entityId).sections, path);
    const changes = [{ id: randomUUID(), path, oldValue, newValue: (editCount += 1) }];
    await saveEdit(device, { ...edit, op: 'update', payload: { changes } });
  }

  async function resolveMerges({ store }, { choice }) {
    for (const sheetId of sessionIds) {
      const conflicts = (selectHeldMergeFields(store.getState(), sheetId) ?? []).filter(
        (field) => field.isConflict,
      );
      const paths = conflicts.map(({ path }) => path);
      store
        .getState()
        .queue.filter((op) => choice === 'theirs' && op.entityId === sheetId)
        .flatMap((op) => op.payload.changes ?? [])
        .filter(({ path }) => paths.includes(path))
        .forEach(({ id }) => abandonedChangeIds.add(id));
      await store.dispatch(
        resolveSheetMerge(sheetId, Object.fromEntries(paths.map((path) => [path, choice]))),
      );
    }
  }

  const describeEvent = ({ targetIndex }) => ({
    entity: 'event',
    entityId: eventIds[targetIndex % eventIds.length],
  });

  const actions = {
    changePressure,
    resolveMerges,
    createEvent(device) {
      eventIds.push(randomUUID());
      return saveEdit(device, {
        entity: 'event',
        op: 'create',
        entityId: eventIds.at(-1),
        payload: EVENT,
      });
    },
    editEvent: (device, step) =>
      saveEdit(device, {
        ...describeEvent(step),
        op: 'update',
        payload: { [step.field]: `Edit ${(editCount += 1)}` },
      }),
    deleteEvent: (device, step) => saveEdit(device, { ...describeEvent(step), op: 'delete' }),
    sync(device, { networkFaults }) {
      device.faults.network = [...networkFaults];
      return device.store.sync();
    },
    editDuringSync: (device, step) =>
      Promise.allSettled([actions.sync(device, step), changePressure(device, step)]),
    deliverDelayedRequests: (device) => device.deliverDelayedRequests(),
    restart: (device) => device.restart(),
    scheduleCrash: (device, { writeCount }) => (device.faults.writesUntilCrash = writeCount),
    setClock: (device, { clockOffsetMs }) => (device.faults.clockOffsetMs = clockOffsetMs),
    changeRole: (device, { role }) =>
      owner.request('PUT', `/members/${device.memberId}/role`, { role }),
  };

  async function runStep(step) {
    const device = devices[step.deviceIndex];
    try {
      await actions[step.action](device, step);
    } catch (error) {
      // The device told its user that the edit was not saved.
      if (!(error instanceof DomainError)) {
        throw error;
      }
    }
    if (device.hasCrashed()) {
      await device.restart();
    }
  }

  /** Ends every fault, and syncs until each device has sent its queue and pulled the others'. */
  async function settle() {
    for (const device of devices) {
      device.faults.network = [];
      await device.restart();
      await device.store.sync();
      await resolveMerges(device, { choice: 'mine' });
      await device.store.sync();
    }
    await Promise.all(devices.map((device) => device.deliverDelayedRequests()));
    await Promise.all(devices.map((device) => device.store.sync()));
    // What is compared with the server is then what the cache holds.
    await Promise.all(devices.map((device) => device.restart()));
  }

  return { users, devices, savedOps, appliedOps, abandonedChangeIds, runStep, settle };
}
