import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  Divider,
  ListBody,
  MissingRecordScreen,
  Notice,
  Screen,
} from '../../components/common';
import { LapChoiceRow } from '../../components/telemetry/LapChoiceRow';
import { RunPicker } from '../../components/telemetry/RunPicker';
import { useAction } from '../../hooks/useAction';
import { useAdapters } from '../../hooks/useAdapters';
import { useRecord } from '../../hooks/useRecords';
import { selectFileLaps } from '../../store/selectors/laps';
import { updateLaps } from '../../store/thunks/laps';
import { formatCount } from '../../utils/format';

const TITLE = 'Divide laps';

/** The first tap selects a lap and the rest of its run, as after a driver change. */
function toggleLap(laps, selectedLaps, lap) {
  if (selectedLaps.length === 0) {
    return laps.filter((other) => other.number >= lap.number && other.sessionId === lap.sessionId);
  }
  return laps.filter((other) => selectedLaps.includes(other) !== (other === lap));
}

export function TelemetryLapsScreen({ route }) {
  const { fileId } = route.params;
  const dispatch = useDispatch();
  const { showToast } = useAdapters();
  const file = useRecord('telemetryFile', fileId);
  const session = useRecord('session', file?.sessionId);
  const event = useRecord('event', session?.eventId);
  const laps = useSelector((state) => selectFileLaps(state, fileId));
  const [selectedIds, setSelectedIds] = useState([]);
  const [isPickingRun, setIsPickingRun] = useState(false);
  const selectedLaps = laps.filter((lap) => selectedIds.includes(lap.id));
  const selectedRunIds = [...new Set(selectedLaps.map((lap) => lap.sessionId))];
  const lapText = formatCount(selectedLaps.length, 'lap');

  const [moveLaps, isMoving] = useAction(async (sessionId) => {
    await dispatch(updateLaps(selectedLaps, { sessionId }));
    setSelectedIds([]);
    showToast(`${lapText} moved`);
  });
  if (!file || !session) {
    return <MissingRecordScreen title={TITLE} noun="file" />;
  }

  const hasSelection = selectedLaps.length > 0;
  const footer = (
    <>
      {hasSelection && (
        <Button variant="secondary" label="Clear" onPress={() => setSelectedIds([])} />
      )}
      <Button
        isFlexible
        label={hasSelection ? `Move ${lapText}` : 'Move laps'}
        disabled={!hasSelection}
        isLoading={isMoving}
        onPress={() => setIsPickingRun(true)}
      />
    </>
  );
  const renderLap = ({ item: lap }) => (
    <LapChoiceRow
      lap={lap}
      isSelected={selectedIds.includes(lap.id)}
      onToggle={() => setSelectedIds(toggleLap(laps, selectedLaps, lap).map(({ id }) => id))}
    />
  );

  return (
    <Screen title={TITLE} subtitle={file.fileName} footer={footer}>
      <ListBody
        data={laps}
        extraData={selectedIds}
        renderItem={renderLap}
        ItemSeparatorComponent={Divider}
        header={
          <Notice message="Tap the first lap after a driver or setup change. The laps that follow are selected with it." />
        }
      />
      <RunPicker
        session={session}
        excludedId={selectedRunIds.length === 1 ? selectedRunIds[0] : null}
        timezone={event?.timezone}
        isOpen={isPickingRun}
        onPick={moveLaps}
        onClose={() => setIsPickingRun(false)}
      />
    </Screen>
  );
}
