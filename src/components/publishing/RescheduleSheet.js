import { isMissingTime } from '@outlap/domain/posts';
import { hasTierFeature } from '@outlap/domain/tiers';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { useTeam } from '../../hooks/useMember';
import { useNow } from '../../hooks/useNow';
import { submitPost } from '../../store/thunks/posts';
import { createTiming, findTimingProblem, getScheduledAt } from '../../utils/postTiming';
import { Button, Sheet } from '../common';
import { TimingFields } from './TimingFields';

/** Gives a submitted post another time, which keeps its approval. Mount it to open it. */
export function RescheduleSheet({ post, onClose }) {
  const dispatch = useDispatch();
  const nowMs = useNow();
  const canSchedule = hasTierFeature(useTeam().tier, 'scheduledPublishing');
  const [timing, setTiming] = useState(() => {
    const scheduledAt = Date.parse(post.scheduledAt) > nowMs ? post.scheduledAt : null;
    return { ...createTiming({ ...post, scheduledAt }, nowMs), isScheduled: canSchedule };
  });
  const problem = findTimingProblem(timing, nowMs);
  const isAwaitingApproval = post.state === 'awaiting_approval';

  const [saveTime, isSaving] = useAction(() => {
    onClose();
    return dispatch(
      submitPost(post, { scheduledAt: getScheduledAt(timing), timezone: timing.timezone }),
    );
  });

  const footer = (
    <Button
      isFlexible
      label={timing.isScheduled || isAwaitingApproval ? 'Save time' : 'Publish'}
      disabled={Boolean(problem)}
      isLoading={isSaving}
      onPress={saveTime}
    />
  );
  return (
    <Sheet
      isOpen
      title={isMissingTime(post) ? 'Pick a time' : 'Reschedule'}
      footer={footer}
      onClose={onClose}
    >
      <TimingFields
        value={timing}
        error={problem}
        isAwaitingApproval={isAwaitingApproval}
        onChange={setTiming}
      />
    </Sheet>
  );
}
