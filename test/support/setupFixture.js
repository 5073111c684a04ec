import { randomUUID } from 'node:crypto';
import { getItemStatusPath, listSafetyItems, setFieldValue } from '@outlap/domain/setup';
import { act, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from './interactions';
import { createFakeFixture, renderApp } from './renderApp';

const BASELINE_SECTIONS = {
  build: { engineId: 'E-27' },
  chassis: { brakeBias: 58 },
  gearing: { finalDrive: 4, revLimit: 6000, tireCircumference: 1.9 },
  suspension: { camber: { fl: 3 } },
  tires: { compound: 'Medium', coldPressure: { fl: 1.6, fr: 1.6 }, targetHotPressure: { fl: 2 } },
  scales: { cornerWeight: { fl: 310, fr: 300, rl: 345, rr: 325 } },
};

/** Returns BASELINE_SECTIONS with `valuesByPath` set. */
function createSections(valuesByPath) {
  return Object.entries(valuesByPath).reduce(
    (sections, [path, value]) => setFieldValue(sections, path, value),
    BASELINE_SECTIONS,
  );
}

export const PASSED_CHECKLIST = Object.fromEntries(
  listSafetyItems('car').map((item) => [getItemStatusPath(item), 'pass']),
);

/** A car with a baseline, a practice whose sheet also holds `valuesByPath`, and a qualifying. */
export function createSetupFixture(valuesByPath = {}) {
  const fixture = createFakeFixture();
  const { api, team, seed } = fixture;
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
  const seedSheet = (session, sheetValues = {}) =>
    seed('setupSheet', {
      id: session.id,
      sessionId: session.id,
      carId: session.carId,
      baselineId: baseline.id,
      baselineName: baseline.name,
      baselineSections: BASELINE_SECTIONS,
      sections: createSections(sheetValues),
    });
  seedSheet(practice, valuesByPath);
  const teammate = api.addMember(team, { role: 'admin', displayName: 'Tom Okafor' }).member;

  function deleteAsTeammate(entity, entityId) {
    team.pushOps(teammate, [{ id: randomUUID(), entity, entityId, op: 'delete', payload: {} }]);
  }

  /** Saves one change to the practice's sheet on the server, as the teammate. */
  function saveTeammateChange(path, oldValue, newValue) {
    const payload = { changes: [{ id: randomUUID(), path, oldValue, newValue }] };
    const op = { id: randomUUID(), entity: 'setupSheet', entityId: practice.id, op: 'update' };
    team.pushOps(teammate, [{ ...op, payload }]);
  }

  /** Seeds the car's race at an event of April, with a sheet that holds `raceValues`. */
  function seedEarlierRace(track, raceValues) {
    const dates = { startDate: '2027-04-03', endDate: '2027-04-04' };
    const { id: eventId } = seed('event', { ...dates, name: 'Round 1', track, timezone: 'UTC' });
    const gridTime = '2027-04-04T12:00:00.000Z';
    const race = { eventId, carId: car.id, type: 'race', gridTime, durationMin: 30 };
    return seedSheet(seed('session', race), raceValues);
  }

  const records = { car, event, practice, qualifying, baseline };
  return {
    ...fixture,
    ...records,
    seedSheet,
    seedEarlierRace,
    deleteAsTeammate,
    saveTeammateChange,
  };
}

/** Renders the sheet of `session`, by default the practice, on `section`. Other options go to renderApp. */
export async function renderSheet({
  fixture = createSetupFixture(),
  session = fixture.practice,
  section = 'tires',
  ...options
} = {}) {
  const path = `sheets/${session.id}?section=${section}`;
  const app = await renderApp({ fixture, path, ...options });
  await screen.findByText(/^\w+ setup$/);
  return app;
}

/** Returns `[path, oldValue, newValue]` for each change that the device shows, saved or queued. */
export function listLoggedChanges(device) {
  return device
    .listRecords('setupChange')
    .map(({ path, oldValue, newValue }) => [path, oldValue, newValue]);
}

export const getInput = (label) => screen.getByLabelText(label);

/** Syncs `device`, and renders the result. */
export const syncDevice = (device) => act(() => device.sync());

export async function saveSheet(device) {
  const toastCount = device.adapters.toasts.length;
  await pressButton('Save');
  await waitFor(() => expect(device.adapters.toasts[toastCount]).toMatch(/^Saved/));
}
