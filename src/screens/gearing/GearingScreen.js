import { CANDIDATE_NAMES } from '@outlap/domain/gearing';
import { formatInteger, formatQuantity } from '@outlap/domain/units';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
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
import { CandidateSheet, SharedInputsSheet } from '../../components/gearing/GearingInputSheet';
import { formatDrive } from '../../components/gearing/gearingText';
import { TelemetryStatus } from '../../components/telemetry/TelemetryStatus';
import { getSessionName } from '../../config/labels';
import { useAction } from '../../hooks/useAction';
import { useRecord } from '../../hooks/useRecords';
import { useUnits } from '../../hooks/useUnits';
import { addCandidate } from '../../store/thunks/gearing';
import { formatLapTime, joinParts } from '../../utils/format';
import { GearingResults } from './GearingResults';
import { useGearingStudy } from './useGearingStudy';

const ADD_TAB = { value: 'add', label: 'Add', icon: 'add' };

function MissingTrace({ sessionId, study: { lap, error, reload } }) {
  const navigation = useNavigation();
  if (lap) {
    return error ? <ErrorState error={error} onRetry={reload} /> : <SkeletonCards />;
  }
  return (
    <>
      <TelemetryStatus sessionId={sessionId} />
      <EmptyState
        icon="speedometer-outline"
        title="No laps to gear for yet"
        message="Add this session’s logger file to see where each set of ratios would over-rev."
        action={{
          label: 'Upload data',
          onPress: () => navigation.navigate('TelemetryUpload', { sessionId }),
        }}
      />
    </>
  );
}

function LapPicker({ study: { laps, lap }, onChange, onClose }) {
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

function GearingOptimizer({ session }) {
  const dispatch = useDispatch();
  const [lapId, setLapId] = useState(null);
  const [selectedName, setSelectedName] = useState(null);
  const [panel, setPanel] = useState(null);
  const study = useGearingStudy(session.id, lapId);
  const { lap, drivenLap, candidates } = study;
  const candidate = candidates.find(({ name }) => name === selectedName) ?? candidates[0];
  const { revLimit } = candidate.gearing;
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
      subtitle={joinParts(
        getSessionName(session),
        lap && `lap ${lap.number}`,
        revLimit && `limit ${formatInteger(revLimit)} rpm`,
      )}
      toolbar={drivenLap && <ChipTabs options={tabs} value={candidate.name} onChange={selectTab} />}
      footer={
        drivenLap &&
        session.carId && (
          <Button
            isFlexible
            label={`Apply ${candidate.name} to a setup sheet`}
            disabled={!candidate.result}
            onPress={() => setPanel('apply')}
          />
        )
      }
    >
      <ScrollBody isRefreshable>
        {drivenLap ? (
          <GearingResults
            sessionId={session.id}
            study={study}
            candidate={candidate}
            onSelectCandidate={setSelectedName}
            onOpenPanel={setPanel}
          />
        ) : (
          <MissingTrace sessionId={session.id} study={study} />
        )}
      </ScrollBody>
      {panel === 'candidate' && (
        <CandidateSheet {...panelProps} candidate={candidate} isRemovable={candidates.length > 1} />
      )}
      {panel === 'shared' && <SharedInputsSheet {...panelProps} />}
      {panel === 'apply' && <ApplyGearingSheet {...panelProps} name={candidate.name} />}
      {panel === 'lap' && lap && (
        <LapPicker study={study} onChange={setLapId} onClose={panelProps.onClose} />
      )}
    </Screen>
  );
}

export function GearingScreen({ route }) {
  const session = useRecord('session', route.params.sessionId);
  return session ? (
    <GearingOptimizer key={session.id} session={session} />
  ) : (
    <MissingRecordScreen title="Gearing" noun="session" />
  );
}
