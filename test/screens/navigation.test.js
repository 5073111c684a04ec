import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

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

  expect(await screen.findByText('Access denied')).toBeOnTheScreen();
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
