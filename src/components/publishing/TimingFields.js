import { assertTierFeature } from '@outlap/domain/tiers';
import { useMemo } from 'react';
import { useAction } from '../../hooks/useAction';
import { useTeam } from '../../hooks/useMember';
import { listTimezoneOptions } from '../../utils/scheduleFormat';
import { ChipGroup, Column, DateTimeField, SelectField, Text } from '../common';

const TIMING_OPTIONS = [
  { value: 'now', label: 'Publish now', icon: 'flash-outline' },
  { value: 'later', label: 'Schedule', icon: 'calendar-outline' },
];

/** Edits a timing (see utils/postTiming). On a tier without scheduling, it shows the upgrade prompt. */
export function TimingFields({ value, error, isAwaitingApproval, onChange }) {
  const team = useTeam();
  const timezoneOptions = useMemo(() => listTimezoneOptions(value.timezone), [value.timezone]);
  const getFieldProps = (name) => ({
    value: value[name],
    onChange: (fieldValue) => onChange({ ...value, [name]: fieldValue }),
  });
  const [selectTiming] = useAction((choice) => {
    if (choice === 'later') {
      assertTierFeature(team.tier, 'scheduledPublishing');
    }
    onChange({ ...value, isScheduled: choice === 'later' });
  });

  return (
    <Column gap="md">
      <ChipGroup
        label="When to publish"
        options={TIMING_OPTIONS}
        value={value.isScheduled ? 'later' : 'now'}
        onChange={selectTiming}
      />
      {value.isScheduled && (
        <>
          <DateTimeField label="Date" {...getFieldProps('date')} />
          <DateTimeField label="Time" mode="time" error={error} {...getFieldProps('time')} />
          <SelectField label="Timezone" options={timezoneOptions} {...getFieldProps('timezone')} />
        </>
      )}
      {isAwaitingApproval && (
        <Text variant="secondary" color="textMuted">
          {value.isScheduled
            ? 'It goes out at this time only if the sponsor has approved it by then.'
            : 'It goes out as soon as the sponsor approves it.'}
        </Text>
      )}
    </Column>
  );
}
