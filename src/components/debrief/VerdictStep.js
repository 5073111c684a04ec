import { getEntity } from '@outlap/domain/entities';
import { useDispatch, useSelector } from 'react-redux';
import { DECISION_QUESTION, VERDICT_QUESTION } from '../../config/debriefLabels';
import { useAction } from '../../hooks/useAction';
import { useRecord, useRecordsWhere } from '../../hooks/useRecords';
import { useSetupFormat } from '../../hooks/useSetupFormat';
import { selectPreviousRunName } from '../../store/selectors/runComparison';
import { selectSessionChanges } from '../../store/selectors/setups';
import { saveEdits } from '../../store/thunks/edits';
import { formatRevertText } from '../../utils/debriefFormat';
import { formatCount } from '../../utils/format';
import { Button, Column, Divider, SectionLabel, Text } from '../common';
import { SetupDiffRow } from '../setup/SetupDiffList';
import { RaisedActionItemList } from './ActionItemList';
import { SessionNotes } from './CornerNotes';
import { QuestionCard } from './QuestionCard';

const MAX_ITEM_TEXT_LENGTH = getEntity('actionItem').createSchema.shape.text.maxLength;

/** Adds an action item for each of `changes` that the run has none to revert yet. */
function RevertButton({ sessionId, changes }) {
  const dispatch = useDispatch();
  const setupFormat = useSetupFormat();
  const items = useRecordsWhere('actionItem', 'sessionId', sessionId);
  const edits = changes
    .map((change) => formatRevertText(change, setupFormat).slice(0, MAX_ITEM_TEXT_LENGTH).trim())
    .filter((text) => !items.some((item) => item.text === text))
    .map((text) => ({
      entity: 'actionItem',
      op: 'create',
      payload: { sessionId, kind: 'setup', text },
    }));
  const [addItems] = useAction(() => dispatch(saveEdits(edits)));
  const label = `Add ${formatCount(edits.length, 'job')} to revert it`;
  return (
    edits.length > 0 && (
      <Button variant="tinted" icon="arrow-undo-outline" label={label} onPress={addItems} />
    )
  );
}

/** Shows what was changed but no lap times, which would sway the verdict. */
export function VerdictStep({ sessionId }) {
  const changes = useSelector((state) => selectSessionChanges(state, sessionId));
  const previousRunName = useSelector((state) => selectPreviousRunName(state, sessionId));
  const decision = useRecord('debrief', sessionId)?.decision;
  const hasChanges = changes.length > 0;
  const questions =
    hasChanges || decision ? [VERDICT_QUESTION, DECISION_QUESTION] : [VERDICT_QUESTION];
  const title = previousRunName ? `Changed since ${previousRunName}` : 'Changed for this run';

  return (
    <>
      <QuestionCard sessionId={sessionId} questions={questions}>
        <Column gap="xs">
          <Text variant="cardTitle">{title}</Text>
          {changes.map((change) => (
            <SetupDiffRow key={change.path} change={change} />
          ))}
          {!hasChanges && <Text color="textMuted">No setup changes are recorded.</Text>}
        </Column>
        <Divider />
      </QuestionCard>
      {decision === 'revert' && hasChanges && (
        <RevertButton sessionId={sessionId} changes={changes} />
      )}
      <RaisedActionItemList sessionId={sessionId} />
      <SectionLabel label="Notes" icon="chatbubble-outline" />
      <SessionNotes sessionId={sessionId} />
    </>
  );
}
