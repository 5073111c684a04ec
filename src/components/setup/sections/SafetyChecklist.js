import {
  getItemNotePath,
  getItemStatusPath,
  listSafetyItems,
  MAX_TEXT_LENGTH,
  STATUS_LABELS,
} from '@outlap/domain/setup';
import { Fragment, memo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { selectChangeLog } from '../../../store/selectors/setups';
import { createUseStyles, MIN_TOUCH_SIZE, RADII, SPACING, useTheme } from '../../../theme';
import {
  Column,
  Icon,
  ListGroup,
  Row,
  SectionLabel,
  Text,
  TextField,
  Touchable,
} from '../../common';
import { selectChangeAuthor } from '../changeDetails';
import { useFieldValue, useSheetEditor } from '../SheetEditorContext';

const CHOICES = [
  { status: 'notApplicable', tone: 'neutral' },
  { status: 'fail', tone: 'danger', icon: 'close' },
  { status: 'pass', tone: 'success', icon: 'checkmark' },
];

function StatusButton({ item, choice: { status, tone, icon }, isSelected, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isSelected ? 'card' : 'textMuted';
  return (
    <Touchable
      hasHaptics
      role="radio"
      aria-checked={isSelected}
      label={`${item.label}: ${STATUS_LABELS[status]}`}
      style={[styles.choice, isSelected && { backgroundColor: colors[tone] }]}
      onPress={onPress}
    >
      {icon ? (
        <Icon name={icon} size={22} color={color} />
      ) : (
        <Text variant="caption" color={color} maxFontSizeMultiplier={1.2}>
          {STATUS_LABELS[status]}
        </Text>
      )}
    </Touchable>
  );
}

/** A long name is cut short, and the time moves to a second line. */
function CheckAuthor({ name, timeText }) {
  return (
    <Row isWrapping style={{ rowGap: 0 }}>
      <Text variant="secondary" color="textMuted" numberOfLines={1}>
        {name}
      </Text>
      <Text variant="secondary" color="textMuted" style={{ flexShrink: 1 }}>
        {timeText}
      </Text>
    </Row>
  );
}

const ChecklistRow = memo(function ChecklistRow({ item }) {
  const styles = useStyles();
  const { sheetId, timezone, editFields } = useSheetEditor();
  const [statusPath, notePath] = [getItemStatusPath(item), getItemNotePath(item)];
  const status = useFieldValue(statusPath);
  const note = useFieldValue(notePath);
  // The author and time come from the change log, so no payload can name another member.
  const author = useSelector((state) => {
    const change = selectChangeLog(state, sheetId).find(({ path }) => path === statusPath);
    return status && change?.newValue === status && selectChangeAuthor(state, change, timezone);
  }, shallowEqual);

  return (
    <Column gap="sm" style={styles.row}>
      <Row>
        <Column isFlexible>
          <Text variant="bodyStrong">{item.label}</Text>
          {author ? (
            <CheckAuthor {...author} />
          ) : (
            <Text variant="secondary" color="textMuted">
              {item.detail}
            </Text>
          )}
        </Column>
        <Row gap="xs" role="radiogroup" aria-label={item.label}>
          {CHOICES.map((choice) => (
            <StatusButton
              key={choice.status}
              item={item}
              choice={choice}
              isSelected={choice.status === status}
              onPress={() =>
                editFields([
                  { path: statusPath, newValue: choice.status === status ? null : choice.status },
                ])
              }
            />
          ))}
        </Row>
      </Row>
      {(status === 'fail' || note !== null) && (
        <TextField
          label={`${item.label} note`}
          placeholder="What is wrong?"
          value={note ?? ''}
          maxLength={MAX_TEXT_LENGTH}
          onChange={(text) => editFields([{ path: notePath, newValue: text || null }])}
        />
      )}
    </Column>
  );
});

/** Each item is checked by itself. There is deliberately no way to pass them all at once. */
export function SafetyChecklist() {
  const items = listSafetyItems(useSheetEditor().vehicleType);
  return [...new Set(items.map((item) => item.group))].map((group) => (
    <Fragment key={group}>
      <SectionLabel label={group} />
      <ListGroup>
        {items
          .filter((item) => item.group === group)
          .map((item) => (
            <ChecklistRow key={item.id} item={item} />
          ))}
      </ListGroup>
    </Fragment>
  ));
}

const useStyles = createUseStyles((colors) => ({
  row: { paddingVertical: SPACING.sm },
  choice: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    backgroundColor: colors.fill,
  },
}));
