import { shallowEqual, useSelector } from 'react-redux';
import { getSessionName } from '../../config/labels';
import { useNow } from '../../hooks/useNow';
import { useRecord } from '../../hooks/useRecords';
import { selectDueItems, selectRaisedItems } from '../../store/selectors/actionItems';
import { joinParts } from '../../utils/format';
import { ActionItemGroup, toDueRow } from './ActionItemGroup';

function describeOrigin({ source, dueSession }, session) {
  if (dueSession.id !== session.id) {
    return `open since ${getSessionName(dueSession)}`;
  }
  return source.id === session.id ? undefined : `from ${getSessionName(source)}`;
}

/** The action items to do before a session, with those carried over from earlier ones. */
export function ActionItemList({ sessionId, labelPrefix, isHiddenWhenEmpty = false, onEditItem }) {
  const nowMs = useNow();
  const session = useRecord('session', sessionId);
  const entries = useSelector((state) => selectDueItems(state, sessionId, nowMs), shallowEqual);
  if (!session || (isHiddenWhenEmpty && entries.length === 0)) {
    return null;
  }
  return (
    <ActionItemGroup
      label={joinParts(labelPrefix, `Before ${getSessionName(session)}`)}
      newItem={{ sessionId, dueSessionId: sessionId }}
      onEditItem={onEditItem}
      rows={entries.map((entry) => ({
        item: entry.item,
        detail: describeOrigin(entry, session),
        dueSessionId: sessionId,
      }))}
    />
  );
}

/** The action items that came out of a session's debrief. */
export function RaisedActionItemList({ sessionId }) {
  const nowMs = useNow();
  const entries = useSelector((state) => selectRaisedItems(state, sessionId, nowMs), shallowEqual);
  return (
    <ActionItemGroup
      label="Jobs from this run"
      newItem={{ sessionId }}
      rows={entries.map(toDueRow)}
    />
  );
}
