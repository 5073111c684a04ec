import { useState } from 'react';
import { useStore } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { useAdapters } from '../../hooks/useAdapters';
import { useDialogs } from '../../hooks/useDialogs';
import { selectRecord } from '../../store/selectors/records';
import { selectSheet } from '../../store/selectors/setups';
import { selectCopyUpdate } from '../../store/selectors/sheetCopies';
import { startSheet, updateSheet } from '../../store/thunks/sheets';
import { formatCount } from '../../utils/format';
import { SelectSheet } from '../common';
import { selectSessionOptions } from './sheetOptions';

/** Copies the sheet to a session of any car. Mount it only while it is open. */
export function CopySheetPicker({ sheetId, onClose }) {
  const store = useStore();
  const { clock, showToast } = useAdapters();
  const { askConfirmation } = useDialogs();
  const [options] = useState(() =>
    selectSessionOptions(store.getState(), new Date(clock.now()).toISOString()).filter(
      (option) => option.value !== sheetId,
    ),
  );

  const [copyTo] = useAction(async (sessionId) => {
    const state = store.getState();
    const { label } = options.find((option) => option.value === sessionId);
    if (selectSheet(state, sessionId)) {
      const update = selectCopyUpdate(state, sheetId, sessionId);
      const isConfirmed = await askConfirmation({
        title: `${label} already has a sheet`,
        message: `Copying changes ${formatCount(update.changes.length, 'value')} on it. Its readings and history stay.`,
        confirmLabel: 'Copy the setup',
      });
      if (!isConfirmed) {
        return;
      }
      await store.dispatch(updateSheet(sessionId, update));
    } else {
      await store.dispatch(startSheet(selectRecord(state, 'session', sessionId), sheetId));
    }
    showToast(`Copied to ${label}`);
  });

  return (
    <SelectSheet
      isOpen
      title="Copy to"
      options={options}
      emptyMessage="There is no other session with a car yet."
      onChange={copyTo}
      onClose={onClose}
    />
  );
}
