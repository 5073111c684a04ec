import { screen } from '@testing-library/react-native';
import { createRecording } from '../fakeApi/fakeMedia';
import { expectText, pressButton, pressControl } from '../support/interactions';
import { createMediaFixture, seedSession } from '../support/mediaFixture';
import { renderApp } from '../support/renderApp';

test('the library shows the part and the time left of a long video', async () => {
  const fixture = createMediaFixture();
  const progress = { fraction: 0.6, completedPartCount: 5, partCount: 9, remainingSec: 110 };
  fixture.seed('mediaAsset', { name: 'Race 1', kind: 'video', status: 'processing', progress });

  await renderApp({ fixture, path: 'media' });

  await expectText('Part 6 of 9 · 2 min left');
});

test('the library shows how much silence was cut', async () => {
  const fixture = createMediaFixture();
  fixture.media.seedReadyAsset({ trimSilence: true }, createRecording({ silencesSec: [[20, 30]] }));

  await renderApp({ fixture, path: 'media' });

  await expectText('0:10 of silence cut');
});

test('the library shows the storage used against the tier', async () => {
  const fixture = createMediaFixture({ tier: 'plus' });
  fixture.media.seedReadyAsset({ sizeBytes: 12.4e9 });

  await renderApp({ fixture, path: 'media' });

  await expectText('12.4 of 50 GB');
});

test.each([
  ['Photos', 'Podium'],
  ['Failed', 'Broken onboard'],
])('the filter %s leaves only %s', async (filterLabel, expectedName) => {
  const fixture = createMediaFixture();
  fixture.media.seedReadyAsset({ name: 'Podium', kind: 'image' });
  fixture.seed('mediaAsset', { name: 'Broken onboard', kind: 'video', status: 'failed' });
  await renderApp({ fixture, path: 'media' });

  await pressButton('Filter');
  await pressControl('radio', filterLabel);

  await expectText('1 of 2 · Show all');
  expect(screen.getByText(expectedName)).toBeOnTheScreen();
});

test('the event filter leaves only the assets of that event', async () => {
  const fixture = createMediaFixture();
  fixture.media.seedReadyAsset({ name: 'Pole lap', eventId: seedSession(fixture).eventId });
  fixture.media.seedReadyAsset({ name: 'Workshop tour' });
  await renderApp({ fixture, path: 'media' });

  await pressButton('Filter');
  await pressButton('Event: All events');
  await pressControl('radio', /Round 3/);

  await expectText('1 of 2 · Show all');
  expect(screen.getByText('Pole lap')).toBeOnTheScreen();
});

test('an empty library offers one way to upload', async () => {
  await renderApp({ fixture: createMediaFixture(), path: 'media' });

  await expectText('No media yet');

  expect(screen.getAllByRole('button', { name: /^Upload/ })).toHaveLength(1);
});
