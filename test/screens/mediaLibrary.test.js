import { screen } from '@testing-library/react-native';
import { createRecording } from '../fakeApi/fakeMedia';
import { expectText, pressButton, pressControl } from '../support/interactions';
import { createMediaWorld, seedSession } from '../support/mediaWorld';
import { renderApp } from '../support/renderApp';

test('the library shows the part and the time left of a long video', async () => {
  const world = createMediaWorld();
  const progress = { fraction: 0.6, completedPartCount: 5, partCount: 9, remainingSec: 110 };
  world.seed('mediaAsset', { name: 'Race 1', kind: 'video', status: 'processing', progress });

  await renderApp({ world, path: 'media' });

  await expectText('Part 6 of 9 · 2 min left');
});

test('the library shows how much silence was cut', async () => {
  const world = createMediaWorld();
  world.media.seedReadyAsset({ trimSilence: true }, createRecording({ silencesSec: [[20, 30]] }));

  await renderApp({ world, path: 'media' });

  await expectText('0:10 of silence cut');
});

test('the library shows the storage used against the tier', async () => {
  const world = createMediaWorld({ tier: 'plus' });
  world.media.seedReadyAsset({ sizeBytes: 12.4e9 });

  await renderApp({ world, path: 'media' });

  await expectText('12.4 of 50 GB');
});

test.each([
  ['Photos', 'Podium'],
  ['Failed', 'Broken onboard'],
])('the filter %s leaves only %s', async (filterLabel, expectedName) => {
  const world = createMediaWorld();
  world.media.seedReadyAsset({ name: 'Podium', kind: 'image' });
  world.seed('mediaAsset', { name: 'Broken onboard', kind: 'video', status: 'failed' });
  await renderApp({ world, path: 'media' });

  await pressButton('Filter');
  await pressControl('radio', filterLabel);

  await expectText('1 of 2 · Show all');
  expect(screen.getByText(expectedName)).toBeOnTheScreen();
});

test('the event filter leaves only the assets of that event', async () => {
  const world = createMediaWorld();
  world.media.seedReadyAsset({ name: 'Pole lap', eventId: seedSession(world).eventId });
  world.media.seedReadyAsset({ name: 'Workshop tour' });
  await renderApp({ world, path: 'media' });

  await pressButton('Filter');
  await pressButton('Event: All events');
  await pressControl('radio', /Round 3/);

  await expectText('1 of 2 · Show all');
  expect(screen.getByText('Pole lap')).toBeOnTheScreen();
});

test('an empty library offers one way to upload', async () => {
  await renderApp({ world: createMediaWorld(), path: 'media' });

  await expectText('No media yet');

  expect(screen.getAllByRole('button', { name: /^Upload/ })).toHaveLength(1);
});
