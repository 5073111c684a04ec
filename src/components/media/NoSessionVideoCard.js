import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { useRecord, useRecords } from '../../hooks/useRecords';
import { linkAsset } from '../../store/thunks/mediaAssets';
import { formatDateTime, formatDuration, joinParts } from '../../utils/format';
import { Button, Card, Column, IconCircle, Row, SelectSheet, Text } from '../common';

/** Offers to upload a session's first video, or to link one that belongs to no session yet. */
export function NoSessionVideoCard({ sessionId, onUpload }) {
  const dispatch = useDispatch();
  const session = useRecord('session', sessionId);
  const [isChoosing, setIsChoosing] = useState(false);
  const videos = useRecords('mediaAsset')
    .filter((asset) => asset.kind === 'video' && !asset.clip && !asset.sessionId)
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt));

  const [linkVideo] = useAction((assetId) => {
    const video = videos.find(({ id }) => id === assetId);
    return dispatch(linkAsset(video, { eventId: session.eventId, sessionId }));
  });

  return (
    <Card>
      <Row gap="md">
        <IconCircle name="videocam-outline" size={48} />
        <Column isFlexible>
          <Text role="heading" variant="cardTitle">
            No video yet
          </Text>
          <Text variant="secondary" color="textMuted">
            Add the onboard to watch it with the laps. You can mark clips already.
          </Text>
        </Column>
      </Row>
      <Row align="stretch">
        {videos.length > 0 && (
          <Button
            label="From the library"
            variant="secondary"
            isCompact
            isFlexible
            onPress={() => setIsChoosing(true)}
          />
        )}
        <Button label="Upload video" isCompact isFlexible onPress={onUpload} />
      </Row>
      <SelectSheet
        title="Link a video"
        options={videos.map(({ id, name, durationSec, createdAt }) => ({
          value: id,
          label: name,
          subtitle: joinParts(
            durationSec && formatDuration(durationSec),
            formatDateTime(createdAt),
          ),
        }))}
        isOpen={isChoosing}
        onChange={linkVideo}
        onClose={() => setIsChoosing(false)}
      />
    </Card>
  );
}
