import { act, screen } from '@testing-library/react-native';
import { CAR } from '../../server/test/support/records';
import { createRecord } from '../../src/store/thunks/edits';
import { expectText, findButton, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

/** Opens Passkeys, which throws while the returned mock `isSupported` does. */
async function renderFailingScreen() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const isSupported = jest.fn(() => {
    throw new Error('render failure');
  });
  const app = await renderApp({
    path: 'profile/passkeys',
    adapters: { passkeys: { isSupported } },
  });
  await expectText('This screen ran into a problem');
  return { ...app, isSupported };
}

test('a screen that threw opens on retry, with the queue intact', async () => {
  const { device, isSupported } = await renderFailingScreen();
  await act(() => {
    device.adapters.setIsOnline(false);
    return device.dispatch(createRecord('car', CAR));
  });
  isSupported.mockReturnValue(false);

  await pressButton('Try again');

  await expectText('Passkeys');
  expect(await findButton('Sync status: Offline · 1')).toBeOnTheScreen();
});

test('the user can leave a screen that keeps throwing', async () => {
  await renderFailingScreen();

  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Events' })).toBeOnTheScreen();
});

test('an unavailable keystore offers a retry', async () => {
  const secureStore = { getItem: () => Promise.reject(new Error('the keystore is locked')) };

  await renderApp({ role: null, adapters: { secureStore } });

  await expectText('Outlap can’t open its data');
});
