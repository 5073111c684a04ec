import { act, screen } from '@testing-library/react-native';
import { CAR } from '../../server/test/support/records';
import { expectText, findButton, pressButton, pressControl } from '../support/interactions';
import { createFakeFixture, renderApp } from '../support/renderApp';

async function listTabLabels() {
  const tabs = await screen.findAllByRole('tab', {
    name: /^(Events|Cars|Media|Analysis|Team|Approvals)$/,
  });
  return tabs.map((tab) => tab.props['aria-label'] ?? tab.props.accessibilityLabel);
}

test('a member has five tabs', async () => {
  await renderApp({ role: 'member' });

  expect(await listTabLabels()).toEqual(['Events', 'Cars', 'Media', 'Analysis', 'Team']);
});

test('a sponsor has two tabs', async () => {
  await renderApp({ role: 'sponsor' });

  expect(await listTabLabels()).toEqual(['Approvals', 'Media']);
});

test('a link to a route that the role may not open shows Access denied', async () => {
  await renderApp({ role: 'sponsor', path: 'cars' });

  await expectText('Access denied');
});

test('an owner who opens a sponsor’s link is told that it is for sponsors', async () => {
  await renderApp({ path: 'approvals' });

  await expectText('Only a sponsor can open this screen.');
});

test('the list beneath a linked screen is not rendered', async () => {
  const fixture = createFakeFixture();
  fixture.seed('car', CAR);

  await renderApp({ fixture, path: 'car-form' });

  await findButton('Save car');
  expect(screen.queryByText(CAR.name, { includeHiddenElements: true })).toBeNull();
});

test('the list beneath a linked screen appears on Back', async () => {
  const fixture = createFakeFixture();
  fixture.seed('car', CAR);
  await renderApp({ fixture, path: 'car-form' });

  await pressButton('Back');

  await expectText(CAR.name);
});

test('an open sheet does not cover the screen that a reminder opens', async () => {
  const notifications = {
    getLaunchPath: () => undefined,
    addOpenListener: jest.fn(() => () => {}),
    replaceReminders: async () => {},
  };
  await renderApp({ path: 'team', adapters: { notifications } });
  await pressButton('Rename team');
  await findButton('Save name');
  const [openPath] = notifications.addOpenListener.mock.lastCall;

  await act(async () => openPath('/cars'));

  expect(screen.queryByText('Save name', { includeHiddenElements: true })).toBeNull();
});

test('a reminder that starts the app opens its path', async () => {
  const notifications = {
    getLaunchPath: () => '/cars',
    addOpenListener: () => () => {},
    replaceReminders: async () => {},
  };

  await renderApp({ adapters: { notifications } });

  expect(await screen.findByRole('heading', { name: 'Cars' })).toBeOnTheScreen();
});

/** Opens Cars and then Events, and syncs a teammate's renaming of the car to Spare. */
async function renameCarInCoveredTab() {
  const fixture = createFakeFixture();
  const car = fixture.seed('car', CAR);
  const { device } = await renderApp({ fixture, path: 'cars' });
  await expectText(CAR.name);
  await pressControl('tab', 'Events');
  fixture.seed('car', { id: car.id, name: 'Spare' });
  await act(() => device.sync());
}

test('a covered screen does not render a change', async () => {
  await renameCarInCoveredTab();

  expect(screen.queryByText('Spare', { includeHiddenElements: true })).toBeNull();
});

test('a covered screen shows a change once it is opened again', async () => {
  await renameCarInCoveredTab();

  await pressControl('tab', 'Cars');

  await expectText('Spare');
});
