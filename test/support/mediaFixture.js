import { act, waitFor } from '@testing-library/react-native';
import { addFakeMedia } from '../fakeApi/fakeMedia';
import { createdPlayers } from './fakeVideoPlayer';
import { createFakeFixture } from './renderApp';
import { createDeviceStorage } from './testAdapters';

export function createMediaFixture({ tier, ...mediaSettings } = {}) {
  createdPlayers.length = 0;
  const fixture = createFakeFixture({ tier });
  return { ...fixture, media: addFakeMedia(fixture, mediaSettings) };
}

export function seedSession({ seed }) {
  const dates = { startDate: '2026-05-15', endDate: '2026-05-17', timezone: 'Europe/Berlin' };
  const event = seed('event', { name: 'Round 3', track: 'Lakeside', ...dates });
  return seed('session', {
    eventId: event.id,
    type: 'practice',
    gridTime: '2026-05-15T08:00:00.000Z',
    durationMin: 30,
  });
}

/** Returns the adapters of a phone whose pickers give `files`, each `{ name, sizeBytes? }`. */
export function createPickerAdapters(files, { isDenied = false } = {}) {
  const storage = createDeviceStorage();
  const pickedFiles = files.map(({ name, sizeBytes = 100 }) => {
    const uri = `picked://${name}`;
    storage.pickedFiles.set(uri, Buffer.from(name.padEnd(100)));
    return { uri, name, sizeBytes };
  });
  const pickers = {
    pickDocuments: async () => pickedFiles,
    pickFromCameraRoll: async () => ({ isDenied, files: isDenied ? [] : pickedFiles }),
  };
  return { storage, pickers };
}

export function setIsOnline(device, isOnline) {
  return act(async () => device.adapters.setIsOnline(isOnline));
}

/** Waits until the newest player has a URL that ends with `urlSuffix`, loads it and returns it. */
export async function loadPlayer(urlSuffix, durationSec) {
  await waitFor(() => expect(createdPlayers.at(-1)?.source).toMatch(new RegExp(`${urlSuffix}$`)));
  const player = createdPlayers.at(-1);
  act(() => player.finishLoading(durationSec));
  return player;
}
