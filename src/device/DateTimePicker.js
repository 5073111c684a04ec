import NativeDateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import { Platform } from 'react-native';

// Dates use noon and times a fixed winter day, so that no clock change can shift either.
const MODES = {
  date: { format: 'YYYY-MM-DD', toDate: (value) => moment(`${value}T12:00`).toDate() },
  time: { format: 'HH:mm', toDate: (value) => moment(`2001-01-15T${value}`).toDate() },
};

/** Picks a wall-clock `value`: `YYYY-MM-DD` or `HH:mm`. Android shows a dialog, iOS a view. */
export function DateTimePicker({ mode, value, label, colorScheme, onChange, onClose }) {
  const { format, toDate } = MODES[mode];
  const isDialog = Platform.OS === 'android';
  const inlineDisplay = mode === 'date' ? 'inline' : 'spinner';

  function handleValueChange(_event, date) {
    if (isDialog) {
      onClose();
    }
    onChange(moment(date).format(format));
  }

  return (
    <NativeDateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display={isDialog ? 'default' : inlineDisplay}
      themeVariant={colorScheme}
      is24Hour
      value={toDate(value)}
      onValueChange={handleValueChange}
      onDismiss={onClose}
    />
  );
}
