import { CAR, createPressureChange, EVENT, SESSION } from '../../../server/test/support/records';
import { updateRecord } from '../../../src/store/thunks/edits';
import { createFakeApi } from '../../fakeApi';
import { startDevice } from '../../support/testDevice';

/** One team with a sheet at 1.6 bar all round. `addDevice` returns a synced device of a new admin. */
export function createSyncFixture({ tier } = {}) {
  const api = createFakeApi();
  const team = api.createTeam({ tier });
  const seed = (entity, values) => api.seedRecord(team, entity, values);
  const car = seed('car', CAR);
  const event = seed('event', EVENT);
  const session = seed('session', { ...SESSION, eventId: event.id, carId: car.id });
  const sections = { tires: { coldPressure: { fl: 1.6, fr: 1.6 } } };
  const sheet = seed('setupSheet', {
    id: session.id,
    sessionId: session.id,
    carId: car.id,
    sections,
  });

  async function addDevice(options) {
    const credentials = api.addMember(team, { role: 'admin' });
    const device = await startDevice({ credentials, httpAdapter: api.httpAdapter, ...options });
    await device.sync();
    return { ...device, credentials };
  }

  function changePressure(device, ...changeArguments) {
    const changes = [createPressureChange(...changeArguments)];
    return device.dispatch(updateRecord('setupSheet', sheet.id, { changes }));
  }

  const getServerPressures = () =>
    team.getRecord('setupSheet', sheet.id).sections.tires.coldPressure;

  return { api, team, seed, car, event, sheet, addDevice, changePressure, getServerPressures };
}
