import { diffSections, getFieldValue, MAX_REASON_LENGTH } from '@outlap/domain/setup';
import { Fragment, useState } from 'react';
import { View } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { useRecord } from '../../hooks/useRecords';
import { useSetupFormat } from '../../hooks/useSetupFormat';
import { useShowError } from '../../hooks/useShowError';
import { selectChangeLog, selectPreviousSheet } from '../../store/selectors/setups';
import {
  selectDraft,
  selectDraftedSections,
  selectHasDraft,
  selectUnsavedChanges,
} from '../../store/selectors/sheetDrafts';
import { editDraftReason } from '../../store/thunks/sheetDrafts';
import { formatCount, joinParts } from '../../utils/format';
import { Badge, Button, ChipTabs, Divider, IconButton, Sheet, Text, TextField } from '../common';
import { selectChangeAuthorText, selectDifferenceDetail } from './changeDetails';
import { SetupDiffList, SetupDiffRow } from './SetupDiffList';
import { SheetEditorProvider, useSheetEditor } from './SheetEditorContext';

const HISTORY_PAGE_SIZE = 40;
const REVERT_BUTTON_STYLE = { marginRight: -10 };

/** Drafts the change's old value. Saving it logs the revert as a change of its own. */
function RevertButton({ change: { path, oldValue } }) {
  const { isEditable, editFields } = useSheetEditor();
  const { getLabel } = useSetupFormat();
  return (
    isEditable && (
      <IconButton
        label={`Revert ${getLabel(path)}`}
        icon="arrow-undo-outline"
        size={18}
        color="primary"
        style={REVERT_BUTTON_STYLE}
        onPress={() => editFields([{ path, newValue: oldValue }])}
      />
    )
  );
}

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

function HistoryRow({ change, isRevertible }) {
  const { timezone } = useSheetEditor();
  const author = useSelector((state) => selectChangeAuthorText(state, change, timezone));
  return (
    <SetupDiffRow
      change={change}
      timezone={timezone}
      detail={joinParts(author, change.reason, change.version === 0 && 'Waiting to sync')}
      action={isRevertible && <RevertButton change={change} />}
    />
  );
}

function History({ changes, sections }) {
  const [visibleCount, setVisibleCount] = useState(HISTORY_PAGE_SIZE);
  if (changes.length === 0) {
    return <Text color="textMuted">Nothing has been changed on this sheet yet.</Text>;
  }
  return (
    <View>
      {changes.slice(0, visibleCount).map((change, index) => (
        <Fragment key={change.id}>
          {index > 0 && <Divider />}
          <HistoryRow
            change={change}
            isRevertible={getFieldValue(sections, change.path) === change.newValue}
          />
        </Fragment>
      ))}
      {changes.length > visibleCount && (
        <Button
          variant="link"
          label="Show older changes"
          onPress={() => setVisibleCount(visibleCount + HISTORY_PAGE_SIZE)}
        />
      )}
    </View>
  );
}

function ReasonField() {
  const dispatch = useDispatch();
  const showError = useShowError();
  const { sheetId } = useSheetEditor();
  const reason = useSelector((state) => selectDraft(state, sheetId).reason);
  return (
    <TextField
      label="Reason for the unsaved changes"
      placeholder="Optional, such as “understeer in T3”"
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
      height="72%"
      onClose={onClose}
      accessory={
        <Badge
          tone={isHistory ? 'neutral' : 'warning'}
          label={formatCount(view.changes.length, isHistory ? 'edit' : 'field')}
        />
      }
      header={<ChipTabs options={views} value={view.value} onChange={setViewValue} />}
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
          <History changes={view.changes} sections={sections} />
        ) : (
          <Differences changes={view.changes} emptyMessage={view.emptyMessage} />
        )}
      </SheetEditorProvider>
    </Sheet>
  );
}
