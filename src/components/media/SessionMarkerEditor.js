import { useState } from 'react';
import { useSelector } from 'react-redux';
import { getSessionName } from '../../config/labels';
import { createDefaultRange, useClipMarkerForm } from '../../hooks/useClipMarkerForm';
import { findLapAt } from '../../services/media/lapTimeline';
import { selectSessionLaps } from '../../store/selectors/laps';
import { formatLapTime } from '../../utils/format';
import { SelectField, Text } from '../common';
import { ClipMarkerForm } from './ClipMarkerForm';

/** Without a video, times count from the start of a lap, or else from the start of the recording. */
export function SessionMarkerEditor({ session, marker }) {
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
  const createPosition = ({ inMs, outMs }) => ({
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
      createPosition={createPosition}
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
