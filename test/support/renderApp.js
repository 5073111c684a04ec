import { configure, render } from '@testing-library/react-native';
import { Linking, TextInput } from 'react-native';
import { createApp } from '../../src/App';
import { createFakeApi } from '../fakeApi';
import { startDevice } from './testDevice';

// The first render of a file loads React Native lazily, which outlasts the default of one second.
configure({ asyncUtilTimeout: 20_000 });

/** A fake API with one team. `seed(entity, values)` stores a record in it and returns it. */
export function createFakeWorld(teamOptions) {
  const api = createFakeApi();
  const team = api.createTeam(teamOptions);
  return { api, team, seed: (entity, values) => api.seedRecord(team, entity, values) };
}

/**
 * Renders the whole app on the link `path`, synced with `world` and signed in as a new member with
 * `role`. A null `role` leaves it signed out. `adapters` replace or add adapters.
 */
export async function renderApp({
  world = createFakeWorld(),
  role = 'owner',
  credentials = role && world.api.addMember(world.team, { role }),
  path = '',
  adapters,
} = {}) {
  const device = await startDevice({
    credentials,
    httpAdapter: world.api.httpAdapter,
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
  return { ...world, device, member: credentials?.member };
}
