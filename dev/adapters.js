import Constants, { ExecutionEnvironment } from 'expo-constants';
import { Platform } from 'react-native';
import { DemoSignIn } from './DemoSignIn';
import { showToast } from './DevToast';
import { createFakeBilling } from './fakeBilling';

const API_PORT = 4000;

/** The API runs beside the bundler. Browser tests set the global, because their port varies. */
function getApiUrl() {
  const hostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? globalThis.location?.hostname;
  return (
    globalThis.OUTLAP_API_URL ?? process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${API_PORT}`
  );
}

// Each module is loaded only where it can run: some throw on import elsewhere.
function loadPlatformAdapters() {
  if (Platform.OS === 'web') {
    return require('./browser').browserAdapters;
  }
  const { phoneAdapters } = require('../src/device/phoneAdapters');
  return Constants.executionEnvironment === ExecutionEnvironment.StoreClient
    ? phoneAdapters
    : { ...phoneAdapters, passkeys: require('../src/device/passkeys').passkeys };
}

/** Billing is the real one unless a behavior for the fake is chosen. */
function createBillingOverride() {
  const behavior = globalThis.OUTLAP_BILLING ?? process.env.EXPO_PUBLIC_BILLING;
  const billing = behavior && createFakeBilling(behavior);
  return billing && { createBilling: () => billing };
}

/** The dev API speaks plain HTTP, so nothing is pinned. */
export function createDevAdapters() {
  return {
    ...loadPlatformAdapters(),
    ...createBillingOverride(),
    apiUrl: getApiUrl(),
    showToast,
    SignInExtras: DemoSignIn,
  };
}
