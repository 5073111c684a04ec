import { configure, render } from '@testing-library/react-native';
import { Linking, TextInput } from 'react-native';
import { createApp } from '../../src/App';
import { createFakeApi } from '../fakeApi';
import { startDevice } from './testDevice';

// The first render of a file loads React Native lazily, which outlasts the default of one second.
configure({ asyncUtilTimeout: 20_000 });

/** A fake API with one team. `seed(entity, values)` stores a record in it and returns it. */
export function createFakeFixture(teamOptions) {
  const api = createFakeApi();
  const team = api.createTeam(teamOptions);
  return { api, team, seed: (entity, values) => api.seedRecord(team, entity, values) };
}

/**
 * Renders the whole app on the link `path`, synced with `fixture` and signed in as a new member with
 * `role`. A null `role` leaves it signed out. `adapters` replace or add adapters.
 */
export async function renderApp({
  fixture = createFakeFixture(),
  role = 'owner',
  credentials = role && fixture.api.addMember(fixture.team, { role }),
  path = '',
  adapters,
} = {}) {
  const device = await startDevice({
    credentials,
    httpAdapter: fixture.api.httpAdapter,
    SheetTextInput: TextInput,
    DateTimePicker: 'DateTimePicker',
    ...adapters,
  });
  if (credentials) {
    await device.sync();
  }
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`outlap://${path}`);
  const App = createApp(device.adapters, device);
  render(<App />);
  return { ...fixture, device, member: credentials?.member };
}
