import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { TYPED_FIELD_LABELS } from '../../config/editLabels';
import { getErrorMessage } from '../../config/messages';
import { useAction } from '../../hooks/useAction';
import { retryOp } from '../../store/thunks/edits';
import { Button, DateTimeField, Notice, Sheet, TextField } from '../common';
import { getOpTitle, isDateField, listTypedFields } from './describeOp';

/** Corrects the typed fields of a refused op, and queues it again. */
export function FixEditSheet({ op, onClose }) {
  const dispatch = useDispatch();
  const [payload, setPayload] = useState(op.payload);
  const [sendAgain, isSending] = useAction(() => dispatch(retryOp(op.key, payload)));

  return (
    <Sheet
      isOpen
      title={getOpTitle(op)}
      onClose={onClose}
      footer={
        <Button isFlexible label="Save and retry" isLoading={isSending} onPress={sendAgain} />
      }
    >
      <Notice tone="danger" message={getErrorMessage(op.error)} />
      {listTypedFields(op).map((field) => {
        const Component = isDateField(field) ? DateTimeField : TextField;
        return (
          <Component
            key={field}
            label={TYPED_FIELD_LABELS[field]}
            value={payload[field]}
            onChange={(value) => setPayload({ ...payload, [field]: value })}
          />
        );
      })}
    </Sheet>
  );
}
