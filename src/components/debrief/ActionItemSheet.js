import { zodResolver } from '@hookform/resolvers/zod';
import { listDueCandidates } from '@outlap/domain/debrief';
import { getEntity } from '@outlap/domain/entities';
import { useForm, useWatch } from 'react-hook-form';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { ACTION_KIND_LABELS } from '../../config/debriefLabels';
import { getSessionName } from '../../config/labels';
import { useCrew } from '../../hooks/useCrew';
import { useRecord } from '../../hooks/useRecords';
import { selectRecord, selectRecords } from '../../store/selectors/records';
import { selectSortedSessions } from '../../store/selectors/timetable';
import { saveActionItem } from '../../store/thunks/debriefs';
import { deleteRecord } from '../../store/thunks/edits';
import { formatDateTime, joinParts } from '../../utils/format';
import { pickDirtyValues, toOptions } from '../../utils/formValues';
import { Avatar, ChipGroup, FormField, FormSheet, Row, SelectField } from '../common';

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

function useDueOptions(item, source, kind) {
  const sessions = useSelector(selectSortedSessions);
  const events = useSelector((state) => selectRecords(state, 'event'), shallowEqual);
  const currentDueSession = useSelector((state) =>
    selectRecord(state, 'session', item.dueSessionId),
  );
  const laterSessions = source ? listDueCandidates(kind, source, sessions) : [];
  const dueSessions = new Set([currentDueSession, ...laterSessions.slice(0, MAX_DUE_OPTION_COUNT)]);

  const options = [...dueSessions].filter(Boolean).map((session) => {
    const event = events.find(({ id }) => id === session.eventId);
    return {
      value: session.id,
      label: getSessionName(session),
      subtitle: joinParts(formatDateTime(session.gridTime, event?.timezone), event?.name),
    };
  });
  const subtitle = laterSessions[0] ? getSessionName(laterSessions[0]) : 'Not scheduled yet';
  return [{ value: null, label: 'Next session', subtitle }, ...options];
}

/** Edits `item`. A new one is just `{ sessionId, dueSessionId? }`. */
export function ActionItemSheet({ item, onClose }) {
  const dispatch = useDispatch();
  const source = useRecord('session', item.sessionId);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { ...defaults, text: '', kind: 'setup', ...item },
  });
  const { control } = form;
  const { isDirty, dirtyFields } = form.formState;
  const kind = useWatch({ control, name: 'kind' });
  const dueOptions = useDueOptions(item, source, kind);
  const ownerOptions = useCrew(kind === 'driving' ? 'driver' : 'engineer').map((member) => ({
    value: member.id,
    label: member.displayName,
    leading: <Avatar name={member.displayName} />,
  }));

  function changeKind(nextKind) {
    form.setValue('kind', nextKind, { shouldDirty: true });
    if (nextKind === 'driving' && !form.getValues('ownerMemberId')) {
      form.setValue('ownerMemberId', source?.driverMemberId ?? null, { shouldDirty: true });
    }
  }

  const saveItem = (values) =>
    isDirty &&
    dispatch(saveActionItem(item, item.id ? pickDirtyValues(values, dirtyFields) : values));
  const selectProps = { control, component: SelectField, isFlexible: true };

  return (
    <FormSheet
      title={item.id ? 'Edit job' : 'New job'}
      noun="job"
      form={form}
      onSave={saveItem}
      onDelete={item.id && (() => dispatch(deleteRecord('actionItem', item.id)))}
      onClose={onClose}
    >
      <ChipGroup
        label="Kind"
        options={toOptions(ACTION_KIND_LABELS)}
        value={kind}
        onChange={changeKind}
      />
      <FormField
        control={control}
        name="text"
        label="What needs doing"
        placeholder={PLACEHOLDERS[kind]}
      />
      <Row gap="md" align="flex-start">
        <FormField
          {...selectProps}
          name="ownerMemberId"
          label="Owner"
          options={[...ownerOptions, { value: null, label: 'Anyone' }]}
        />
        <FormField {...selectProps} name="dueSessionId" label="Due before" options={dueOptions} />
      </Row>
    </FormSheet>
  );
}
