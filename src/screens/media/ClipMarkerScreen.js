import { getMarkerSourceRange } from '@outlap/domain/media';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button, MissingRecordScreen, Row, SelectField, Text } from '../../components/common';
import { AssetPlayer } from '../../components/media/AssetPlayer';
import { ClipMarkerForm, useClipMarkerForm } from '../../components/media/ClipMarkerForm';
import { FrameStepper } from '../../components/media/FrameStepper';
import { getSessionName } from '../../config/labels';
import { useAssetPlayback } from '../../hooks/useAssetPlayback';
import { useRecord } from '../../hooks/useRecords';
import { findLapAt } from '../../services/media/lapTimeline';
import { selectSessionLaps } from '../../store/selectors/laps';
import { formatLapTime } from '../../utils/format';
import { parseTimecode } from '../../utils/timecode';

const DEFAULT_CLIP_MS = 10_000;

/** Starts at `startMs`, or early enough before the end of the video to have a length. */
function createDefaultRange(startMs, durationMs = Infinity) {
  const outMs = Math.min(startMs + DEFAULT_CLIP_MS, durationMs);
  return { inMs: outMs - startMs < 1000 ? Math.max(0, outMs - DEFAULT_CLIP_MS) : startMs, outMs };
}

function VideoMarkerEditor({ asset, marker, startMs }) {
  const durationMs = asset.source?.durationMs;
  const [initialRange] = useState(
    () =>
      (marker && getMarkerSourceRange(marker, asset)) ?? createDefaultRange(startMs, durationMs),
  );
  const { form, setTime } = useClipMarkerForm({ marker, initialRange, durationMs });
  const assetPlayback = useAssetPlayback(asset, { initialSourceMs: initialRange.inMs });
  const { getSourceMs, playSource, isAvailable } = assetPlayback;

  const readTime = (name) => parseTimecode(form.getValues(name));

  function setTimeIn() {
    const inMs = getSourceMs();
    setTime('timeIn', inMs);
    if (readTime('timeOut') <= inMs) {
      setTime('timeOut', createDefaultRange(inMs, durationMs).outMs);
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
      toPosition={(range) => ({ ...range, mediaAssetId: asset.id, telemetryFileId: null })}
      header={
        <>
          <AssetPlayer assetPlayback={assetPlayback} />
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
        label="Play the clip"
        icon="play"
        variant="link"
        isCompact
        disabled={!isAvailable}
        onPress={playClip}
      />
    </ClipMarkerForm>
  );
}

/** Without a video, times count from the start of a lap, or else from the start of the recording. */
function SessionMarkerEditor({ session, marker }) {
  const laps = useSelector((state) => selectSessionLaps(state, session.id));
  const [initialLap] = useState(
    () => marker && findLapAt(laps, marker.telemetryFileId, marker.inMs),
  );
  const [lap, setLap] = useState(initialLap);
  const lapStartMs = Math.max(0, Math.round(lap?.startMs ?? 0));
  const { form, setTime } = useClipMarkerForm({
    marker,
    initialRange: marker
      ? { inMs: marker.inMs - lapStartMs, outMs: marker.outMs - lapStartMs }
      : createDefaultRange(0),
  });

  function selectLap(lapId) {
    const selectedLap = laps.find(({ id }) => id === lapId);
    setLap(selectedLap);
    const { timeIn, timeOut } = form.formState.touchedFields;
    if (selectedLap && !marker && !timeIn && !timeOut) {
      setTime('timeOut', selectedLap.timeMs);
    }
  }

  const isSameLap = lap?.id === initialLap?.id;
  const toPosition = ({ inMs, outMs }) => ({
    sessionId: session.id,
    telemetryFileId: (isSameLap ? marker : lap)?.telemetryFileId ?? null,
    inMs: lapStartMs + inMs,
    outMs: lapStartMs + outMs,
  });
  const lapOptions = laps.map(({ id, number, timeMs }) => ({
    value: id,
    label: `Lap ${number}`,
    subtitle: formatLapTime(timeMs),
  }));

  return (
    <ClipMarkerForm
      form={form}
      marker={marker}
      subtitle={getSessionName(session)}
      toPosition={toPosition}
      isPositionChanged={!isSameLap}
      header={
        laps.length > 0 && (
          <SelectField
            label="Lap"
            options={[{ value: null, label: 'No lap' }, ...lapOptions]}
            value={lap?.id ?? null}
            onChange={selectLap}
          />
        )
      }
    >
      <Text variant="secondary" color="textMuted">
        {lap
          ? `Times count from the start of lap ${lap.number}. The clip finds its moment once a video is aligned.`
          : 'Times count from the start of the recording.'}
      </Text>
    </ClipMarkerForm>
  );
}

export function ClipMarkerScreen({ route }) {
  const { markerId, assetId, sessionId, inMs } = route.params ?? {};
  const marker = useRecord('clipMarker', markerId);
  const asset = useRecord('mediaAsset', assetId ?? marker?.mediaAssetId);
  const session = useRecord('session', sessionId ?? marker?.sessionId);

  if ((markerId && !marker) || (!asset && !session)) {
    return <MissingRecordScreen title="Clip" noun="clip" />;
  }
  return asset ? (
    <VideoMarkerEditor key={markerId} asset={asset} marker={marker} startMs={Number(inMs) || 0} />
  ) : (
    <SessionMarkerEditor key={markerId} session={session} marker={marker} />
  );
}
