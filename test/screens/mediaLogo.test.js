import { act, screen, waitFor } from '@testing-library/react-native';
import { createMediaWorld, pressButton } from '../support/mediaWorld';
import { renderApp } from '../support/renderApp';
import { createDeviceStorage } from '../support/testAdapters';

function openLogoScreen(world, { fileName = 'logo.png', role } = {}) {
  const storage = createDeviceStorage();
  storage.pickedFiles.set('picked://logo', Buffer.from('logo'));
  const pickers = {
    pickDocuments: async () => [{ uri: 'picked://logo', name: fileName, sizeBytes: 4 }],
  };
  return renderApp({ world, role, path: 'team/logo', adapters: { storage, pickers } });
}

test('a logo picked offline is previewed at once, and uploaded on reconnect', async () => {
  const { user, device } = await openLogoScreen(createMediaWorld());
  act(() => device.adapters.setIsOnline(false));

  await pressButton(user, 'Files');
  expect(await screen.findByText('Will run when online')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Preview: logo bottom right, 100% opaque')).toBeOnTheScreen();
  act(() => device.adapters.setIsOnline(true));

  expect(await screen.findByText('Remove logo')).toBeOnTheScreen();
});

test('a file that is not a picture is refused as a logo', async () => {
  const { user } = await openLogoScreen(createMediaWorld(), { fileName: 'logo.pdf' });

  await pressButton(user, 'Files');

  expect(await screen.findByText(/The logo must be a PNG/)).toBeOnTheScreen();
});

test('corner, size and opacity are saved for the team', async () => {
  const world = createMediaWorld();
  world.media.storeLogo('logo');
  const { user } = await openLogoScreen(world);

  await user.press(await screen.findByRole('radio', { name: 'Top left' }));
  await pressButton(user, 'Increase Size');
  await pressButton(user, 'Decrease Opacity');
  await pressButton(user, 'Save');

  await waitFor(() =>
    expect(world.team.getRecord('watermarkSettings', world.team.id)).toMatchObject({
      corner: 'topLeft',
      sizePercent: 16,
      opacityPercent: 90,
    }),
  );
});

test('a removed logo is no longer previewed', async () => {
  const world = createMediaWorld();
  world.media.storeLogo('logo');
  const { user } = await openLogoScreen(world);

  await pressButton(user, 'Remove logo');
  await pressButton(user, 'Remove');

  expect(await screen.findByText('No team logo yet')).toBeOnTheScreen();
  expect(screen.getByLabelText('Preview without a logo')).toBeOnTheScreen();
});

test('a member cannot open the logo settings', async () => {
  await openLogoScreen(createMediaWorld(), { role: 'member' });

  expect(await screen.findByText('Access denied')).toBeOnTheScreen();
});
