import { useNavigation } from '@react-navigation/native';
import { Platform } from 'react-native';
import { useDispatch } from 'react-redux';
import { getMarkerName } from '../../config/mediaLabels';
import { useAction } from '../../hooks/useAction';
import { useDialogs } from '../../hooks/useDialogs';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { createRecord, deleteRecord, updateRecord } from '../../store/thunks/edits';
import { Button, FormField, Row, Screen, ScrollBody } from '../common';

// Android's numeric keypads have no colon.
const TIME_KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', default: 'default' });

/**
 * The screen that saves a marker's `form`. `createPosition({ inMs, outMs })` returns the marker's times
 * and what they refer to. `isPositionChanged` writes them even when the time fields are untouched.
 */
export function ClipMarkerForm({
  form,
  marker,
  subtitle,
  createPosition,
  isPositionChanged = false,
  header,
  children,
}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { askConfirmation } = useDialogs();
  const { control, handleSubmit, formState } = form;
  const { isDirty, dirtyFields } = formState;
  const allowLeaving = useLeaveGuard(isDirty || isPositionChanged);

  async function applyAndLeave(thunk) {
    await dispatch(thunk);
    allowLeaving();
    navigation.goBack();
  }

  const [saveMarker, isSaving] = useAction(({ label, timeIn, timeOut }) => {
    const position = createPosition({ inMs: timeIn, outMs: timeOut });
    if (!marker) {
      return applyAndLeave(createRecord('clipMarker', { ...position, label }));
    }
    const hasMoved = isPositionChanged || dirtyFields.timeIn || dirtyFields.timeOut;
    const changes = { ...(hasMoved && position), ...(dirtyFields.label && { label }) };
    return applyAndLeave(updateRecord('clipMarker', marker.id, changes));
  });

  const [confirmDelete] = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: `Delete “${getMarkerName(marker)}”?`,
      message: 'Videos that were exported from this marker stay in the library.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    return isConfirmed && applyAndLeave(deleteRecord('clipMarker', marker.id));
  });

  const timeProps = {
    control,
    isFlexible: true,
    keyboardType: TIME_KEYBOARD,
    autoCorrect: false,
    selectTextOnFocus: true,
  };
  const footer = (
    <>
      {marker && <Button label="Delete clip" variant="danger" isFlexible onPress={confirmDelete} />}
      <Button
        label="Save"
        isFlexible
        isLoading={isSaving}
        onPress={() => handleSubmit((values) => saveMarker(values))()}
      />
    </>
  );

  return (
    <Screen title={marker ? 'Edit clip' : 'Mark a clip'} subtitle={subtitle} footer={footer}>
      <ScrollBody>
        {header}
        <Row gap="md" align="flex-start">
          <FormField name="timeIn" label="Time in" {...timeProps} />
          <FormField name="timeOut" label="Time out" {...timeProps} />
        </Row>
        {children}
        <FormField
          control={control}
          name="label"
          label="Label"
          placeholder="Pass into turn 4"
          returnKeyType="done"
        />
      </ScrollBody>
    </Screen>
  );
}
