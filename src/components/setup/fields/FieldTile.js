import {
  formatFieldValue,
  getFieldSymbol,
  getLeafLabel,
  getLeafPath,
  POSITION_LABELS,
} from '@outlap/domain/setup';
import { useWindowDimensions, View } from 'react-native';
import { useUnits } from '../../../hooks/useUnits';
import { createUseStyles, RADII, SPACING } from '../../../theme';
import { Icon, Row, Text } from '../../common';
import { useFieldValue, useSheetEditor } from '../SheetEditorContext';
import { useLastReadings } from './useLastReadings';

// Below this window width, the padding shrinks so that three 44-point inputs fit in half a row.
const MIN_WIDE_WIDTH = 360;

export function ValidationMessage({ validation }) {
  const styles = useTileStyles();
  return (
    validation && (
      <Row gap="xs" align="flex-start" role="alert" style={styles.note}>
        <Icon name="alert-circle" size={15} color={validation.tone} />
        <Text variant="caption" color={validation.tone} style={{ flex: 1 }}>
          {validation.message}
        </Text>
      </Row>
    )
  );
}

/** An empty reading's last value. A PositionGrid names the source run once for all its tiles. */
function LastReadingHint({ field, position }) {
  const styles = useTileStyles();
  const units = useUnits();
  const { timezone } = useSheetEditor();
  const path = getLeafPath(field, position);
  const value = useFieldValue(path);
  const { getLastValue, sourceText } = useLastReadings([field]);
  if (value !== null || getLastValue(path) === null) {
    return null;
  }
  const text = formatFieldValue(field, getLastValue(path), units, { hasSymbol: false, timezone });
  return (
    <Text
      aria-label={`${getLeafLabel(field, position)} was ${text} in ${sourceText}`}
      variant="caption"
      color="textMuted"
      numberOfLines={position ? 1 : 3}
      style={[position ? styles.trailing : styles.note, styles.hint]}
    >
      {position ? `last ${text}` : `Last ${text} in ${sourceText}`}
    </Text>
  );
}

/** The frame of one value. It turns amber while `changeText` is set. */
export function FieldTile({ field, position, changeText, validation, accessory, children }) {
  const styles = useTileStyles();
  const units = useUnits();
  const isNarrow = useWindowDimensions().width < MIN_WIDE_WIDTH;
  const comparison = changeText ? (
    <Text
      aria-label={`${getLeafLabel(field, position)} changed, ${changeText}`}
      variant="caption"
      color="warning"
      numberOfLines={1}
      style={position ? styles.trailing : styles.note}
    >
      {changeText}
    </Text>
  ) : (
    field.copy === 'never' && <LastReadingHint field={field} position={position} />
  );

  return (
    <View style={[styles.tile, isNarrow && styles.narrowTile, changeText && styles.changedTile]}>
      <Row gap="xs" style={styles.header}>
        <Text
          variant={position ? 'label' : 'secondaryStrong'}
          color={position ? 'textMuted' : 'text'}
          style={!position && styles.label}
        >
          {position ? POSITION_LABELS[position] : field.label}
        </Text>
        {!position && field.type === 'number' && (
          <Text variant="caption" color="textMuted">
            {getFieldSymbol(field, units)}
          </Text>
        )}
        {accessory}
        {position && comparison}
      </Row>
      {children}
      {!position && comparison}
      {!position && !changeText && field.hint && (
        <Text variant="caption" color="textMuted" style={[styles.note, styles.hint]}>
          {field.hint}
        </Text>
      )}
      <ValidationMessage validation={validation} />
    </View>
  );
}

export const useTileStyles = createUseStyles((colors) => ({
  tile: {
    flex: 1,
    minWidth: 0,
    gap: 6,
    padding: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  narrowTile: { paddingHorizontal: 5, paddingBottom: 5 },
  changedTile: { borderColor: colors.warning, backgroundColor: colors.warningTint },
  header: { minHeight: 22, paddingHorizontal: SPACING.xs },
  label: { flex: 1 },
  trailing: { flex: 1, textAlign: 'right' },
  note: { paddingHorizontal: SPACING.xs },
  hint: { fontWeight: '400' },
  control: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.input,
    backgroundColor: colors.fill,
  },
  changedControl: { backgroundColor: colors.card },
}));
