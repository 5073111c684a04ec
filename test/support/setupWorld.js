import { randomUUID } from 'node:crypto';
import { getItemStatusPath, listSafetyItems, setFieldValue } from '@outlap/domain/setup';
import { screen } from '@testing-library/react-native';
import { createFakeWorld, renderApp } from './renderApp';

export const BASELINE_SECTIONS = {
  build: { engineId: 'E-27' },
  chassis: { brakeBias: 58 },
  gearing: { finalDrive: 4, revLimit: 6000, tireCircumference: 1.9 },
  suspension: { camber: { fl: 3 } },
  tires: { coldPressure: { fl: 1.6, fr: 1.6 }, targetHotPressure: { fl: 2 } },
  scales: { cornerWeight: { fl: 310, fr: 300, rl: 345, rr: 325 } },
};

export function passChecklist(sections) {
  return listSafetyItems('car').reduce(
    (current, item) => setFieldValue(current, getItemStatusPath(item), 'pass'),
    sections,
  );
}

/** A car with a baseline, a practice whose sheet holds `sections`, and a qualifying without one. */
export function createSetupWorld(sections = BASELINE_SECTIONS) {
  const world = createFakeWorld();
  const { api, team, seed } = world;
  const car = seed('car', { number: '27', name: 'Cayman' });
  const event = seed('event', {
    name: 'Round 3',
    track: 'Lakeside',
    startDate: '2027-05-14',
    endDate: '2027-05-16',
    timezone: 'Europe/Berlin',
  });
  const [practice, qualifying] = [
    ['practice', '2027-05-15T07:00:00.000Z'],
    ['qualifying', '2027-05-15T12:00:00.000Z'],
  ].map(([type, gridTime]) =>
    seed('session', { eventId: event.id, carId: car.id, type, gridTime, durationMin: 30 }),
  );
  const baseline = seed('setupSheet', {
    carId: car.id,
    name: 'Dry baseline',
    isBaseline: true,
    sections: BASELINE_SECTIONS,
  });
  seed('setupSheet', {
    id: practice.id,
    sessionId: practice.id,
    carId: car.id,
    baselineId: baseline.id,
    baselineName: baseline.name,
    baselineSections: BASELINE_SECTIONS,
    sections,
  });
  const teammate = api.addMember(team, { role: 'admin', displayName: 'Tom Okafor' }).member;

  /** Saves one change to the practice's sheet on the server, as the teammate. */
  function saveTeammateChange(path, oldValue, newValue) {
    const payload = { changes: [{ id: randomUUID(), path, oldValue, newValue }] };
    const op = { id: randomUUID(), entity: 'setupSheet', entityId: practice.id, op: 'update' };
    team.pushOps(teammate, [{ ...op, payload }]);
  }

  return { ...world, car, practice, qualifying, baseline, saveTeammateChange };
}

/** Renders the practice's sheet on `section`. Other options go to renderApp. */
export async function renderSheet({
  world = createSetupWorld(),
  section = 'tires',
  ...options
} = {}) {
  const path = `sheets/${world.practice.id}?section=${section}`;
  const app = await renderApp({ world, path, ...options });
  await screen.findByText('Practice setup');
  return app;
}

/** Returns `[path, oldValue, newValue]` for each change that the device shows, saved or queued. */
export function listLoggedChanges(device) {
  return device
    .listRecords('setupChange')
    .map(({ path, oldValue, newValue }) => [path, oldValue, newValue]);
}

export const findButton = (name) => screen.findByRole('button', { name });
