import { getEntity } from '@outlap/domain/entities';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { getProcessingTitle } from '../../config/mediaLabels';
import { useAction } from '../../hooks/useAction';
import { updateRecord } from '../../store/thunks/edits';
import { linkAsset, requestProcessing } from '../../store/thunks/mediaAssets';
import { Button, RenameSheet, Sheet, Text } from '../common';
import { ProcessingOptions } from './ProcessingOptions';
import { SessionLinkFields } from './SessionLinkFields';
import { WaitingNotice } from './WaitingNotice';

/** Returns an action that dispatches `createThunk()` and then closes the sheet. */
function useSheetAction(createThunk, onClose) {
  const dispatch = useDispatch();
  const [runAction] = useAction(async () => {
    await dispatch(createThunk());
    onClose();
  });
  return runAction;
}

export function RenameAssetSheet({ asset, onClose }) {
  const dispatch = useDispatch();
  return (
    <RenameSheet
      title="Rename"
      label="Name"
      initialName={asset.name}
      schema={getEntity('mediaAsset').fields.name}
      autoCapitalize="sentences"
      selectTextOnFocus
      onSave={(name) => dispatch(updateRecord('mediaAsset', asset.id, { name }))}
      onClose={onClose}
    />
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
      {asset.alignment && asset.sessionId && link.sessionId !== asset.sessionId && (
        <Text variant="secondary" color="textMuted">
          This video will no longer be aligned with the previous session’s laps.
        </Text>
      )}
    </Sheet>
  );
}

/** Before the upload has finished, the options apply to the first processing. */
export function ProcessingSheet({ asset, onClose }) {
  const { watermark, trimSilence, split } = asset;
  const [options, setOptions] = useState({ watermark, trimSilence, split });
  const startProcessing = useSheetAction(() => requestProcessing(asset.id, options), onClose);

  return (
    <Sheet
      isOpen
      title={getProcessingTitle(asset)}
      onClose={onClose}
      footer={
        <Button
          label={asset.isUploaded ? 'Process' : 'Save'}
          isFlexible
          onPress={startProcessing}
        />
      }
    >
      <Text color="textMuted">
        {asset.isUploaded
          ? 'The new result is made from the original. Existing posts keep the one they have.'
          : 'These apply as soon as the server has the file.'}
      </Text>
      <ProcessingOptions
        kinds={[asset.kind]}
        value={options}
        onChange={setOptions}
        onLeave={onClose}
      />
      {asset.isUploaded && <WaitingNotice />}
    </Sheet>
  );
}
