import { zodResolver } from '@hookform/resolvers/zod';
import { getEntity } from '@outlap/domain/entities';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { updateRecord } from '../../store/thunks/edits';
import { linkAsset, requestProcessing } from '../../store/thunks/mediaAssets';
import { Button, FormField, Sheet, Text } from '../common';
import { ProcessingOptions } from './ProcessingOptions';
import { SessionLinkFields } from './SessionLinkFields';
import { WaitingNotice } from './WaitingNotice';

const nameSchema = getEntity('mediaAsset').createSchema.pick({ name: true });

/** Returns an action that dispatches `createThunk(value)` and then closes the sheet. */
function useSheetAction(createThunk, onClose) {
  const dispatch = useDispatch();
  return useAction(async (value) => {
    await dispatch(createThunk(value));
    onClose();
  })[0];
}

export function RenameAssetSheet({ asset, onClose }) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(nameSchema),
    defaultValues: { name: asset.name },
  });
  const saveName = useSheetAction(
    (values) => updateRecord('mediaAsset', asset.id, values),
    onClose,
  );
  const submitForm = () => handleSubmit((values) => saveName(values))();

  return (
    <Sheet
      isOpen
      title="Rename"
      onClose={onClose}
      footer={<Button label="Save" isFlexible onPress={submitForm} />}
    >
      <FormField
        control={control}
        name="name"
        label="Name"
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}

export function LinkAssetSheet({ asset, onClose }) {
  const [link, setLink] = useState({ eventId: asset.eventId, sessionId: asset.sessionId });
  const saveLink = useSheetAction(() => linkAsset(asset, link), onClose);

  return (
    <Sheet
      isOpen
      title="Link to a session"
      onClose={onClose}
      footer={<Button label="Save" isFlexible onPress={saveLink} />}
    >
      <SessionLinkFields value={link} onChange={setLink} />
      {asset.alignment && link.sessionId !== asset.sessionId && (
        <Text variant="secondary" color="textMuted">
          This video will no longer be aligned with the previous session’s laps.
        </Text>
      )}
    </Sheet>
  );
}

export function ReprocessAssetSheet({ asset, onClose }) {
  const { watermark, trimSilence, split } = asset;
  const [options, setOptions] = useState({ watermark, trimSilence, split });
  const startProcessing = useSheetAction(() => requestProcessing(asset.id, options), onClose);

  return (
    <Sheet
      isOpen
      title="Process again"
      onClose={onClose}
      footer={<Button label="Process" isFlexible onPress={startProcessing} />}
    >
      <Text color="textMuted">
        The new result is made from the original. Existing posts keep the one they have.
      </Text>
      <ProcessingOptions
        kinds={[asset.kind]}
        value={options}
        onChange={setOptions}
        onLeave={onClose}
      />
      <WaitingNotice />
    </Sheet>
  );
}
