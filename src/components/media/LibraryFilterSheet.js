import { useRecords } from '../../hooks/useRecords';
import { NO_FILTERS } from '../../services/media/libraryFilters';
import { listEventOptions } from '../../utils/mediaFormat';
import { Button, ChipGroup, Field, SelectField, Sheet } from '../common';

const KIND_OPTIONS = [
  { value: null, label: 'All' },
  { value: 'video', label: 'Videos' },
  { value: 'image', label: 'Photos' },
  { value: 'audio', label: 'Audio' },
];

const STAGE_GROUP_OPTIONS = [
  { value: null, label: 'Any' },
  { value: 'ready', label: 'Ready' },
  { value: 'active', label: 'In progress' },
  { value: 'waiting', label: 'Waiting' },
  { value: 'failed', label: 'Failed' },
];

export function LibraryFilterSheet({ filters, onChange, isOpen, onClose }) {
  const events = useRecords('event');
  const bindFilter = (name) => ({
    value: filters[name],
    onChange: (value) => onChange({ ...filters, [name]: value }),
  });

  return (
    <Sheet
      title="Filter"
      isOpen={isOpen}
      onClose={onClose}
      footer={
        <>
          <Button
            label="Reset"
            variant="secondary"
            isFlexible
            onPress={() => onChange(NO_FILTERS)}
          />
          <Button label="Done" isFlexible onPress={onClose} />
        </>
      }
    >
      <SelectField
        label="Event"
        options={[{ value: null, label: 'All events' }, ...listEventOptions(events)]}
        {...bindFilter('eventId')}
      />
      <Field label="Kind">
        <ChipGroup label="Kind" options={KIND_OPTIONS} {...bindFilter('kind')} />
      </Field>
      <Field label="File state">
        <ChipGroup label="File state" options={STAGE_GROUP_OPTIONS} {...bindFilter('stageGroup')} />
      </Field>
    </Sheet>
  );
}
