import { CAR, EVENT, SESSION } from '../../server/test/support/records';
import { createFakeApi } from '../fakeApi';
import { startDevice } from './testDevice';

/** A clock that stands still between practice (09:00 in Berlin) and qualifying (14:10). */
export const FIXED_CLOCK = { now: () => Date.parse('2027-05-15T11:28:00.000Z') };

/** A team with one car, one driver, and an event with a practice and a qualifying. */
export function createScheduleFixture(teamOptions) {
  const api = createFakeApi();
  const team = api.createTeam(teamOptions);
  const seed = (entity, values) => api.seedRecord(team, entity, values);
  const driver = api.addMember(team, {
    role: 'member',
    displayName: 'Luca Dorn',
    jobTitle: 'driver',
  });
  const car = seed('car', CAR);
  const event = seed('event', EVENT);
  const seedSession = (values) =>
    seed('session', {
      ...SESSION,
      eventId: event.id,
      carId: car.id,
      driverMemberId: driver.member.id,
      ...values,
    });
  const seedSheet = ({ id }, sections) =>
    seed('setupSheet', { id, sessionId: id, carId: car.id, sections });
  const practice = seedSession();
  const qualifying = seedSession({ type: 'qualifying', gridTime: '2027-05-15T12:10:00.000Z' });
  return { api, team, seed, seedSession, seedSheet, driver, car, event, practice, qualifying };
}

/** Starts the device of a new member of the team, with its records pulled. */
export async function startSyncedDevice({ api, team }) {
  const credentials = api.addMember(team, { role: 'member' });
  const device = await startDevice({ credentials, httpAdapter: api.httpAdapter });
  await device.sync();
  return device;
}
