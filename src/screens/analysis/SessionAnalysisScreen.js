import { useState } from 'react';
import { useSelector } from 'react-redux';
import { CornersTab } from '../../components/analysis/CornersTab';
import { LapsTab } from '../../components/analysis/LapsTab';
import { NoLapsState } from '../../components/analysis/NoLapsState';
import { OverviewTab } from '../../components/analysis/OverviewTab';
import { ChipTabs, MissingRecordScreen, Screen, ScrollBody } from '../../components/common';
import { SessionDebriefPanel } from '../../components/debrief/SessionDebriefPanel';
import { SessionVideoPanel } from '../../components/media/SessionVideoPanel';
import { TelemetryStatus } from '../../components/telemetry/TelemetryStatus';
import { getSessionName } from '../../config/labels';
import { useDialogs } from '../../hooks/useDialogs';
import { useLapSelection } from '../../hooks/useLapSelection';
import { useRecord } from '../../hooks/useRecords';
import { selectSessionCorners, selectSessionLayout } from '../../store/selectors/analysis';
import { selectSessionLaps } from '../../store/selectors/laps';
import { joinParts } from '../../utils/format';

const TABS = [
  { value: 'overview', label: 'Overview' },
  { value: 'laps', label: 'Laps' },
  { value: 'corners', label: 'Corners' },
  { value: 'debrief', label: 'Debrief' },
  { value: 'video', label: 'Video' },
];

function SessionAnalysis({ session, tab, navigation }) {
  const sessionId = session.id;
  const { showMenu } = useDialogs();
  const event = useRecord('event', session.eventId);
  const car = useRecord('car', session.carId);
  const laps = useSelector((state) => selectSessionLaps(state, sessionId));
  const layout = useSelector((state) => selectSessionLayout(state, sessionId));
  const corners = useSelector((state) => selectSessionCorners(state, sessionId));
  const selection = useLapSelection({ session, layout, laps });
  const [cornerNumber, setCornerNumber] = useState(null);

  const setTab = (value) => navigation.setParams({ tab: value });
  const createLink = (label, icon, routeName, params = { sessionId }) => ({
    label,
    icon,
    onPress: () => navigation.navigate(routeName, params),
  });
  const openMenu = () =>
    showMenu(getSessionName(session), [
      createLink('Logger data', 'document-attach-outline', 'TelemetryUpload'),
      car && createLink('Setup sheet', 'construct-outline', 'SetupSheet', { sheetId: sessionId }),
      createLink('Gearing optimizer', 'speedometer-outline', 'Gearing'),
      layout && createLink('Season comparison', 'git-compare-outline', 'SeasonComparison'),
      layout &&
        createLink('Corners and start line', 'map-outline', 'TrackLayout', {
          layoutId: layout.id,
          sessionId,
        }),
    ]);

  function openCorner(number) {
    setCornerNumber(number);
    setTab('corners');
  }

  function compareLap(lap) {
    selection.compareWithBest(lap.id);
    setTab('overview');
  }

  function renderTab() {
    const header = <TelemetryStatus sessionId={sessionId} />;
    const props = { sessionId, layout, laps, corners, selection, header };
    if (tab === 'video') {
      return <SessionVideoPanel sessionId={sessionId} />;
    }
    if (tab === 'debrief') {
      return (
        <ScrollBody key="debrief" isRefreshable>
          <SessionDebriefPanel sessionId={sessionId} />
        </ScrollBody>
      );
    }
    if (laps.length === 0) {
      return (
        <ScrollBody isRefreshable>
          {header}
          <NoLapsState sessionId={sessionId} />
        </ScrollBody>
      );
    }
    if (tab === 'laps') {
      return <LapsTab {...props} onCompare={compareLap} />;
    }
    if (tab === 'corners') {
      return <CornersTab {...props} cornerNumber={cornerNumber} onSelectNumber={setCornerNumber} />;
    }
    return (
      <ScrollBody isRefreshable>
        {header}
        <OverviewTab {...props} onOpenCorner={openCorner} />
      </ScrollBody>
    );
  }

  return (
    <Screen
      title={getSessionName(session)}
      subtitle={joinParts(car && `No. ${car.number}`, event?.track)}
      onOpenMenu={openMenu}
      toolbar={<ChipTabs options={TABS} value={tab} onChange={setTab} />}
    >
      {renderTab()}
    </Screen>
  );
}

export function SessionAnalysisScreen({ route: { params }, navigation }) {
  const session = useRecord('session', params.sessionId);
  const tab = TABS.find(({ value }) => value === params.tab)?.value ?? 'overview';
  return session ? (
    <SessionAnalysis key={session.id} session={session} tab={tab} navigation={navigation} />
  ) : (
    <MissingRecordScreen title="Session analysis" noun="session" />
  );
}
