import { useState } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme';
import { IconButton } from './Button';
import { Field, useFieldStyles } from './Field';
import { Icon } from './Icon';
import { Input } from './Input';

const TRAILING_BUTTON_STYLE = { marginRight: -12 };

/** `onChange` receives the text. Other props go to the TextInput. */
export function TextField({
  label,
  error,
  hint,
  icon,
  isFlexible,
  isPassword = false,
  onChange,
  onBlur,
  ...inputProps
}) {
  const styles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field label={label} error={error} hint={hint} isFlexible={isFlexible}>
      <View style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
        {icon && <Icon name={icon} size={18} color="textMuted" />}
        <Input
          label={label}
          secureTextEntry={isPassword && !isRevealed}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...(isPassword && { autoCapitalize: 'none', autoCorrect: false })}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            label={isRevealed ? 'Hide password' : 'Show password'}
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            color="textMuted"
            onPress={() => setIsRevealed(!isRevealed)}
            style={TRAILING_BUTTON_STYLE}
          />
        )}
      </View>
    </Field>
  );
}

export function SearchField({ label, value, onChange, ...inputProps }) {
  const styles = useFieldStyles();
  return (
    <View style={[styles.box, { minHeight: MIN_TOUCH_SIZE + 3 }]}>
      <Icon name="search" size={18} color="textMuted" />
      <Input
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...inputProps}
      />
      {value ? (
        <IconButton
          label="Clear search"
          icon="close-circle"
          size={18}
          color="textMuted"
          onPress={() => onChange('')}
          style={TRAILING_BUTTON_STYLE}
        />
      ) : null}
    </View>
  );
}
