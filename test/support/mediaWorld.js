import { act, screen, waitFor } from '@testing-library/react-native';
import { addFakeMedia } from '../fakeApi/fakeMedia';
import { createdPlayers } from './fakeVideoPlayer';
import { createFakeWorld } from './renderApp';

export function createMediaWorld({ tier, ...mediaSettings } = {}) {
  createdPlayers.length = 0;
  const world = createFakeWorld({ tier });
  return { ...world, media: addFakeMedia(world, mediaSettings) };
}

export function seedSession({ seed }, eventName = 'Round 3') {
  const dates = { startDate: '2026-05-15', endDate: '2026-05-17', timezone: 'Europe/Berlin' };
  const event = seed('event', { name: eventName, track: 'Lakeside', ...dates });
  return seed('session', {
    eventId: event.id,
    type: 'practice',
    gridTime: '2026-05-15T08:00:00.000Z',
    durationMin: 30,
  });
}

export async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

/** Waits until the newest player has a URL that ends with `urlSuffix`, loads it and returns it. */
export async function loadPlayer(urlSuffix, durationSec) {
  await waitFor(() => expect(createdPlayers.at(-1)?.source).toMatch(new RegExp(`${urlSuffix}$`)));
  const player = createdPlayers.at(-1);
  act(() => player.finishLoading(durationSec));
  return player;
}
