import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { File } from 'expo-file-system';
import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { notifications } from './notifications';
import { createPickers } from './pickers';
import { portableAdapters } from './portableAdapters';
import { secureStore } from './secureStore';
import { sharing } from './sharing';

/** The adapters that every phone has, in Expo Go too. */
export const phoneAdapters = {
  ...portableAdapters,
  secureStore,
  files,
  // A picker may report the size of the original, and not of the copy that it returns.
  pickers: createPickers((uri) => new File(uri).size),
  notifications,
  sharing,
  DateTimePicker,
  SheetTextInput: BottomSheetTextInput,
};
