import { getFieldValue } from '@outlap/domain/setup';
import { Fragment, useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, Divider, EmptyState } from '../common';
import { selectChangeDetail } from './changeDetails';
import { RevertButton } from './RevertButton';
import { SetupDiffRow } from './SetupDiffList';
import { useSheetEditor } from './SheetEditorContext';

const HISTORY_PAGE_SIZE = 40;

function HistoryRow({ change, isRevertible }) {
  const { timezone } = useSheetEditor();
  const detail = useSelector((state) => selectChangeDetail(state, change, timezone));
  return (
    <SetupDiffRow
      change={change}
      timezone={timezone}
      detail={detail}
      action={isRevertible && <RevertButton change={change} />}
    />
  );
}

/** A change can be reverted while its new value is still the one in `sections`. */
export function ChangeHistory({ changes, sections }) {
  const [visibleCount, setVisibleCount] = useState(HISTORY_PAGE_SIZE);
  if (changes.length === 0) {
    return (
      <EmptyState
        icon="time-outline"
        title="No changes yet"
        message="Each saved change appears here, with who made it, when and why."
      />
    );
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
