import { screen, waitFor } from '@testing-library/react-native';
import { expectText, pressButton, pressControl } from '../support/interactions';
import { createMediaWorld, createPickerAdapters, setIsOnline } from '../support/mediaWorld';
import { renderApp } from '../support/renderApp';

function openLogoScreen(world, { fileName = 'logo.png', role } = {}) {
  const adapters = createPickerAdapters([{ name: fileName }]);
  return renderApp({ world, role, path: 'team/logo', adapters });
}

test('a logo picked offline is previewed at once, and uploaded on reconnect', async () => {
  const { device } = await openLogoScreen(createMediaWorld());
  await setIsOnline(device, false);

  await pressButton('Files');
  await expectText('Will run when online');
  expect(await screen.findByLabelText('Preview: logo bottom right, 100% opaque')).toBeOnTheScreen();
  await setIsOnline(device, true);

  await expectText('Remove logo');
});

test('a file that is not a picture is refused as a logo', async () => {
  await openLogoScreen(createMediaWorld(), { fileName: 'logo.pdf' });

  await pressButton('Files');

  await expectText(/The logo must be a PNG/);
});

test('corner, size and opacity are saved for the team', async () => {
  const world = createMediaWorld();
  world.media.storeLogo('logo');
  await openLogoScreen(world);

  await pressControl('radio', 'Top left');
  await pressButton('Increase Size');
  await pressButton('Decrease Opacity');
  await pressButton('Save');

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
  await openLogoScreen(world);

  await pressButton('Remove logo');
  await pressButton('Remove');

  await expectText('No team logo yet');
  expect(screen.getByLabelText('Preview without a logo')).toBeOnTheScreen();
});

test('a member cannot open the logo settings', async () => {
  await openLogoScreen(createMediaWorld(), { role: 'member' });

  await expectText('Access denied');
});
