import { diffSections, MAX_REASON_LENGTH } from '@outlap/domain/setup';
import { useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { useRecord } from '../../hooks/useRecords';
import { useShowError } from '../../hooks/useShowError';
import { selectChangeLog, selectPreviousSheet } from '../../store/selectors/setups';
import {
  selectDraft,
  selectDraftedSections,
  selectHasDraft,
  selectUnsavedChanges,
} from '../../store/selectors/sheetDrafts';
import { editDraftReason } from '../../store/thunks/sheetDrafts';
import { formatCount } from '../../utils/format';
import { Badge, Button, ChipTabs, Sheet, TextField } from '../common';
import { selectDifferenceDetail } from './changeDetails';
import { ChangeHistory } from './ChangeHistory';
import { RevertButton } from './RevertButton';
import { SetupDiffList } from './SetupDiffList';
import { SheetEditorProvider, useSheetEditor } from './SheetEditorContext';

function Differences({ changes, emptyMessage }) {
  const { sheetId, timezone } = useSheetEditor();
  const unsavedChanges = useSelector((state) => selectUnsavedChanges(state, sheetId));
  const details = useSelector(
    (state) => changes.map((change) => selectDifferenceDetail(state, sheetId, change, timezone)),
    shallowEqual,
  );
  const getDetail = (change) =>
    unsavedChanges.some(({ path }) => path === change.path)
      ? 'Not saved yet'
      : details[changes.indexOf(change)];
  return (
    <SetupDiffList
      changes={changes}
      emptyMessage={emptyMessage}
      timezone={timezone}
      getDetail={getDetail}
      renderAction={(change) => <RevertButton change={change} />}
    />
  );
}

function ReasonField() {
  const dispatch = useDispatch();
  const showError = useShowError();
  const { sheetId } = useSheetEditor();
  const reason = useSelector((state) => selectDraft(state, sheetId).reason);
  return (
    <TextField
      label="Reason (optional)"
      placeholder="Why are you changing this?"
      value={reason}
      maxLength={MAX_REASON_LENGTH}
      returnKeyType="done"
      onChange={(text) => dispatch(editDraftReason(sheetId, text)).catch(showError)}
    />
  );
}

/** Returns the tabs that apply to the sheet, each with its `changes`. */
function useChangeViews(sheetId) {
  const baselineSections = useRecord('setupSheet', sheetId)?.baselineSections;
  const previousSheet = useSelector((state) => selectPreviousSheet(state, sheetId));
  const sections = useSelector((state) => selectDraftedSections(state, sheetId));
  const unsavedChanges = useSelector((state) => selectUnsavedChanges(state, sheetId));
  const changeLog = useSelector((state) => selectChangeLog(state, sheetId));

  const views = [
    baselineSections && {
      value: 'baseline',
      label: 'From baseline',
      changes: diffSections(baselineSections, sections),
      emptyMessage: 'The car is set up exactly as its baseline.',
    },
    previousSheet && {
      value: 'previous',
      label: 'From last session',
      changes: diffSections(previousSheet.sections, sections),
      emptyMessage: 'Nothing has changed since the last session.',
    },
    unsavedChanges.length > 0 && { value: 'unsaved', label: 'Unsaved', changes: unsavedChanges },
    { value: 'history', label: 'History', changes: changeLog },
  ];
  return { sections, views: views.filter(Boolean) };
}

/** Mount it only while it is open, because it follows every drafted value. */
export function ChangesSheet({ onSave, onSharePdf, onClose }) {
  const editor = useSheetEditor();
  const { sections, views } = useChangeViews(editor.sheetId);
  const hasDraft = useSelector((state) => selectHasDraft(state, editor.sheetId));
  const [viewValue, setViewValue] = useState(views[0].value);
  const view = views.find(({ value }) => value === viewValue) ?? views[0];
  const isHistory = view.value === 'history';

  return (
    <Sheet
      isOpen
      title="Changes"
      height="82%"
      onClose={onClose}
      accessory={
        <Badge
          tone={isHistory ? 'neutral' : 'warning'}
          label={formatCount(view.changes.length, isHistory ? 'edit' : 'field')}
        />
      }
      header={
        views.length > 1 && <ChipTabs options={views} value={view.value} onChange={setViewValue} />
      }
      footer={
        hasDraft ? (
          <Button isFlexible label="Save changes" onPress={onSave} />
        ) : (
          <Button
            isFlexible
            variant="secondary"
            icon="share-outline"
            label="Share as PDF"
            onPress={onSharePdf}
          />
        )
      }
    >
      <SheetEditorProvider {...editor}>
        {hasDraft && <ReasonField />}
        {isHistory ? (
          <ChangeHistory changes={view.changes} sections={sections} />
        ) : (
          <Differences changes={view.changes} emptyMessage={view.emptyMessage} />
        )}
      </SheetEditorProvider>
    </Sheet>
  );
}
