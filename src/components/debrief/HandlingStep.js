import { HANDLING_QUESTIONS, LIMITATION_QUESTION } from '../../config/debriefLabels';
import { QuestionCard } from './QuestionCard';

export function HandlingStep({ sessionId }) {
  return (
    <QuestionCard sessionId={sessionId} questions={[LIMITATION_QUESTION, ...HANDLING_QUESTIONS]} />
  );
}
