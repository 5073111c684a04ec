import { zodResolver } from '@hookform/resolvers/zod';
import { getEntity } from '@outlap/domain/entities';
import { useForm, useWatch } from 'react-hook-form';
import { Button, FormField, Sheet, SwitchRow, Text } from '../common';
import { PlaybackTimeField } from './PlaybackTimeField';

const { createSchema, defaults } = getEntity('postReview');

/**
 * Asks for the comment of a rejection. It stays mounted while closed, so that the sponsor can
 * replay the video without losing their text. `getPlayerTimeSec` gives the initial `atSec`.
 */
export function RejectSheet({ post, isOpen, isSaving, getPlayerTimeSec, onReject, onClose }) {
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createSchema),
    defaultValues: {
      ...defaults,
      postId: post.id,
      contentVersion: post.contentVersion,
      decision: 'reject',
    },
  });
  const atSec = useWatch({ control, name: 'atSec' });
  const setAtSec = (timeSec) => setValue('atSec', timeSec);
  const submitRejection = handleSubmit(({ comment }) => onReject({ comment, atSec }));

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Ask for changes"
      footer={
        <Button
          isFlexible
          variant="danger"
          label="Reject post"
          isLoading={isSaving}
          onPress={submitRejection}
        />
      }
    >
      <Text color="textMuted">The post goes back to the team with your comment.</Text>
      <FormField
        control={control}
        name="comment"
        label="Comment"
        placeholder="What should the team change?"
        multiline
      />
      {post.media.kind === 'video' && (
        <SwitchRow
          title="Point to a moment"
          subtitle="Starts where you paused the video"
          value={atSec !== null}
          onChange={(isOn) => setAtSec(isOn ? Math.floor(getPlayerTimeSec()) : null)}
        />
      )}
      {atSec !== null && (
        <PlaybackTimeField value={atSec} durationSec={post.media.durationSec} onChange={setAtSec} />
      )}
    </Sheet>
  );
}
