import { View } from 'react-native';
import { createUseStyles, RADII } from '../../../theme';
import { IconButton, Input, Text, Touchable } from '../../common';
import { useSheetEditor } from '../SheetEditorContext';
import { FieldTile, useTileStyles } from './FieldTile';
import { useChangeText } from './useChangeText';
import { useNumberField } from './useNumberField';

// The buttons narrow on a small phone. These extend their touch area outward to 44 points.
const STEP_HIT_SLOPS = { Decrease: { left: 10 }, Increase: { right: 10 } };
const SIGN_HIT_SLOP = { top: 16, bottom: 6, left: 8, right: 8 };

/** A number with steppers. `children` follow the input. */
export function NumberTile({ field, position, isMirrored, children }) {
  const styles = useStyles();
  const tileStyles = useTileStyles();
  const { isEditable } = useSheetEditor();
  const changeText = useChangeText(field, position);
  const { label, validation, stepValue, toggleSign, inputProps } = useNumberField({
    field,
    position,
    isMirrored,
  });

  const textLength = inputProps.value.length;

  const renderStepButton = (verb, icon, direction) =>
    isEditable && (
      <IconButton
        hasHaptics
        label={`${verb} ${label}`}
        icon={icon}
        size={20}
        hitSlop={STEP_HIT_SLOPS[verb]}
        style={styles.stepButton}
        onPress={() => stepValue(direction)}
      />
    );

  const signButton = isEditable && field.min < 0 && (
    <Touchable
      hasHaptics
      label={`Change the sign of ${label}`}
      hitSlop={SIGN_HIT_SLOP}
      style={styles.signButton}
      onPress={toggleSign}
    >
      <Text variant="secondaryStrong" color="primary">
        ±
      </Text>
    </Touchable>
  );

  return (
    <FieldTile
      field={field}
      position={position}
      changeText={changeText}
      validation={validation}
      accessory={signButton}
    >
      <View style={[tileStyles.control, changeText && tileStyles.changedControl]}>
        {renderStepButton('Decrease', 'remove', -1)}
        <Input
          {...inputProps}
          maxFontSizeMultiplier={1.2}
          style={[
            styles.input,
            textLength === 5 && styles.mediumInput,
            textLength > 5 && styles.longInput,
            textLength === 0 && styles.emptyInput,
          ]}
        />
        {renderStepButton('Increase', 'add', 1)}
      </View>
      {children}
    </FieldTile>
  );
}

const useStyles = createUseStyles((colors) => ({
  stepButton: { flexShrink: 1, minWidth: 34 },
  signButton: {
    width: 28,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.small,
    backgroundColor: colors.primaryTint,
  },
  input: {
    flexGrow: 1,
    flexShrink: 0,
    width: 60,
    alignSelf: 'stretch',
    textAlign: 'center',
    fontSize: 22,
    fontWeight: '800',
    letterSpacing: -0.5,
    fontVariant: ['tabular-nums'],
  },
  mediumInput: { fontSize: 19 },
  longInput: { fontSize: 16 },
  emptyInput: { fontSize: 15, fontWeight: '400', letterSpacing: 0 },
}));
