import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { useAdapters } from '../../hooks/useAdapters';
import { useDialogs } from '../../hooks/useDialogs';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { selectHasDraft, selectHighlightedChanges } from '../../store/selectors/sheetDrafts';
import { selectCanSignOff, selectContentHash } from '../../store/selectors/sheetSafety';
import { ignoreClosedSession } from '../../store/thunks/sessionThunk';
import { discardDraft, saveDraft, signOffSheet } from '../../store/thunks/sheetDrafts';
import { formatCount } from '../../utils/format';
import { Button } from '../common';
import { ChangesSheet } from './ChangesSheet';
import { useSheetEditor } from './SheetEditorContext';

function SignOffButton({ sheetId }) {
  const store = useStore();
  const { showToast } = useAdapters();
  const { askConfirmation } = useDialogs();
  const [signOff, isSigning] = useAction(async () => {
    // The hash is taken before the question, so a change that arrives meanwhile is never signed.
    const contentHash = selectContentHash(store.getState(), sheetId);
    const isConfirmed = await askConfirmation({
      title: 'Sign off this car?',
      message:
        'You confirm that every item was checked on the car as this sheet describes it. A later mechanical change voids your sign-off.',
      icon: 'shield-checkmark-outline',
      tone: 'success',
      confirmLabel: 'Sign off the car',
    });
    if (isConfirmed) {
      await store.dispatch(signOffSheet(sheetId, contentHash));
      showToast('Safety signed off');
    }
  });
  return (
    <Button
      isFlexible
      icon="shield-checkmark-outline"
      label="Sign off"
      isLoading={isSigning}
      onPress={signOff}
    />
  );
}

/**
 * The change count, and Save. On the Safety tab, a complete checklist adds Sign off. Save stays
 * beside it, because one person may check the car and another sign.
 */
export function SheetFooter({ section, onSharePdf }) {
  const dispatch = useDispatch();
  const { showToast } = useAdapters();
  const { sheetId, isEditable } = useSheetEditor();
  const [isChangesOpen, setIsChangesOpen] = useState(false);
  const hasDraft = useSelector((state) => selectHasDraft(state, sheetId));
  const changeCount = useSelector((state) => selectHighlightedChanges(state, sheetId).length);
  const canSignOff = useSelector(
    (state) => section === 'safety' && selectCanSignOff(state, sheetId),
  );
  useLeaveGuard(hasDraft, () => dispatch(discardDraft(sheetId)).catch(ignoreClosedSession));

  const [hasRestoredDraft] = useState(hasDraft);
  useEffect(() => {
    if (hasRestoredDraft) {
      showToast('Your unsaved changes were restored');
    }
  }, [hasRestoredDraft, showToast]);

  const [saveChanges, isSaving] = useAction(async () => {
    Keyboard.dismiss();
    showToast(`Saved ${formatCount(await dispatch(saveDraft(sheetId)), 'change')}`);
  });
  const saveProps = { isFlexible: true, label: 'Save', isLoading: isSaving, onPress: saveChanges };

  return (
    <>
      {canSignOff && hasDraft ? (
        <Button {...saveProps} variant="secondary" />
      ) : (
        <Button
          isFlexible
          variant="secondary"
          icon="git-compare-outline"
          label={changeCount > 0 ? formatCount(changeCount, 'change') : 'Changes'}
          onPress={() => setIsChangesOpen(true)}
        />
      )}
      {canSignOff && <SignOffButton sheetId={sheetId} />}
      {isEditable && !canSignOff && <Button {...saveProps} disabled={!hasDraft} />}
      {isChangesOpen && (
        <ChangesSheet
          onSave={saveChanges}
          onSharePdf={onSharePdf}
          onClose={() => setIsChangesOpen(false)}
        />
      )}
    </>
  );
}
