import { useState } from 'react';
import { useSelector } from 'react-redux';
import { EventLapsCard } from '../../components/analysis/EventLapsCard';
import { LatestSessionCard } from '../../components/analysis/LatestSessionCard';
import { sortEntries } from '../../components/analysis/sessionEntries';
import {
  ChipTabs,
  EmptyState,
  ListBody,
  ListGroup,
  ListRow,
  Screen,
} from '../../components/common';
import { useSignedInMember } from '../../hooks/useMember';
import { useNow } from '../../hooks/useNow';
import { selectSessionEntries, selectTracks } from '../../store/selectors/analysisEntries';
import { compareCars } from '../../store/selectors/timetable';

const ALL_CARS = 'all';

/** Groups `entries`, which are earliest first, by event. The latest event comes first. */
function groupByEvent(entries) {
  const groupsByEvent = new Map();
  for (const entry of [...entries].reverse()) {
    const { event } = entry;
    const group = groupsByEvent.get(event) ?? { id: event.id, event, entries: [] };
    group.entries.push(entry);
    groupsByEvent.set(event, group);
  }
  return [...groupsByEvent.values()];
}

/** Returns the latest entry with a lap time. A driver gets their own, if its event has one. */
function findLatestEntry(groups, memberId) {
  const isTimed = (entry) => entry.bestLap;
  const entries =
    groups.find((group) => group.entries.some(isTimed))?.entries.filter(isTimed) ?? [];
  return entries.find((entry) => entry.driver?.id === memberId) ?? sortEntries(entries)[0];
}

export function AnalysisScreen({ navigation }) {
  const now = new Date(useNow(60_000)).toISOString();
  const member = useSignedInMember();
  const [selectedCarId, setSelectedCarId] = useState(ALL_CARS);
  const [expandedEventIds, setExpandedEventIds] = useState([]);
  const hasTracks = useSelector((state) => selectTracks(state).length > 0);
  const entries = useSelector(selectSessionEntries).filter(
    ({ session, laps }) => laps.length > 0 || session.gridTime <= now,
  );
  const cars = [...new Set(entries.map((entry) => entry.car))].filter(Boolean).sort(compareCars);
  const carId = cars.find((car) => car.id === selectedCarId)?.id ?? ALL_CARS;
  const groups = groupByEvent(entries.filter(({ car }) => carId === ALL_CARS || car?.id === carId));
  const latestEntry = findLatestEntry(groups, member?.id);
  const carOptions = [
    { value: ALL_CARS, label: 'All cars' },
    ...cars.map((car) => ({ value: car.id, label: `No. ${car.number}` })),
  ];

  const header = latestEntry && (
    <>
      <LatestSessionCard entry={latestEntry} />
      {hasTracks && (
        <ListGroup>
          <ListRow
            icon="git-compare-outline"
            title="Season comparison"
            subtitle="Sessions at one track, side by side"
            onPress={() =>
              navigation.navigate('SeasonComparison', { sessionId: latestEntry.session.id })
            }
          />
        </ListGroup>
      )}
    </>
  );

  const renderGroup = ({ item: { id, event, entries: eventEntries }, index }) => (
    <EventLapsCard
      event={event}
      entries={eventEntries}
      isExpanded={index === 0 || event === latestEntry?.event || expandedEventIds.includes(id)}
      onExpand={() => setExpandedEventIds([...expandedEventIds, id])}
    />
  );

  return (
    <Screen
      title="Analysis"
      toolbar={
        cars.length > 1 && (
          <ChipTabs options={carOptions} value={carId} onChange={setSelectedCarId} />
        )
      }
    >
      <ListBody
        data={groups}
        header={header || undefined}
        renderItem={renderGroup}
        emptyState={
          <EmptyState
            icon="analytics-outline"
            title="No laps yet"
            message="Each session appears here once it has started. Add its logger file to see lap times, corners and where the time is."
            action={{
              label: 'Go to events',
              variant: 'tinted',
              onPress: () => navigation.navigate('Events'),
            }}
          />
        }
      />
    </Screen>
  );
}
