import { createContext, useContext } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useAdapters } from '../../hooks/useAdapters';
import { useTheme } from '../../theme';

export const IsInSheetContext = createContext(false);

const styles = StyleSheet.create({ input: { padding: 0, outlineWidth: 0, outlineStyle: 'solid' } });

/** A bare, themed text input. Inside a Sheet it lifts the sheet above the keyboard. */
export function Input({ label, style, ...props }) {
  const { colors, scheme } = useTheme();
  const { SheetTextInput } = useAdapters();
  const Component = useContext(IsInSheetContext) ? SheetTextInput : TextInput;
  return (
    <Component
      aria-label={label}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.textMuted}
      maxFontSizeMultiplier={1.6}
      style={[styles.input, { color: colors.text }, style]}
      {...props}
    />
  );
}
