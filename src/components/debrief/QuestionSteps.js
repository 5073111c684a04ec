import { SHEET_PATHS_BY_READING } from '@outlap/domain/debrief';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import {
  CONDITION_QUESTIONS,
  DECISION_QUESTION,
  HANDLING_QUESTIONS,
  LIMITATION_QUESTION,
  RUN_CONDITION_FIELDS,
  VERDICT_QUESTION,
} from '../../config/debriefLabels';
import { useInstantSave } from '../../hooks/useInstantSave';
import { useRecord } from '../../hooks/useRecords';
import { useUnits } from '../../hooks/useUnits';
import { selectRunConditions } from '../../store/selectors/debriefs';
import { selectPreviousRunName } from '../../store/selectors/runComparison';
import { selectSessionChanges } from '../../store/selectors/setups';
import { saveDebriefAnswers } from '../../store/thunks/debriefs';
import { SPACING } from '../../theme';
import { formatRunCondition } from '../../utils/debriefFormat';
import { joinParts } from '../../utils/format';
import { Card, Column, Divider, ListGroup, ListRow, SectionLabel, Text } from '../common';
import { SetupDiffRow } from '../setup/SetupDiffList';
import { RaisedActionItemList } from './ActionItemList';
import { RunNotes } from './CornerNotes';
import { Question } from './Question';
import { ReadingsSheet } from './ReadingsSheet';

function QuestionCard({ sessionId, questions, children }) {
  const saveEdit = useInstantSave();
  const debrief = useRecord('debrief', sessionId);
  return (
    <Card style={{ gap: SPACING.lg }}>
      {children}
      {questions.map((question) => (
        <Question
          key={question.field}
          question={question}
          answers={debrief}
          onAnswer={(answers) => saveEdit(saveDebriefAnswers(sessionId, answers))}
        />
      ))}
    </Card>
  );
}

export function ConditionsStep({ sessionId }) {
  const units = useUnits();
  const conditions = useSelector((state) => selectRunConditions(state, sessionId));
  const [isEditingReadings, setIsEditingReadings] = useState(false);
  const readings = Object.keys(SHEET_PATHS_BY_READING)
    .filter((name) => conditions[name] !== null)
    .map(
      (name) =>
        `${RUN_CONDITION_FIELDS[name].shortLabel}: ${formatRunCondition(name, conditions[name], units)}`,
    );

  return (
    <>
      <QuestionCard sessionId={sessionId} questions={CONDITION_QUESTIONS} />
      <ListGroup>
        <ListRow
          icon="thermometer-outline"
          title="Tires, fuel and temperature"
          subtitle={joinParts(...readings) || 'Not recorded yet'}
          onPress={() => setIsEditingReadings(true)}
        />
      </ListGroup>
      <Text variant="secondary" color="textMuted" align="center">
        Every answer is optional and saved as you tap.
      </Text>
      {isEditingReadings && (
        <ReadingsSheet sessionId={sessionId} onClose={() => setIsEditingReadings(false)} />
      )}
    </>
  );
}

export function HandlingStep({ sessionId }) {
  return (
    <QuestionCard sessionId={sessionId} questions={[LIMITATION_QUESTION, ...HANDLING_QUESTIONS]} />
  );
}

/** Shows what was changed but no lap times, which would sway the verdict. */
export function VerdictStep({ sessionId }) {
  const changes = useSelector((state) => selectSessionChanges(state, sessionId));
  const previousRunName = useSelector((state) => selectPreviousRunName(state, sessionId));
  const title = previousRunName ? `Changed since ${previousRunName}` : 'Changed for this run';

  return (
    <>
      <QuestionCard sessionId={sessionId} questions={[VERDICT_QUESTION, DECISION_QUESTION]}>
        <Column gap="xs">
          <Text variant="cardTitle">{title}</Text>
          {changes.map((change) => (
            <SetupDiffRow key={change.path} change={change} />
          ))}
          {changes.length === 0 && <Text color="textMuted">No setup changes are recorded.</Text>}
        </Column>
        <Divider />
      </QuestionCard>
      <RaisedActionItemList sessionId={sessionId} />
      <SectionLabel label="Notes" icon="chatbubble-outline" />
      <RunNotes sessionId={sessionId} />
    </>
  );
}
