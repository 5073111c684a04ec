import { TextInput } from 'react-native';
import { passkeys } from '../../src/device/passkeys';
import { createPickers } from '../../src/device/pickers';
import { portableAdapters } from '../../src/device/portableAdapters';
import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { keyValueStore } from './keyValueStore';
import { notifications } from './notifications';
import { sharing } from './sharing';

// expo-video's web player ignores the promise of play(), which rejects when pause() interrupts it.
globalThis.addEventListener('unhandledrejection', (event) => {
  if (event.reason?.name === 'AbortError' && event.reason.message.includes('play()')) {
    event.preventDefault();
  }
});

const secureStore = {
  getItem: async (name) => localStorage.getItem(name),
  setItem: async (name, value) => localStorage.setItem(name, value),
  removeItem: async (name) => localStorage.removeItem(name),
};

const pickers = createPickers();

export const browserAdapters = {
  ...portableAdapters,
  secureStore,
  keyValueStore,
  files,
  pickers: {
    ...pickers,
    // A browser has no camera roll permission. Tests set the global to deny it.
    pickFromCameraRoll: async (options) =>
      globalThis.OUTLAP_DENY_CAMERA_ROLL
        ? { isDenied: true, files: [] }
        : pickers.pickFromCameraRoll(options),
    openSettings: async () => {},
  },
  passkeys,
  notifications,
  sharing,
  DateTimePicker,
  SheetTextInput: TextInput,
};
