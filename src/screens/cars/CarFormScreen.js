import { zodResolver } from '@hookform/resolvers/zod';
import { getEntity } from '@outlap/domain/entities';
import { useForm, useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { CatalogField } from '../../components/cars/CatalogField';
import {
  Button,
  Column,
  FormField,
  MissingRecordScreen,
  Row,
  Screen,
  ScrollBody,
  SectionLabel,
  SegmentedControl,
} from '../../components/common';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useRecord, useRecords } from '../../hooks/useRecords';
import { createRecord, updateRecord } from '../../store/thunks/edits';
import { createNumberInputSchema, pickDirtyValues } from '../../utils/formValues';
import { listCatalogOptions } from '../../utils/vehicleCatalog';

const { createSchema, defaults } = getEntity('car');
const formSchema = createSchema.omit({ isRetired: true }).extend({
  year: createNumberInputSchema(createSchema.shape.year),
  engineCc: createNumberInputSchema(createSchema.shape.engineCc),
});

const VEHICLE_TYPE_OPTIONS = [
  { value: 'car', label: 'Car' },
  { value: 'kart', label: 'Kart' },
];

function getFormValues(car = { ...defaults, number: '', name: '' }) {
  return { ...car, year: String(car.year ?? ''), engineCc: String(car.engineCc ?? '') };
}

function BuildSpecFields({ control, setValue }) {
  const [vehicleType, make, model] = useWatch({ control, name: ['vehicleType', 'make', 'model'] });
  const { makes, models, trims } = listCatalogOptions({ vehicleType, make, model });
  const clearFields = (...fields) =>
    fields.forEach((field) => setValue(field, '', { shouldDirty: true }));
  const catalogProps = { control, component: CatalogField };
  const numberProps = { control, isFlexible: true, keyboardType: 'number-pad' };

  return (
    <>
      <SectionLabel label="Build spec" icon="construct-outline" />
      <FormField
        control={control}
        name="vehicleType"
        component={SegmentedControl}
        label="Vehicle type"
        options={VEHICLE_TYPE_OPTIONS}
      />
      <FormField
        {...catalogProps}
        name="make"
        label="Make"
        options={makes}
        onPick={() => clearFields('model', 'trim')}
      />
      <FormField
        {...catalogProps}
        name="model"
        label="Model"
        options={models}
        onPick={() => clearFields('trim')}
      />
      <FormField {...catalogProps} name="trim" label="Trim" options={trims} />
      <Row gap="md" align="flex-start">
        <FormField {...numberProps} name="year" label="Year" />
        <FormField {...numberProps} name="engineCc" label="Engine (cc)" />
      </Row>
    </>
  );
}

function CarForm({ car, navigation }) {
  const dispatch = useDispatch();
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: getFormValues(car),
  });
  const { isDirty, dirtyFields } = formState;
  const allowLeaving = useLeaveGuard(isDirty);
  const number = useWatch({ control, name: 'number' }).trim();
  const carWithSameNumber = useRecords('car').find(
    (other) => other.number === number && other.id !== car?.id && !other.isRetired,
  );

  const [saveCar, isSaving] = useAction(async (values) => {
    if (!car) {
      await dispatch(createRecord('car', values));
    } else if (isDirty) {
      await dispatch(updateRecord('car', car.id, pickDirtyValues(values, dirtyFields)));
    }
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      title={car ? 'Edit car' : 'New car'}
      footer={
        <Button isFlexible label="Save car" isLoading={isSaving} onPress={handleSubmit(saveCar)} />
      }
    >
      <ScrollBody gap="lg">
        <Row gap="md" align="flex-start">
          <Column style={{ width: 96 }}>
            <FormField
              control={control}
              name="number"
              label="Number"
              autoCapitalize="characters"
              keyboardType="numbers-and-punctuation"
            />
          </Column>
          <FormField
            isFlexible
            control={control}
            name="name"
            label="Name"
            placeholder="Crew’s name for it"
            hint={carWithSameNumber && `${carWithSameNumber.name} also has number ${number}.`}
          />
        </Row>
        <FormField
          control={control}
          name="chassisId"
          label="Chassis ID"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <BuildSpecFields control={control} setValue={setValue} />
      </ScrollBody>
    </Screen>
  );
}

export function CarFormScreen({ route, navigation }) {
  const carId = route.params?.carId;
  const car = useRecord('car', carId);
  return carId && !car ? (
    <MissingRecordScreen title="Edit car" noun="car" />
  ) : (
    <CarForm key={carId} car={car} navigation={navigation} />
  );
}
