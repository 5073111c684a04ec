import { getSessionStatus } from '@outlap/domain/schedule';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import {
  Button,
  ChipTabs,
  Column,
  EmptyState,
  FloatingButton,
  IconButton,
  ListBody,
  Row,
  Screen,
  ScrollBody,
  SearchField,
  SectionLabel,
} from '../../components/common';
import { NoteSheet } from '../../components/debrief/NoteSheet';
import { EventCard } from '../../components/events/EventCard';
import { MyActionItems } from '../../components/events/MyActionItems';
import { MySessionCard } from '../../components/events/MySessionCard';
import { NextSessionCard } from '../../components/events/NextSessionCard';
import { RecentSessionCard } from '../../components/events/RecentSessionCard';
import { FirstSteps } from '../../components/team/FirstSteps';
import { usePermission, useSignedInMember } from '../../hooks/useMember';
import { useNow } from '../../hooks/useNow';
import { useOpenCreateForm } from '../../hooks/useOpenCreateForm';
import { useRecord, useRecords, useRecordsWhere } from '../../hooks/useRecords';
import { selectNextSlot, selectRecentSlot } from '../../store/selectors/timetable';
import { SPACING } from '../../theme';
import { listEventRows, listSearchRows, listSessionRows } from './eventListRows';

const TABS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
  { value: 'mySessions', label: 'My sessions' },
  { value: 'myActionItems', label: 'My jobs' },
];

const EMPTY_STATES = {
  upcoming: {
    icon: 'calendar-outline',
    title: 'Nothing coming up',
    message: 'Finished weekends are under Past.',
  },
  past: {
    icon: 'time-outline',
    title: 'No past events',
    message: 'An event moves here after its last day.',
  },
  mySessions: {
    icon: 'person-outline',
    title: 'No sessions for you',
    message: 'The sessions that you are assigned to drive appear here.',
  },
  search: {
    icon: 'search-outline',
    title: 'No event matches',
    message: 'Search by name, track or year.',
  },
  firstForAdmin: {
    icon: 'flag-outline',
    title: 'No events yet – create your first race weekend',
    message: 'An event holds the timetable, and each session its setup, data and debrief.',
  },
  firstForMember: {
    icon: 'flag-outline',
    title: 'No events yet',
    message: 'Race weekends appear here once an admin adds them.',
  },
};

/** `query` is null while the search is closed. */
function Toolbar({ tabs, tab, query, onChangeTab, onChangeQuery }) {
  if (query === null) {
    return (
      <Row style={{ gap: 0, paddingRight: SPACING.sm }}>
        <Column isFlexible>
          <ChipTabs options={tabs} value={tab} onChange={onChangeTab} />
        </Column>
        <IconButton
          label="Search events"
          icon="search"
          color="textMuted"
          onPress={() => onChangeQuery('')}
        />
      </Row>
    );
  }
  return (
    <Row style={{ minHeight: 56, paddingLeft: SPACING.lg, paddingRight: SPACING.md }}>
      <Column isFlexible>
        <SearchField autoFocus label="Name, track or year" value={query} onChange={onChangeQuery} />
      </Column>
      <Button variant="link" label="Cancel" onPress={() => onChangeQuery(null)} />
    </Row>
  );
}

function renderRow(row, nowMs) {
  if (row.type === 'label') {
    return <SectionLabel label={row.label} icon="calendar-outline" />;
  }
  return row.type === 'event' ? (
    <EventCard event={row.event} nowMs={nowMs} />
  ) : (
    <MySessionCard session={row.session} isFinished={row.isFinished} />
  );
}

/** A session on track comes before the countdown to the next one, and a finished one after it. */
function SessionCards({ nowMs, onAddNote }) {
  const nextSlot = useSelector((state) => selectNextSlot(state, nowMs));
  const recentSlot = useSelector((state) => selectRecentSlot(state, nowMs));
  const nextCard = nextSlot && <NextSessionCard key="next" slot={nextSlot} nowMs={nowMs} />;
  const recentCard = recentSlot && (
    <RecentSessionCard key="recent" slot={recentSlot} nowMs={nowMs} onAddNote={onAddNote} />
  );
  const isRunning = recentSlot && getSessionStatus(recentSlot, nowMs) === 'running';
  return isRunning ? [recentCard, nextCard] : [nextCard, recentCard];
}

export function EventsScreen() {
  const nowMs = useNow();
  const canCreate = usePermission('schedule:write');
  const openEventForm = useOpenCreateForm('event', 'EventForm');
  const events = useRecords('event');
  const member = useRecord('member', useSignedInMember()?.id);
  const mySessions = useRecordsWhere('session', 'driverMemberId', member?.id);
  const [noteSessionId, setNoteSessionId] = useState();
  const [tab, setTab] = useState('upcoming');
  const [query, setQuery] = useState(null);

  const isDriver = member?.jobTitle === 'driver' || mySessions.length > 0;
  const tabs = TABS.filter(({ value }) => isDriver || value !== 'mySessions');
  const hasEvents = events.length > 0;
  const view = query === null ? tab : 'search';
  const firstRunState = canCreate ? EMPTY_STATES.firstForAdmin : EMPTY_STATES.firstForMember;
  const createAction = canCreate && { label: 'Create event', onPress: () => openEventForm() };
  const hasCreateButton = canCreate && hasEvents && view !== 'myActionItems';

  function listRows() {
    if (view === 'search') {
      return listSearchRows(events, query, nowMs);
    }
    return view === 'mySessions'
      ? listSessionRows(mySessions, nowMs)
      : listEventRows(events, view, nowMs);
  }

  return (
    <Screen
      title="Events"
      toolbar={
        hasEvents && (
          <Toolbar
            tabs={tabs}
            tab={tab}
            query={query}
            onChangeTab={setTab}
            onChangeQuery={setQuery}
          />
        )
      }
      floatingButton={hasCreateButton && <FloatingButton {...createAction} />}
    >
      {view === 'myActionItems' && hasEvents ? (
        <ScrollBody isRefreshable>
          <MyActionItems nowMs={nowMs} />
        </ScrollBody>
      ) : (
        <ListBody
          key={view}
          data={listRows()}
          getItemType={(row) => row.type}
          renderItem={({ item }) => renderRow(item, nowMs)}
          header={
            view === 'upcoming' &&
            hasEvents && (
              <>
                <SessionCards nowMs={nowMs} onAddNote={setNoteSessionId} />
                <FirstSteps />
              </>
            )
          }
          emptyState={
            hasEvents ? (
              <EmptyState {...EMPTY_STATES[view]} />
            ) : (
              <Column gap="md">
                <EmptyState {...firstRunState} action={createAction} />
                <FirstSteps />
              </Column>
            )
          }
        />
      )}
      {noteSessionId && <NoteSheet sessionId={noteSessionId} onClose={() => setNoteSessionId()} />}
    </Screen>
  );
}
