import moment from 'moment';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useAdapters } from '../../hooks/useAdapters';
import { useTheme } from '../../theme';
import { formatDate } from '../../utils/format';
import { Field, FieldButton } from './Field';

const MODES = {
  date: { icon: 'calendar-outline', placeholder: 'Choose a date', format: 'YYYY-MM-DD' },
  time: { icon: 'time-outline', placeholder: 'Choose a time', format: 'HH:mm' },
};

/**
 * `value` is wall-clock text, `YYYY-MM-DD` or `HH:mm`; the caller applies the timezone. Give it the
 * full width, because iOS opens its picker below the field.
 */
export function DateTimeField({ label, mode = 'date', value, onChange, disabled, ...fieldProps }) {
  const { DateTimePicker, clock } = useAdapters();
  const { scheme } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const { icon, placeholder, format } = MODES[mode];

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <Field label={label} {...fieldProps}>
      <FieldButton
        label={label}
        text={value && mode === 'date' ? formatDate(value) : value}
        placeholder={placeholder}
        icon={icon}
        hasError={Boolean(fieldProps.error)}
        disabled={disabled}
        onPress={togglePicker}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          label={label}
          value={value || moment(clock.now()).format(format)}
          isEmpty={!value}
          colorScheme={scheme}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
