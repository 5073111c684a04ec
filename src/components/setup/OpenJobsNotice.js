import { useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { useNow } from '../../hooks/useNow';
import { selectDueItems } from '../../store/selectors/actionItems';
import { formatCount } from '../../utils/format';
import { Button, Notice } from '../common';
import { ActionItemList } from '../debrief/ActionItemList';

/** One line for the jobs that are due before the session. It expands into their list. */
export function OpenJobsNotice({ sessionId }) {
  const now = useNow();
  const [isExpanded, setIsExpanded] = useState(false);
  const entries = useSelector((state) => selectDueItems(state, sessionId, now), shallowEqual);
  const openCount = entries.filter(({ item }) => !item.isDone).length;

  if (isExpanded) {
    return (
      <>
        <ActionItemList sessionId={sessionId} />
        <Button variant="link" label="Hide the jobs" onPress={() => setIsExpanded(false)} />
      </>
    );
  }
  return (
    entries.length > 0 && (
      <Notice
        tone={openCount > 0 ? 'primary' : 'success'}
        icon="hammer-outline"
        title={`${openCount > 0 ? `${formatCount(openCount, 'job')} to do` : 'All jobs done'} before this session`}
        onPress={() => setIsExpanded(true)}
      />
    )
  );
}
