import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { useAdapters } from '../../hooks/useAdapters';
import { useDialogs } from '../../hooks/useDialogs';
import { usePermission } from '../../hooks/useMember';
import { selectRecord } from '../../store/selectors/records';
import { selectSheet } from '../../store/selectors/setups';
import { selectCopyUpdate } from '../../store/selectors/sheetCopies';
import { startSheet, updateSheet } from '../../store/thunks/sheets';
import { formatCount } from '../../utils/format';
import { SelectSheet } from '../common';
import { selectCopyTargetOptions } from './sheetOptions';

/** Copies the sheet to a session, or to a new baseline of another car. Mount it only while open. */
export function CopySheetPicker({ sheetId, onClose }) {
  const store = useStore();
  const navigation = useNavigation();
  const { clock, showToast } = useAdapters();
  const { askConfirmation } = useDialogs();
  const includesBaselines = usePermission('baseline:write');
  const [options] = useState(() =>
    selectCopyTargetOptions(store.getState(), { sheetId, nowMs: clock.now(), includesBaselines }),
  );

  async function overwriteSheet(targetId, label) {
    const update = selectCopyUpdate(store.getState(), sheetId, targetId);
    if (update.changes.length === 0 && !update.baselineId) {
      return showToast(`${label} already has this setup`);
    }
    const isConfirmed = await askConfirmation({
      title: `${label} already has a sheet`,
      message: `Copying changes ${formatCount(update.changes.length, 'value')} on it. Its readings, serials, expiry dates and history stay.`,
      confirmLabel: 'Copy the setup',
    });
    if (isConfirmed) {
      await store.dispatch(updateSheet(targetId, update));
      showToast(`Copied to ${label}`);
    }
  }

  const [copySheet] = useAction(async (targetId) => {
    const state = store.getState();
    const { label, isCar } = options.find((option) => option.value === targetId);
    if (isCar) {
      navigation.navigate('NewBaseline', { carId: targetId, sourceId: sheetId });
    } else if (selectSheet(state, targetId)) {
      await overwriteSheet(targetId, label);
    } else {
      await store.dispatch(startSheet(selectRecord(state, 'session', targetId), sheetId));
      showToast(`Copied to ${label}`);
    }
  });

  return (
    <SelectSheet
      isOpen
      title="Copy to"
      options={options}
      emptyMessage="There is no other session with a car yet."
      onChange={copySheet}
      onClose={onClose}
    />
  );
}
