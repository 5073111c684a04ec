import { zodResolver } from '@hookform/resolvers/zod';
import { baselineNameSchema } from '@outlap/domain/setup';
import { idSchema } from '@outlap/domain/validation';
import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { z } from 'zod';
import {
  Button,
  FormField,
  MissingRecordScreen,
  Screen,
  ScrollBody,
  SelectField,
} from '../../components/common';
import { compareLabels, selectSheetOptions } from '../../components/setup/sheetOptions';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useRecord, useRecords } from '../../hooks/useRecords';
import { createBaseline } from '../../store/thunks/sheets';
import { joinParts } from '../../utils/format';
import { formatCarLabel } from '../../utils/scheduleFormat';

const resolver = zodResolver(
  z.object({ name: baselineNameSchema, carId: idSchema, sourceId: idSchema.nullable() }),
);

/** With `sourceId`, it marks that sheet's setup as a baseline. */
export function NewBaselineScreen({ route, navigation }) {
  const { carId, sourceId = null } = route.params;
  const dispatch = useDispatch();
  const cars = useRecords('car');
  const sheetOptions = useSelector(selectSheetOptions);
  const source = useRecord('setupSheet', sourceId);
  const sourceEvent = useRecord('event', useRecord('session', sourceId)?.eventId);
  // A session's setup is named after its track, and another car's baseline keeps its name.
  const name = sourceEvent?.track ?? (source && source.carId !== carId ? source.name : '');
  const { control, handleSubmit, formState } = useForm({
    resolver,
    defaultValues: { name, carId, sourceId },
  });
  const allowLeaving = useLeaveGuard(formState.isDirty);
  const [saveBaseline, isCreating] = useAction(async (values) => {
    const sheetId = await dispatch(createBaseline(values));
    allowLeaving();
    navigation.replace('SetupSheet', { sheetId });
  });

  if (!cars.some((car) => car.id === carId)) {
    return <MissingRecordScreen title="New baseline" noun="car" />;
  }
  const carOptions = cars
    .filter((car) => !car.isRetired || car.id === carId)
    .map((car) => ({ value: car.id, label: joinParts(formatCarLabel(car), car.name) }))
    .sort(compareLabels);

  return (
    <Screen
      title="New baseline"
      footer={
        <Button
          isFlexible
          label="Create baseline"
          isLoading={isCreating}
          onPress={handleSubmit(saveBaseline)}
        />
      }
    >
      <ScrollBody gap="lg">
        <FormField
          control={control}
          name="name"
          label="Name"
          placeholder="Such as Dry or Low downforce"
        />
        <FormField
          control={control}
          name="carId"
          label="Car"
          component={SelectField}
          options={carOptions}
        />
        <FormField
          control={control}
          name="sourceId"
          label="Start from"
          hint="The baseline is a copy. Later edits to either sheet leave the other as it is."
          component={SelectField}
          options={[{ value: null, label: 'Empty sheet' }, ...sheetOptions]}
        />
      </ScrollBody>
    </Screen>
  );
}
