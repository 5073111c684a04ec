import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { createUseStyles, RADII, SPACING, useTheme } from '../../theme';
import { Column, IconButton, Row, TextField } from '../common';

// The height of a field's label, which the button stands below.
const LABEL_HEIGHT = 21;

function CatalogPicker({ label, options, value, onChange }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.pickerFrame}>
      <Picker
        accessibilityLabel={`${label} catalog`}
        prompt={label}
        selectedValue={options.includes(value) ? value : ''}
        onValueChange={(option) => option && onChange(option)}
        dropdownIconColor={colors.textMuted}
        itemStyle={styles.pickerItem}
        style={styles.picker}
      >
        <Picker.Item label="Choose…" value="" />
        {options.map((option) => (
          <Picker.Item key={option} label={option} value={option} />
        ))}
      </Picker>
    </View>
  );
}

/** A text field whose value can also be picked from `options`. `onPick` follows a picked change. */
export function CatalogField({ label, options, value, onChange, onPick, ...textFieldProps }) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const hasOptions = options.length > 0;

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  function pickOption(option) {
    if (option !== value) {
      onChange(option);
      onPick?.();
    }
  }

  return (
    <Column gap="sm">
      <Row align="flex-start">
        <TextField
          isFlexible
          label={label}
          value={value}
          onChange={onChange}
          placeholder={
            hasOptions ? 'Type, or pick from the catalog' : `Type the ${label.toLowerCase()}`
          }
          autoCorrect={false}
          {...textFieldProps}
        />
        {hasOptions && (
          <IconButton
            label={`Pick ${label.toLowerCase()} from the catalog`}
            aria-expanded={isOpen}
            icon={isOpen ? 'chevron-up' : 'list'}
            color="primary"
            onPress={togglePicker}
            style={styles.button}
          />
        )}
      </Row>
      {isOpen && hasOptions && (
        <CatalogPicker label={label} options={options} value={value} onChange={pickOption} />
      )}
    </Column>
  );
}

const useStyles = createUseStyles((colors) => ({
  button: {
    width: 52,
    height: 52,
    marginTop: LABEL_HEIGHT,
    borderRadius: RADII.input,
    backgroundColor: colors.primaryTint,
  },
  pickerFrame: {
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.input,
    backgroundColor: colors.fill,
  },
  picker: {
    minHeight: 52,
    borderWidth: 0,
    fontSize: 16,
    color: colors.text,
    backgroundColor: colors.fill,
  },
  pickerItem: { color: colors.text },
}));
