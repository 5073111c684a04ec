import { useState } from 'react';
import { useSelector } from 'react-redux';
import { EventLapsCard } from '../../components/analysis/EventLapsCard';
import { LatestSessionCard } from '../../components/analysis/LatestSessionCard';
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

/** Groups `entries` by event, with the latest event and the latest session first. */
function groupByEvent(entries) {
  const sortedEntries = [...entries].sort(
    (a, b) =>
      Date.parse(b.session.gridTime) - Date.parse(a.session.gridTime) || compareCars(a.car, b.car),
  );
  return [...new Set(sortedEntries.map((entry) => entry.event))].map((event) => ({
    id: event.id,
    event,
    entries: sortedEntries.filter((entry) => entry.event === event),
  }));
}

/** A driver sees their own run of the latest event. */
function findLatestEntry(groups, memberId) {
  const isTimed = (entry) => entry.bestLap;
  const entries =
    groups.find((group) => group.entries.some(isTimed))?.entries.filter(isTimed) ?? [];
  return entries.find((entry) => entry.driver?.id === memberId) ?? entries[0];
}

export function AnalysisScreen({ navigation }) {
  const now = new Date(useNow(60_000)).toISOString();
  const member = useSignedInMember();
  const [selectedCarId, setSelectedCarId] = useState(ALL_CARS);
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
        renderItem={({ item }) => <EventLapsCard event={item.event} entries={item.entries} />}
        emptyState={
          <EmptyState
            icon="analytics-outline"
            title="No laps yet"
            message="Each session appears here once it has started. Add its logger file to see lap times, corners and where the time is."
            action={{
              label: 'Go to events',
              variant: 'secondary',
              onPress: () => navigation.navigate('Events'),
            }}
          />
        }
      />
    </Screen>
  );
}
