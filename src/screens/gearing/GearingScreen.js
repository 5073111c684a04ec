import { CANDIDATE_NAMES } from '@outlap/domain/gearing';
import { formatQuantity } from '@outlap/domain/units';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  ChipTabs,
  EmptyState,
  ErrorState,
  MissingRecordScreen,
  Screen,
  ScrollBody,
  SelectSheet,
  SkeletonCards,
} from '../../components/common';
import { ApplyGearingSheet } from '../../components/gearing/ApplyGearingSheet';
import { CandidateSheet, SharedInputsSheet } from '../../components/gearing/GearingInputSheets';
import { formatDrive } from '../../components/gearing/gearingText';
import { TelemetryStatus } from '../../components/telemetry/TelemetryStatus';
import { getSessionName } from '../../config/labels';
import { useAction } from '../../hooks/useAction';
import { useAddLoggerFiles } from '../../hooks/useAddLoggerFiles';
import { useRecord } from '../../hooks/useRecords';
import { useUnits } from '../../hooks/useUnits';
import { selectGearingSource } from '../../store/selectors/gearing';
import { selectSheetTitle } from '../../store/selectors/setups';
import { addCandidate } from '../../store/thunks/gearing';
import { formatLapTime, joinParts } from '../../utils/format';
import { formatCarLabel } from '../../utils/scheduleFormat';
import { GearingResults } from './GearingResults';
import { useGearingSimulation } from './useGearingSimulation';

const ADD_TAB = { value: 'add', label: 'Add', icon: 'add' };

function NoLapsState({ sessionId }) {
  const navigation = useNavigation();
  const [addFiles, isAdding] = useAddLoggerFiles(sessionId);
  const source = useSelector((state) => selectGearingSource(state, sessionId));
  const sourceName = useSelector(
    (state) => source && selectSheetTitle(state, source.id, sessionId),
  );
  return (
    <>
      <TelemetryStatus sessionId={sessionId} />
      <EmptyState
        icon="speedometer-outline"
        title="No laps to gear for yet"
        message="Add this session’s logger file to see where each set of ratios would over-rev."
        action={{ label: 'Add logger file', isLoading: isAdding, onPress: addFiles }}
      />
      {source && (
        <Button
          variant="tinted"
          label={`Use the laps of ${sourceName}`}
          onPress={() => navigation.setParams({ sessionId: source.id, targetId: sessionId })}
        />
      )}
    </>
  );
}

/** Offline, another lap's trace may be on the phone. */
function MissingTrace({ sessionId, simulation: { lap, laps, error, reload }, onChooseLap }) {
  if (!lap) {
    return <NoLapsState sessionId={sessionId} />;
  }
  if (!error) {
    return <SkeletonCards />;
  }
  return (
    <>
      <ErrorState error={error} onRetry={reload} />
      {laps.length > 1 && (
        <Button variant="tinted" label="Choose another lap" onPress={onChooseLap} />
      )}
    </>
  );
}

function LapPicker({ simulation: { laps, lap }, onChange, onClose }) {
  const units = useUnits();
  const options = laps.map(({ id, number, timeMs, maxSpeedKph }) => ({
    value: id,
    label: joinParts(`Lap ${number}`, formatLapTime(timeMs)),
    subtitle: `Top speed ${formatQuantity(maxSpeedKph, 'speed', units, 1)}`,
  }));
  return (
    <SelectSheet
      isOpen
      title="Lap"
      options={options}
      value={lap.id}
      onChange={onChange}
      onClose={onClose}
    />
  );
}

function GearingOptimizer({ session, targetId }) {
  const dispatch = useDispatch();
  const [lapId, setLapId] = useState(null);
  const [selectedName, setSelectedName] = useState(null);
  const [panel, setPanel] = useState(null);
  const simulation = useGearingSimulation(session.id, lapId);
  const { lap, drivenLap, candidates } = simulation;
  const candidate = candidates.find(({ name }) => name === selectedName) ?? candidates[0];
  const car = useRecord('car', session.carId);
  const panelProps = { session, onClose: () => setPanel(null) };

  const [addAndSelectCandidate] = useAction(async () =>
    setSelectedName(
      await dispatch(addCandidate(session.id, candidate.name, drivenLap.topSpeedKph)),
    ),
  );
  const tabs = [
    ...candidates.map((entry) => ({
      value: entry.name,
      label: joinParts(entry.name, formatDrive(entry)),
    })),
    ...(candidates.length < CANDIDATE_NAMES.length ? [ADD_TAB] : []),
  ];
  const selectTab = (value) =>
    value === ADD_TAB.value ? addAndSelectCandidate() : setSelectedName(value);

  return (
    <Screen
      title="Gearing"
      subtitle={joinParts(formatCarLabel(car), getSessionName(session), lap && `lap ${lap.number}`)}
      toolbar={drivenLap && <ChipTabs options={tabs} value={candidate.name} onChange={selectTab} />}
      footer={
        drivenLap && (
          <>
            <Button
              isFlexible
              variant="secondary"
              icon="create-outline"
              label={`Edit ${candidate.name}`}
              onPress={() => setPanel('candidate')}
            />
            <Button
              isFlexible
              label={`Apply ${candidate.name}`}
              disabled={!candidate.result || !session.carId}
              onPress={() => setPanel('apply')}
            />
          </>
        )
      }
    >
      <ScrollBody isRefreshable>
        {drivenLap ? (
          <GearingResults
            sessionId={session.id}
            simulation={simulation}
            candidate={candidate}
            onSelectCandidate={setSelectedName}
            onOpenPanel={setPanel}
          />
        ) : (
          <MissingTrace
            sessionId={session.id}
            simulation={simulation}
            onChooseLap={() => setPanel('lap')}
          />
        )}
      </ScrollBody>
      {panel === 'candidate' && (
        <CandidateSheet {...panelProps} candidate={candidate} isRemovable={candidates.length > 1} />
      )}
      {panel === 'shared' && <SharedInputsSheet {...panelProps} />}
      {panel === 'apply' && (
        <ApplyGearingSheet {...panelProps} name={candidate.name} preferredId={targetId} />
      )}
      {panel === 'lap' && lap && (
        <LapPicker simulation={simulation} onChange={setLapId} onClose={panelProps.onClose} />
      )}
    </Screen>
  );
}

/** `targetId` names the session whose sheet Apply proposes. */
export function GearingScreen({ route }) {
  const session = useRecord('session', route.params.sessionId);
  return session ? (
    <GearingOptimizer key={session.id} session={session} targetId={route.params.targetId} />
  ) : (
    <MissingRecordScreen title="Gearing" noun="session" />
  );
}
