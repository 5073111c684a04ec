import { getSessionStatus } from '@outlap/domain/schedule';
import { useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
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
import { selectMemberItems } from '../../store/selectors/actionItems';
import { selectNextSlot, selectRecentSlot } from '../../store/selectors/timetable';
import { SPACING } from '../../theme';
import { listEventRows, listSearchRows, listSessionRows } from './eventListRows';

const EVENT_TABS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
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
  myActionItems: {
    icon: 'construct-outline',
    title: 'No jobs for you',
    message: 'Jobs from debriefs and the timetable appear here when you are their owner.',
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

function RowList({ rows, nowMs, ...listProps }) {
  return (
    <ListBody
      data={rows}
      getItemType={(row) => row.type}
      renderItem={({ item }) => renderRow(item, nowMs)}
      {...listProps}
    />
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

/** The member's action items, above the sessions that they drive. */
function MyWorkList({ memberId, sessions, isDriver, nowMs }) {
  const entries = useSelector((state) => selectMemberItems(state, memberId, nowMs), shallowEqual);
  const emptyState = isDriver ? EMPTY_STATES.mySessions : EMPTY_STATES.myActionItems;
  return (
    <RowList
      rows={listSessionRows(sessions, nowMs)}
      nowMs={nowMs}
      header={entries.length > 0 && <MyActionItems entries={entries} />}
      emptyState={entries.length === 0 && <EmptyState {...emptyState} />}
    />
  );
}

export function EventsScreen() {
  const nowMs = useNow();
  const canCreate = usePermission('schedule:write');
  const openEventForm = useOpenCreateForm('event', 'EventForm');
  const events = useRecords('event');
  const member = useRecord('member', useSignedInMember()?.id);
  const mySessions = useRecordsWhere('session', 'driverMemberId', member?.id);
  const [tab, setTab] = useState('upcoming');
  const [query, setQuery] = useState(null);
  const [noteSessionId, setNoteSessionId] = useState();

  const hasEvents = events.length > 0;
  const view = query === null ? tab : 'search';
  const isDriver = member?.jobTitle === 'driver' || mySessions.length > 0;
  const tabs = [...EVENT_TABS, { value: 'mine', label: isDriver ? 'My sessions' : 'My jobs' }];
  const createAction = canCreate && { label: 'Create event', onPress: () => openEventForm() };

  function renderBody() {
    if (!hasEvents) {
      const firstRunState = canCreate ? EMPTY_STATES.firstForAdmin : EMPTY_STATES.firstForMember;
      const emptyState = (
        <Column gap="md">
          <EmptyState {...firstRunState} action={createAction} />
          <FirstSteps />
        </Column>
      );
      return <RowList rows={[]} emptyState={emptyState} />;
    }
    if (view === 'mine') {
      return (
        <MyWorkList memberId={member?.id} sessions={mySessions} isDriver={isDriver} nowMs={nowMs} />
      );
    }
    return (
      <RowList
        key={view}
        rows={
          view === 'search'
            ? listSearchRows(events, query, nowMs)
            : listEventRows(events, view, nowMs)
        }
        nowMs={nowMs}
        header={
          view === 'upcoming' && (
            <>
              <SessionCards nowMs={nowMs} onAddNote={setNoteSessionId} />
              <FirstSteps />
            </>
          )
        }
        emptyState={<EmptyState {...EMPTY_STATES[view]} />}
      />
    );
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
      floatingButton={
        hasEvents && view !== 'mine' && createAction && <FloatingButton {...createAction} />
      }
    >
      {renderBody()}
      {noteSessionId && <NoteSheet sessionId={noteSessionId} onClose={() => setNoteSessionId()} />}
    </Screen>
  );
}
