import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { createURL } from 'expo-linking';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { createBilling } from '../services/billing';
import { authBrowser } from './authBrowser';
import { cipher } from './cipher';
import { acquireWakeLock } from './wakeLock';

const toUnsubscribe = (subscription) => () => subscription.remove();

/** The adapters whose libraries need no module beyond Expo's own. */
export const portableAdapters = {
  clock: Date,
  createId: randomUUID,
  // Only XMLHttpRequest goes through the pinned network stack.
  httpAdapter: 'xhr',
  linkPrefixes: [createURL('/'), 'outlap://'],
  keyValueStore: AsyncStorage,
  cipher,
  authBrowser,
  acquireWakeLock,
  createBilling,
  copyText: setStringAsync,
  network: {
    addListener: (listener) =>
      toUnsubscribe(addNetworkStateListener((state) => listener(state.isConnected !== false))),
  },
  appState: {
    isActive: () => AppState.currentState !== 'background',
    addForegroundListener: (listener) =>
      toUnsubscribe(
        AppState.addEventListener('change', (state) => state === 'active' && listener()),
      ),
  },
};
