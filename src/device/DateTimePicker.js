import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

// Dates use noon and times a fixed winter day, so that no clock change can shift either.
const MODES = {
  date: { format: 'YYYY-MM-DD', toDate: (value) => moment(`${value}T12:00`).toDate() },
  time: { format: 'HH:mm', toDate: (value) => moment(`2001-01-15T${value}`).toDate() },
};

// The library's component would reset the open dialog to `value` on every render.
function DialogPicker({ mode, value, onChange, onClose }) {
  const { format, toDate } = MODES[mode];
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: toDate(value),
      is24Hour: true,
      onDismiss: onClose,
      onValueChange(_event, date) {
        onClose();
        onChange(moment(date).format(format));
      },
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);
  return null;
}

function InlinePicker({ mode, value, isEmpty, label, colorScheme, onChange }) {
  const { format, toDate } = MODES[mode];

  // The picker reports only changes, so an empty field could not take the value that it opens with.
  const fillEmptyField = useEffectEvent(() => isEmpty && onChange(value));
  useEffect(() => {
    fillEmptyField();
  }, []);

  return (
    <NativeDateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      themeVariant={colorScheme}
      value={toDate(value)}
      onValueChange={(_event, date) => onChange(moment(date).format(format))}
    />
  );
}

/** Picks a wall-clock `value`: `YYYY-MM-DD` or `HH:mm`. With `isEmpty`, `value` is a suggestion. */
export const DateTimePicker = Platform.OS === 'android' ? DialogPicker : InlinePicker;
