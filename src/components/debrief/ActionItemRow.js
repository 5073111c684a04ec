import { shallowEqual, useSelector } from 'react-redux';
import { ACTION_KIND_LABELS } from '../../config/debriefLabels';
import { getMemberName } from '../../config/labels';
import { useInstantSave } from '../../hooks/useInstantSave';
import { useRecord } from '../../hooks/useRecords';
import { useSetupFormat } from '../../hooks/useSetupFormat';
import { selectChangeLog } from '../../store/selectors/setups';
import { setActionItemDone } from '../../store/thunks/debriefs';
import { createUseStyles, MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { formatSetupChange } from '../../utils/debriefFormat';
import { joinParts } from '../../utils/format';
import { Avatar, Column, Icon, IconButton, RecordSyncBadge, Row, Text, Touchable } from '../common';

function ChangeLink({ change, onPress }) {
  const styles = useStyles();
  const setupFormat = useSetupFormat();
  const color = change ? 'warning' : 'primary';
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Icon name="link-outline" size={16} color={color} />
      <Text variant="secondaryStrong" color={color} style={{ flex: 1 }}>
        {change ? formatSetupChange(change, setupFormat) : 'Link the setup change'}
      </Text>
    </Touchable>
  );
}

/** Ticking it records it as done for `dueSessionId`, whose sheet offers the changes to link. */
export function ActionItemRow({ item, detail, dueSessionId, onEdit, onLinkChange }) {
  const styles = useStyles();
  const saveEdit = useInstantSave();
  const owner = useRecord('member', item.ownerMemberId);
  const linkedChange = useRecord('setupChange', item.setupChangeId);
  const changes = useSelector((state) => selectChangeLog(state, dueSessionId), shallowEqual);
  const isLinkable = item.kind === 'setup' && changes.length > 0;
  const ownerName = item.ownerMemberId && getMemberName(owner);

  async function toggleDone() {
    await saveEdit(setActionItemDone(item, !item.isDone, dueSessionId));
    if (!item.isDone && isLinkable) {
      onLinkChange();
    }
  }

  return (
    <Column>
      <Row gap="xs">
        <IconButton
          hasHaptics
          role="checkbox"
          aria-checked={item.isDone}
          label={item.text}
          icon={item.isDone ? 'checkmark-circle' : 'ellipse-outline'}
          color={item.isDone ? 'success' : 'textMuted'}
          size={24}
          onPress={toggleDone}
          style={styles.checkbox}
        />
        <Touchable
          label={joinParts(`Edit ${item.text}`, ownerName, detail)}
          onPress={onEdit}
          style={styles.content}
        >
          <Column isFlexible align="flex-start">
            <Text color={item.isDone ? 'textMuted' : 'text'} style={item.isDone && styles.done}>
              {item.text}
            </Text>
            <Text variant="secondary" color="textMuted">
              {joinParts(ACTION_KIND_LABELS[item.kind], detail)}
            </Text>
            <RecordSyncBadge entity="actionItem" id={item.id} />
          </Column>
          {ownerName ? <Avatar name={ownerName} size={30} /> : null}
        </Touchable>
      </Row>
      {item.isDone && (linkedChange || isLinkable) && (
        <ChangeLink change={linkedChange} onPress={onLinkChange} />
      )}
    </Column>
  );
}

const useStyles = createUseStyles(() => ({
  checkbox: { marginLeft: -10 },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  done: { textDecorationLine: 'line-through' },
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: -SPACING.sm,
    marginLeft: MIN_TOUCH_SIZE - 6,
  },
}));
