import {
  formatFieldValue,
  getFieldSymbol,
  getFieldValue,
  getLeafLabel,
  getLeafPath,
  POSITION_LABELS,
} from '@outlap/domain/setup';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useUnits } from '../../../hooks/useUnits';
import { selectReferenceSections } from '../../../store/selectors/sheetDrafts';
import { createUseStyles, RADII, SPACING } from '../../../theme';
import { Icon, Row, Text } from '../../common';
import { useFieldValue, useSheetEditor } from '../SheetEditorContext';

/** Returns `was 1.60` for a field that differs from its baseline, and otherwise undefined. */
export function useChangeText(field, position) {
  const units = useUnits();
  const { sheetId, timezone } = useSheetEditor();
  const path = getLeafPath(field, position);
  const value = useFieldValue(path);
  const referenceValue = useSelector((state) =>
    getFieldValue(selectReferenceSections(state, sheetId), path),
  );
  if (field.copy === 'never' || value === referenceValue) {
    return undefined;
  }
  return referenceValue === null
    ? 'new'
    : `was ${formatFieldValue(field, referenceValue, units, { hasSymbol: false, timezone })}`;
}

export function FieldProblem({ problem }) {
  return (
    problem && (
      <Row gap="xs" align="flex-start" role="alert">
        <Icon name="alert-circle" size={15} color={problem.tone} />
        <Text variant="caption" color={problem.tone} style={{ flex: 1 }}>
          {problem.message}
        </Text>
      </Row>
    )
  );
}

/** The frame of one value. It turns amber while `changeText` is set. */
export function FieldTile({ field, position, changeText, problem, accessory, children }) {
  const styles = useTileStyles();
  const units = useUnits();
  const changeLabel = changeText && (
    <Text
      aria-label={`${getLeafLabel(field, position)} changed, ${changeText}`}
      variant="caption"
      color="warning"
      numberOfLines={1}
      style={position ? styles.trailing : styles.note}
    >
      {changeText}
    </Text>
  );

  return (
    <View style={[styles.tile, changeText && styles.changedTile]}>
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
        {position && changeLabel}
      </Row>
      {children}
      {!position && changeLabel}
      {!position && !changeText && field.hint && (
        <Text variant="caption" color="textMuted" style={[styles.note, styles.hint]}>
          {field.hint}
        </Text>
      )}
      <FieldProblem problem={problem} />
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
