import { zodResolver } from '@hookform/resolvers/zod';
import { isReadingOnSheet, READING_NAMES } from '@outlap/domain/debrief';
import { getEntity } from '@outlap/domain/entities';
import { getUnit, parseDecimal, toDisplayValue, toStoredValue } from '@outlap/domain/units';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { z } from 'zod';
import { RUN_CONDITION_FIELDS } from '../../config/debriefLabels';
import { useRecord } from '../../hooks/useRecords';
import { useUnits } from '../../hooks/useUnits';
import { selectRunConditions } from '../../store/selectors/debriefs';
import { saveDebriefAnswers } from '../../store/thunks/debriefs';
import { pickDirtyValues } from '../../utils/formValues';
import { FormField, FormSheet, Row } from '../common';

const { shape } = getEntity('debrief').createSchema;
const FIELD_ROWS = [
  ['tireSet', 'fuelLiters'],
  ['airTemperatureC', 'trackTemperatureC'],
];
const KEYBOARDS_BY_QUANTITY = {
  volume: 'decimal-pad',
  // iOS has no minus sign on its number pads.
  temperature: Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' }),
};

const mapReadings = (getValue) =>
  Object.fromEntries(
    READING_NAMES.map((name) => [name, getValue(name, RUN_CONDITION_FIELDS[name].quantity)]),
  );

function createFormSchema(units) {
  function parseText(text, quantity) {
    if (text.trim() === '') {
      return null;
    }
    return quantity ? toStoredValue(parseDecimal(text), quantity, units) : text;
  }
  return z.object(
    mapReadings((name, quantity) => z.preprocess((text) => parseText(text, quantity), shape[name])),
  );
}

function getFormValues(conditions, units) {
  return mapReadings((name, quantity) => {
    const value = conditions[name];
    return quantity && value !== null
      ? String(Number(toDisplayValue(value, quantity, units).toFixed(1)))
      : (value ?? '');
  });
}

/** A reading that the setup sheet holds is shown, and changed only there. */
export function ReadingsSheet({ sessionId, onClose }) {
  const dispatch = useDispatch();
  const units = useUnits();
  const sheet = useRecord('setupSheet', sessionId);
  const conditions = useSelector((state) => selectRunConditions(state, sessionId));
  const form = useForm({
    resolver: zodResolver(createFormSchema(units)),
    defaultValues: getFormValues(conditions, units),
  });
  const { isDirty, dirtyFields } = form.formState;
  const saveReadings = (values) =>
    isDirty && dispatch(saveDebriefAnswers(sessionId, pickDirtyValues(values, dirtyFields)));

  function renderField(name) {
    const { quantity, shortLabel: label } = RUN_CONDITION_FIELDS[name];
    const isFromSheet = isReadingOnSheet(sheet, name);
    return (
      <FormField
        key={name}
        isFlexible
        control={form.control}
        name={name}
        label={quantity ? `${label} (${getUnit(quantity, units).symbol})` : label}
        keyboardType={KEYBOARDS_BY_QUANTITY[quantity]}
        readOnly={isFromSheet}
        hint={isFromSheet && 'From the setup sheet'}
      />
    );
  }

  return (
    <FormSheet
      title="Tires, fuel and temperature"
      noun="readings"
      form={form}
      onSave={saveReadings}
      onClose={onClose}
    >
      {FIELD_ROWS.map((names) => (
        <Row key={names[0]} gap="md" align="flex-start">
          {names.map(renderField)}
        </Row>
      ))}
    </FormSheet>
  );
}
