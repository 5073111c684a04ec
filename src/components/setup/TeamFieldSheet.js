import { zodResolver } from '@hookform/resolvers/zod';
import { getEntity } from '@outlap/domain/entities';
import { SECTION_LABELS } from '@outlap/domain/setup';
import { useForm, useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { createRecord, updateRecord } from '../../store/thunks/edits';
import { pickDirtyValues } from '../../utils/formValues';
import { ChipGroup, Field, FormField, FormSheet } from '../common';

const { createSchema, defaults } = getEntity('setupField');
const resolver = zodResolver(createSchema);

const TYPE_OPTIONS = [
  { value: 'number', label: 'Number' },
  { value: 'text', label: 'Text' },
];
const SCOPE_OPTIONS = [
  { value: 'car', label: 'Car' },
  { value: 'axle', label: 'Axle' },
  { value: 'wheel', label: 'Wheel' },
];
const KIND_OPTIONS = [
  { value: false, label: 'Setting' },
  { value: true, label: 'Reading' },
];
const STEP_OPTIONS = [0.01, 0.1, 0.5, 1, 5].map((value) => ({ value, label: String(value) }));

function ChoiceField({ label, hint, error, ...props }) {
  return (
    <Field label={label} hint={hint} error={error}>
      <ChipGroup label={label} {...props} />
    </Field>
  );
}

/** Adds a field to `section`, or edits the setupField `record`. Mount it only while it is open. */
export function TeamFieldSheet({ section, record, onClose }) {
  const dispatch = useDispatch();
  const form = useForm({ resolver, defaultValues: record ?? { ...defaults, section, label: '' } });
  const { control } = form;
  const { dirtyFields } = form.formState;
  const isNumber = useWatch({ control, name: 'type' }) === 'number';
  const choiceProps = { control, component: ChoiceField };
  const saveField = (values) =>
    dispatch(
      record
        ? updateRecord('setupField', record.id, pickDirtyValues(values, dirtyFields))
        : createRecord('setupField', values),
    );

  return (
    <FormSheet
      title={record ? 'Edit field' : `New ${SECTION_LABELS[section].toLowerCase()} field`}
      noun="field"
      form={form}
      onSave={saveField}
      onClose={onClose}
    >
      <FormField control={control} name="label" label="Name" placeholder="Such as Third spring" />
      {!record && (
        <>
          <FormField {...choiceProps} name="type" label="Value" options={TYPE_OPTIONS} />
          <FormField {...choiceProps} name="scope" label="One per" options={SCOPE_OPTIONS} />
          <FormField
            {...choiceProps}
            name="isReading"
            label="Kind"
            hint="A setting carries over, and changing it voids the sign-off. A reading belongs to one run."
            options={KIND_OPTIONS}
          />
        </>
      )}
      {isNumber && (
        <>
          <FormField
            control={control}
            name="symbol"
            label="Unit (optional)"
            placeholder="Such as mm"
            autoCapitalize="none"
          />
          <FormField {...choiceProps} name="step" label="Step" options={STEP_OPTIONS} />
        </>
      )}
    </FormSheet>
  );
}
