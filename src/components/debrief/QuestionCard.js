import { useInstantSave } from '../../hooks/useInstantSave';
import { useRecord } from '../../hooks/useRecords';
import { saveDebriefAnswers } from '../../store/thunks/debriefs';
import { SPACING } from '../../theme';
import { Card } from '../common';
import { Question } from './Question';

/** Asks `questions` of the session's debrief, below `children`. Every tap saves. */
export function QuestionCard({ sessionId, questions, children }) {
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
