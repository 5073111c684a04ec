import { getPathSection, SECTION_LABELS, SECTION_NAMES } from '@outlap/domain/setup';
import { Fragment } from 'react';
import { View } from 'react-native';
import { useSetupFormat } from '../../hooks/useSetupFormat';
import { createUseStyles, SPACING } from '../../theme';
import { Divider, Icon, Row, SectionLabel, Text } from '../common';
import { SECTION_ICONS } from './sectionIcons';

/** One field with its old and new value. `isComparison` drops the strike-through of the old one. */
export function SetupDiffRow({ change, detail, action, timezone, isComparison = false }) {
  const styles = useStyles();
  const { getLabel, formatValue } = useSetupFormat(timezone);
  const { path, oldValue, newValue } = change;
  const label = getLabel(path);
  const oldText = formatValue(path, oldValue, { hasSymbol: newValue === null });
  const newText = formatValue(path, newValue);

  return (
    <Row gap="xs">
      <View
        accessible
        aria-label={[`${label}: from ${oldText} to ${newText}`, detail].filter(Boolean).join(', ')}
        style={styles.content}
      >
        <Row isWrapping justify="flex-end" style={styles.line}>
          <Text variant="bodyStrong" style={styles.label}>
            {label}
          </Text>
          <Row gap="xs" style={styles.values}>
            <Text
              color="textMuted"
              numberOfLines={3}
              style={[styles.value, oldValue !== null && !isComparison && styles.replaced]}
            >
              {oldText}
            </Text>
            <Icon name="arrow-forward" size={14} color="textMuted" />
            <Text variant="bodyStrong" color="warning" numberOfLines={3} style={styles.value}>
              {newText}
            </Text>
          </Row>
        </Row>
        {detail ? (
          <Text variant="secondary" color="textMuted">
            {detail}
          </Text>
        ) : null}
      </View>
      {action}
    </Row>
  );
}

/**
 * Lists `changes` (`{ path, oldValue, newValue }`) by section, without a card around them.
 * `getDetail(change)` gives a second line, and `renderAction(change)` a trailing button.
 */
export function SetupDiffList({
  changes,
  emptyMessage = 'No setup changes.',
  getDetail,
  renderAction,
  ...rowProps
}) {
  if (changes.length === 0) {
    return <Text color="textMuted">{emptyMessage}</Text>;
  }
  return SECTION_NAMES.map((section) => {
    const sectionChanges = changes.filter((change) => getPathSection(change.path) === section);
    return (
      sectionChanges.length > 0 && (
        <View key={section}>
          <SectionLabel icon={SECTION_ICONS[section]} label={SECTION_LABELS[section]} />
          {sectionChanges.map((change, index) => (
            <Fragment key={change.path}>
              {index > 0 && <Divider />}
              <SetupDiffRow
                change={change}
                detail={getDetail?.(change)}
                action={renderAction?.(change)}
                {...rowProps}
              />
            </Fragment>
          ))}
        </View>
      )
    );
  });
}

const useStyles = createUseStyles(() => ({
  content: { flex: 1, minHeight: 48, justifyContent: 'center', paddingVertical: SPACING.sm },
  line: { rowGap: 0 },
  label: { flexGrow: 1, flexShrink: 1 },
  values: { maxWidth: '100%' },
  value: { flexShrink: 1 },
  replaced: { textDecorationLine: 'line-through' },
}));
