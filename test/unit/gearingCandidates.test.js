import { selectCandidates, selectVariantId } from '../../src/store/selectors/gearing';
import { editDraft } from '../../src/store/thunks/sheetDrafts';
import { startSheet } from '../../src/store/thunks/sheets';
import { createFakeApi } from '../fakeApi';
import { startDevice } from '../support/testDevice';

const FINAL_DRIVE_PATH = 'gearing.finalDrive';

/** A car whose baseline has a final drive of 4.0, and a session without a sheet. */
async function startGearingDevice() {
  const api = createFakeApi();
  const team = api.createTeam();
  const seedRecord = (entity, values) => api.seedRecord(team, entity, values);
  const carId = seedRecord('car', { number: '27' }).id;
  const eventId = seedRecord('event', { name: 'Round 3' }).id;
  const session = seedRecord('session', { eventId, carId, gridTime: '2027-05-15T07:00:00.000Z' });
  const sections = { gearing: { finalDrive: 4 } };
  const baseline = seedRecord('setupSheet', { carId, isBaseline: true, sections });
  const credentials = api.addMember(team, { role: 'owner' });
  const device = await startDevice({ credentials, httpAdapter: api.httpAdapter });
  await device.sync();
  return {
    device,
    session,
    startSessionSheet: () => device.dispatch(startSheet(session, baseline.id)),
    getFinalDrive: () => selectCandidates(device.getState(), session.id)[0].gearing.finalDrive,
  };
}

test('a candidate keeps its values when its session gets a sheet', async () => {
  const { device, session, startSessionSheet, getFinalDrive } = await startGearingDevice();
  const variantId = selectVariantId(device.getState(), session.id, 'A');
  await device.dispatch(editDraft(variantId, [{ path: FINAL_DRIVE_PATH, newValue: 3.7 }]));

  await startSessionSheet();

  expect(getFinalDrive()).toBe(3.7);
});
