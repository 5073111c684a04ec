import { useNavigation } from '@react-navigation/native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { useDialogs } from '../../hooks/useDialogs';
import { useRecord } from '../../hooks/useRecords';
import { useSetupFormat } from '../../hooks/useSetupFormat';
import {
  selectHasCarChanged,
  selectIsSignOffRejected,
  selectSafetyState,
  selectVoidingChanges,
} from '../../store/selectors/sheetSafety';
import { selectHeldMergeFields, selectRecordSyncStatus } from '../../store/selectors/sync';
import { getMergeNoticeName } from '../../store/thunks/conflicts';
import { selectLocalValue } from '../../store/thunks/localValues';
import { moveSheetToSessionCar } from '../../store/thunks/sheets';
import { formatCount } from '../../utils/format';
import { Notice } from '../common';
import { selectChangeAuthorText } from './changeDetails';
import { useSheetEditor } from './SheetEditorContext';

function SyncNotice({ sheetId }) {
  const navigation = useNavigation();
  const conflictCount = useSelector(
    (state) => selectHeldMergeFields(state, sheetId)?.filter((field) => field.isConflict).length,
  );
  const mergeNotice = useSelector((state) => selectLocalValue(state, getMergeNoticeName(sheetId)));
  const isEditRejected = useSelector(
    (state) => selectRecordSyncStatus(state, 'setupSheet', sheetId) === 'rejected',
  );
  const isSignOffRejected = useSelector((state) => selectIsSignOffRejected(state, sheetId));
  const mergeProps = {
    icon: 'git-merge-outline',
    onPress: () => navigation.navigate('SheetMerge', { sheetId }),
  };

  if (conflictCount > 0) {
    return (
      <Notice
        tone="danger"
        title={`You and a teammate changed ${formatCount(conflictCount, 'field')} differently`}
        message="Choose which values to keep. Your changes wait until then."
        {...mergeProps}
      />
    );
  }
  if (isEditRejected || isSignOffRejected) {
    return (
      <Notice
        tone="danger"
        title={isEditRejected ? 'An edit to this sheet was refused' : 'Your sign-off was refused'}
        message="See why, and what to do next."
        onPress={() => navigation.navigate('Sync')}
      />
    );
  }
  return (
    mergeNotice && (
      <Notice
        title="Merged with a teammate’s changes"
        message="See what changed."
        {...mergeProps}
      />
    )
  );
}

function CarChangeNotice({ sheetId }) {
  const dispatch = useDispatch();
  const { askConfirmation } = useDialogs();
  const session = useRecord('session', sheetId);
  const sheetCar = useRecord('car', useRecord('setupSheet', sheetId)?.carId);
  const sessionCar = useRecord('car', session?.carId);

  const [moveSheet] = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: `Move this sheet to No.\u00a0${sessionCar.number}?`,
      message:
        'The setup stays. Serials, weights and expiry dates become that car’s, and the safety checklist starts again.',
      confirmLabel: 'Move sheet',
    });
    return isConfirmed && dispatch(moveSheetToSessionCar(session));
  });

  return (
    <Notice
      tone="danger"
      icon="swap-horizontal"
      title={`This sheet was written for No.\u00a0${sheetCar?.number}`}
      message={
        sessionCar
          ? `The session now uses No.\u00a0${sessionCar.number}. Move the sheet to that car.`
          : 'The session has no car now. An admin can assign one on the event.'
      }
      onPress={sessionCar && moveSheet}
    />
  );
}

function VoidedNotice({ onPress }) {
  const { sheetId, timezone } = useSheetEditor();
  const { getLabel } = useSetupFormat();
  const changes = useSelector((state) => selectVoidingChanges(state, sheetId), shallowEqual);
  const author = useSelector(
    (state) => changes[0] && selectChangeAuthorText(state, changes[0], timezone),
  );
  const otherCount = new Set(changes.map((change) => change.path)).size - 1;
  const others = otherCount > 0 ? ` and ${otherCount} more` : '';
  const cause = author
    ? `${getLabel(changes[0].path)}${others} changed (${author}).`
    : 'The car changed after it was signed.';
  return (
    <Notice
      tone="danger"
      icon="shield-outline"
      title="Safety sign-off voided"
      message={`${cause} Check the car and sign again.`}
      onPress={onPress}
    />
  );
}

/** The sheet's sync, car and sign-off notices. `onOpenSafety` makes the last one a link. */
export function SheetNotices({ onOpenSafety }) {
  const { sheetId, isEditable } = useSheetEditor();
  const hasCarChanged = useSelector((state) => selectHasCarChanged(state, sheetId));
  const isVoided = useSelector((state) => selectSafetyState(state, sheetId) === 'voided');
  return (
    <>
      <SyncNotice sheetId={sheetId} />
      {hasCarChanged && <CarChangeNotice sheetId={sheetId} />}
      {isVoided && !hasCarChanged && <VoidedNotice onPress={onOpenSafety} />}
      {!isEditable && (
        <Notice
          tone="neutral"
          icon="lock-closed-outline"
          message="Only an owner or admin can edit a baseline."
        />
      )}
    </>
  );
}
