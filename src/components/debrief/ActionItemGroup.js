import { useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { useInstantSave } from '../../hooks/useInstantSave';
import { useRecord } from '../../hooks/useRecords';
import { useSetupFormat } from '../../hooks/useSetupFormat';
import { selectChangeLog } from '../../store/selectors/setups';
import { updateRecord } from '../../store/thunks/edits';
import { formatDueSession, formatSetupChange } from '../../utils/debriefFormat';
import { Icon, ListGroup, ListRow, SectionLabel, SelectSheet } from '../common';
import { ActionItemRow } from './ActionItemRow';
import { ActionItemSheet } from './ActionItemSheet';

function ChangePicker({ itemId, onClose }) {
  const saveEdit = useInstantSave();
  const setupFormat = useSetupFormat();
  const item = useRecord('actionItem', itemId);
  const changes = useSelector(
    (state) => selectChangeLog(state, item?.dueSessionId ?? undefined),
    shallowEqual,
  );
  const options = changes.map((change) => ({
    value: change.id,
    label: formatSetupChange(change, setupFormat),
    subtitle: change.reason,
  }));
  return (
    <SelectSheet
      isOpen
      title="Which change closed it?"
      options={[...options, { value: null, label: 'None of these' }]}
      value={item?.setupChangeId ?? undefined}
      onChange={(setupChangeId) => saveEdit(updateRecord('actionItem', itemId, { setupChangeId }))}
      onClose={onClose}
    />
  );
}

/** Returns the row of a scheduled item, which names its due session. */
export function toDueRow({ item, dueSession }) {
  return { item, detail: `before ${formatDueSession(dueSession)}`, dueSessionId: dueSession?.id };
}

/**
 * A checklist of `rows`, each `{ item, detail, dueSessionId }`. A `newItem` enables adding. A parent
 * that may unmount the list during an edit passes `onEditItem`, and renders the form itself.
 */
export function ActionItemGroup({ label, rows, newItem, onEditItem }) {
  const [editedItem, setEditedItem] = useState();
  const editItem = onEditItem ?? setEditedItem;
  const [linkedItemId, setLinkedItemId] = useState();
  const doneCount = rows.filter(({ item }) => item.isDone).length;

  return (
    <>
      <SectionLabel
        label={label}
        icon="construct-outline"
        detail={rows.length > 0 ? `${doneCount} of ${rows.length} done` : undefined}
      />
      <ListGroup>
        {rows.map((row) => (
          <ActionItemRow
            key={row.item.id}
            {...row}
            onEdit={() => editItem(row.item)}
            onLinkChange={() => setLinkedItemId(row.item.id)}
          />
        ))}
        {newItem && (
          <ListRow
            title="Add a job"
            titleColor="primary"
            leading={<Icon name="add" size={24} color="primary" />}
            trailing={null}
            onPress={() => editItem(newItem)}
          />
        )}
      </ListGroup>
      {editedItem && <ActionItemSheet item={editedItem} onClose={() => setEditedItem()} />}
      {linkedItemId && <ChangePicker itemId={linkedItemId} onClose={() => setLinkedItemId()} />}
    </>
  );
}
