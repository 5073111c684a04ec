import { zodResolver } from '@hookform/resolvers/zod';
import { listDueCandidates, MAX_DRIVING_GOAL_COUNT } from '@outlap/domain/debrief';
import { getEntity } from '@outlap/domain/entities';
import { useForm, useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { ACTION_KIND_LABELS } from '../../config/debriefLabels';
import { getMemberName, getSessionName } from '../../config/labels';
import { useCrew } from '../../hooks/useCrew';
import { useRecord, useRecords } from '../../hooks/useRecords';
import { selectDrivingGoalCount } from '../../store/selectors/actionItems';
import { selectSortedSessions } from '../../store/selectors/timetable';
import { createRecord, deleteRecord, updateRecord } from '../../store/thunks/edits';
import { formatDateTime, joinParts } from '../../utils/format';
import { pickDirtyValues, toOptions } from '../../utils/formValues';
import {
  Avatar,
  FormField,
  FormSheet,
  IconCircle,
  Notice,
  SegmentedControl,
  SelectField,
} from '../common';

const MAX_DUE_OPTION_COUNT = 8;
const { createSchema, defaults } = getEntity('actionItem');
const formSchema = createSchema.pick({
  text: true,
  kind: true,
  ownerMemberId: true,
  dueSessionId: true,
});

const PLACEHOLDERS = {
  setup: 'Soften the front anti-roll bar',
  repair: 'Bleed the rear brakes',
  driving: 'Brake 10 m later for Turn 3',
};

/** Offers `laterSessions`, and the `chosenIds` that are not among them. */
function useDueOptions(laterSessions, chosenIds) {
  const events = useRecords('event');
  const listedSessions = laterSessions.slice(0, MAX_DUE_OPTION_COUNT);
  const options = useSelector(selectSortedSessions)
    .filter((session) => chosenIds.includes(session.id) || listedSessions.includes(session))
    .map((session) => {
      const event = events.find(({ id }) => id === session.eventId);
      return {
        value: session.id,
        label: getSessionName(session),
        subtitle: joinParts(formatDateTime(session.gridTime, event?.timezone), event?.name),
      };
    });
  const nextName = laterSessions[0] ? getSessionName(laterSessions[0]) : 'not scheduled yet';
  return [{ value: null, label: `Next session (${nextName})` }, ...options];
}

/** Offers the crew, and `currentOwnerId` after that member has left it. */
function useOwnerOptions(kind, currentOwnerId) {
  const crew = useCrew(kind === 'driving' ? 'driver' : 'engineer');
  const currentOwner = useRecord('member', currentOwnerId);
  const options = [...new Set([...crew, currentOwner])].filter(Boolean).map((member) => ({
    value: member.id,
    label: getMemberName(member),
    leading: <Avatar name={getMemberName(member)} />,
  }));
  return [
    ...options,
    { value: null, label: 'Anyone', leading: <IconCircle name="people-outline" tone="neutral" /> },
  ];
}

function GoalLimitNotice({ session, itemId }) {
  const goalCount = useSelector((state) => selectDrivingGoalCount(state, session.id, itemId));
  return (
    goalCount >= MAX_DRIVING_GOAL_COUNT && (
      <Notice
        tone="warning"
        message={`${getSessionName(session)} already has ${goalCount} driving goals. The newest one moves to the driver’s next run.`}
      />
    )
  );
}

/** Edits `item`. A new one is just `{ sessionId, dueSessionId? }`. */
export function ActionItemSheet({ item, onClose }) {
  const dispatch = useDispatch();
  const source = useRecord('session', item.sessionId);
  const sessions = useSelector(selectSortedSessions);
  // A deleted due session means the next one.
  const initialDueSessionId = useRecord('session', item.dueSessionId)?.id ?? null;
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      ...defaults,
      text: '',
      kind: 'setup',
      ...item,
      dueSessionId: initialDueSessionId,
    },
  });
  const { control } = form;
  const { isDirty, dirtyFields } = form.formState;
  const [kind, dueSessionId] = useWatch({ control, name: ['kind', 'dueSessionId'] });
  const laterSessions = source ? listDueCandidates(kind, source, sessions) : [];
  const dueSession = useRecord('session', dueSessionId) ?? laterSessions[0];
  const dueOptions = useDueOptions(laterSessions, [initialDueSessionId, dueSessionId]);
  const ownerOptions = useOwnerOptions(kind, item.ownerMemberId);

  /** The driver owns a driving goal, unless someone else was chosen. */
  function changeKind(nextKind) {
    const getDefaultOwnerId = (itemKind) =>
      (itemKind === 'driving' && source?.driverMemberId) || null;
    if (form.getValues('ownerMemberId') === getDefaultOwnerId(kind)) {
      form.setValue('ownerMemberId', getDefaultOwnerId(nextKind), { shouldDirty: true });
    }
    form.setValue('kind', nextKind, { shouldDirty: true });
  }

  function saveItem(values) {
    return item.id
      ? isDirty &&
          dispatch(updateRecord('actionItem', item.id, pickDirtyValues(values, dirtyFields)))
      : dispatch(createRecord('actionItem', { ...item, ...values }));
  }

  const selectProps = { control, component: SelectField };

  return (
    <FormSheet
      title={item.id ? 'Edit job' : 'New job'}
      noun="job"
      form={form}
      onSave={saveItem}
      onDelete={item.id && (() => dispatch(deleteRecord('actionItem', item.id)))}
      onClose={onClose}
    >
      <SegmentedControl
        label="Kind"
        options={toOptions(ACTION_KIND_LABELS)}
        value={kind}
        onChange={changeKind}
      />
      {kind === 'driving' && dueSession && (
        <GoalLimitNotice session={dueSession} itemId={item.id} />
      )}
      <FormField
        control={control}
        name="text"
        label="What needs doing"
        placeholder={PLACEHOLDERS[kind]}
      />
      <FormField {...selectProps} name="ownerMemberId" label="Owner" options={ownerOptions} />
      <FormField {...selectProps} name="dueSessionId" label="Due before" options={dueOptions} />
    </FormSheet>
  );
}
