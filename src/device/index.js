import Constants from 'expo-constants';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import Toast from 'react-native-simple-toast';
import { passkeys } from './passkeys';
import { phoneAdapters } from './phoneAdapters';
import { createPinning } from './pinning';

export function createDeviceAdapters() {
  const { apiUrl, apiPins } = Constants.expoConfig.extra;
  // The splash screen stays until the cache has been read.
  preventAutoHideAsync();
  return {
    ...phoneAdapters,
    apiUrl,
    hideSplashScreen,
    passkeys,
    pinning: createPinning(apiUrl, apiPins),
    showToast: (message) => Toast.show(message, Toast.SHORT),
  };
}
