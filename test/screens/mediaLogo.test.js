import { screen, waitFor } from '@testing-library/react-native';
import { expectText, pressButton, pressControl } from '../support/interactions';
import { createMediaFixture, createPickerAdapters, setIsOnline } from '../support/mediaFixture';
import { renderApp } from '../support/renderApp';

function openLogoScreen(fixture, { fileName = 'logo.png', role } = {}) {
  const adapters = createPickerAdapters([{ name: fileName }]);
  return renderApp({ fixture, role, path: 'team/logo', adapters });
}

test('a logo picked offline is previewed at once, and uploaded on reconnect', async () => {
  const { device } = await openLogoScreen(createMediaFixture());
  await setIsOnline(device, false);

  await pressButton('Files');
  await expectText('Will run when online');
  expect(await screen.findByLabelText('Preview: logo bottom right, 100% opaque')).toBeOnTheScreen();
  await setIsOnline(device, true);

  await expectText('Remove logo');
});

test('a file that is not a picture is refused as a logo', async () => {
  await openLogoScreen(createMediaFixture(), { fileName: 'logo.pdf' });

  await pressButton('Files');

  await expectText(/The logo must be a PNG/);
});

test('corner, size and opacity are saved for the team', async () => {
  const fixture = createMediaFixture();
  fixture.media.storeLogo('logo');
  await openLogoScreen(fixture);

  await pressControl('radio', 'Top left');
  await pressButton('Increase Size');
  await pressButton('Decrease Opacity');
  await pressButton('Save');

  await waitFor(() =>
    expect(fixture.team.getRecord('watermarkSettings', fixture.team.id)).toMatchObject({
      corner: 'topLeft',
      sizePercent: 16,
      opacityPercent: 90,
    }),
  );
});

test('a removed logo is no longer previewed', async () => {
  const fixture = createMediaFixture();
  fixture.media.storeLogo('logo');
  await openLogoScreen(fixture);

  await pressButton('Remove logo');
  await pressButton('Remove');

  await expectText('No team logo yet');
  expect(screen.getByLabelText('Preview without a logo')).toBeOnTheScreen();
});

test('a member cannot open the logo settings', async () => {
  await openLogoScreen(createMediaFixture(), { role: 'member' });

  await expectText('Access denied');
});
