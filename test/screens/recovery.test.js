import { screen } from '@testing-library/react-native';
import { CAR } from '../../server/test/support/records';
import { createRecord } from '../../src/store/thunks/edits';
import { renderApp } from '../support/renderApp';

test('a screen that throws offers recovery and keeps the queue', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const isSupported = jest.fn(() => {
    throw new Error('render failure');
  });
  const { device, user } = await renderApp({
    path: 'profile/passkeys',
    adapters: { passkeys: { isSupported } },
  });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  device.adapters.setIsOnline(false);
  await device.dispatch(createRecord('car', CAR));
  isSupported.mockReturnValue(false);

  await user.press(retryButton);

  expect(await screen.findByRole('button', { name: 'Sync status: Offline · 1' })).toBeOnTheScreen();
});

test('an unavailable keystore offers a retry', async () => {
  const secureStore = { getItem: () => Promise.reject(new Error('the keystore is locked')) };

  await renderApp({ role: null, adapters: { secureStore } });

  expect(await screen.findByText('Outlap can’t open its data')).toBeOnTheScreen();
});
