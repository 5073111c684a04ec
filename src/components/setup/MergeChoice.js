import { useSelector } from 'react-redux';
import { useSetupFormat } from '../../hooks/useSetupFormat';
import { selectChangeLog } from '../../store/selectors/setups';
import { createUseStyles, RADII, SPACING } from '../../theme';
import { joinParts } from '../../utils/format';
import { Card, Column, Icon, Row, Text, Touchable } from '../common';
import { selectChangeAuthorText } from './changeDetails';

/** Returns who set `path` to `value`, when and why. A queued change is the user's own. */
function selectMergeDetail(state, { sheetId, path, value, isQueued, timezone }) {
  const change = selectChangeLog(state, sheetId).find(
    (entry) =>
      entry.path === path && entry.newValue === value && (entry.version === 0) === isQueued,
  );
  return change && joinParts(selectChangeAuthorText(state, change, timezone), change.reason);
}

function MergeOption({ title, label, isSelected, onPress, ...source }) {
  const styles = useStyles();
  const { formatValue } = useSetupFormat(source.timezone);
  const detail = useSelector((state) => selectMergeDetail(state, source));
  const text = formatValue(source.path, source.value);
  return (
    <Touchable
      hasHaptics
      role="radio"
      aria-checked={isSelected}
      label={joinParts(`${label}, ${title.toLowerCase()}: ${text}`, detail)}
      style={[styles.option, isSelected && styles.selected]}
      onPress={onPress}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'primary' : 'textMuted'}
      />
      <Column isFlexible>
        <Text variant="label" color={isSelected ? 'primary' : 'textMuted'}>
          {title}
        </Text>
        <Text variant={text.length > 24 ? 'body' : 'heading'}>{text}</Text>
        {detail && (
          <Text variant="secondary" color={isSelected ? 'primary' : 'textMuted'}>
            {detail}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

/** One conflicting field. `choice` is `mine`, `theirs` or undefined. */
export function MergeChoice({ sheetId, field, timezone, choice, onChoose }) {
  const { path, base, mine, theirs } = field;
  const { getLabel, formatValue } = useSetupFormat(timezone);
  const label = getLabel(path);
  const optionProps = { sheetId, path, timezone, label };
  return (
    <Card role="radiogroup" aria-label={label} stripe={choice ? 'success' : 'warning'}>
      <Row isWrapping justify="space-between" gap="xs">
        <Text variant="cardTitle">{label}</Text>
        <Text variant="secondary" color="textMuted" numberOfLines={3}>
          Before: {formatValue(path, base)}
        </Text>
      </Row>
      <Column gap="sm">
        <MergeOption
          {...optionProps}
          isQueued
          title="Yours"
          value={mine}
          isSelected={choice === 'mine'}
          onPress={() => onChoose('mine')}
        />
        <MergeOption
          {...optionProps}
          isQueued={false}
          title="Theirs"
          value={theirs}
          isSelected={choice === 'theirs'}
          onPress={() => onChoose('theirs')}
        />
      </Column>
    </Card>
  );
}

const useStyles = createUseStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderWidth: 1.5,
    borderRadius: RADII.input,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  selected: { borderColor: colors.action, backgroundColor: colors.primaryTint },
}));
