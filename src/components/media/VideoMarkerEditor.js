import { getMarkerSourceRange } from '@outlap/domain/media';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useAssetPlayback } from '../../hooks/useAssetPlayback';
import { createDefaultRange, useClipMarkerForm } from '../../hooks/useClipMarkerForm';
import { joinParts } from '../../utils/format';
import { formatSeconds } from '../../utils/mediaFormat';
import { parseTimecode } from '../../utils/timecode';
import { Button, Row } from '../common';
import { AssetPlayer } from './AssetPlayer';
import { ClipMarkerForm } from './ClipMarkerForm';
import { FrameStepper } from './FrameStepper';

/** Edits `marker` in the source time of `asset`, or creates one that starts at `startMs`. */
export function VideoMarkerEditor({ asset, marker, startMs }) {
  const durationMs = asset.source?.durationMs;
  const [initialRange] = useState(
    () =>
      (marker && getMarkerSourceRange(marker, asset)) ?? createDefaultRange(startMs, durationMs),
  );
  const { form, setTime } = useClipMarkerForm({ marker, initialRange, durationMs });
  const assetPlayback = useAssetPlayback(asset, { initialSourceMs: initialRange.inMs });
  const { getSourceMs, playSource, isAvailable } = assetPlayback;
  const [inMs, outMs] = useWatch({ control: form.control, name: ['timeIn', 'timeOut'] }).map(
    parseTimecode,
  );
  const isRangeValid = inMs !== null && outMs > inMs;

  function setTimeIn() {
    const sourceMs = getSourceMs();
    setTime('timeIn', sourceMs);
    if (outMs <= sourceMs) {
      setTime('timeOut', createDefaultRange(sourceMs, durationMs).outMs);
    }
  }

  const playClip = () =>
    form.handleSubmit(({ timeIn, timeOut }) => playSource({ inMs: timeIn, outMs: timeOut }))();
  const buttonProps = {
    variant: 'tinted',
    isCompact: true,
    isFlexible: true,
    hasHaptics: true,
    disabled: !isAvailable,
  };

  return (
    <ClipMarkerForm
      form={form}
      marker={marker}
      subtitle={asset.name}
      createPosition={(range) => ({ ...range, mediaAssetId: asset.id, telemetryFileId: null })}
      header={
        <>
          <AssetPlayer
            assetPlayback={assetPlayback}
            markers={isRangeValid ? [{ inMs, outMs }] : []}
          />
          <FrameStepper assetPlayback={assetPlayback} />
          <Row gap="md">
            <Button label="Start here" onPress={setTimeIn} {...buttonProps} />
            <Button
              label="End here"
              onPress={() => setTime('timeOut', getSourceMs())}
              {...buttonProps}
            />
          </Row>
        </>
      }
    >
      <Button
        label={joinParts('Play the clip', isRangeValid && formatSeconds(outMs - inMs))}
        icon="play"
        variant="link"
        isCompact
        disabled={!isAvailable}
        onPress={playClip}
      />
    </ClipMarkerForm>
  );
}
