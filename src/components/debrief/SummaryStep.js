import { useSelector } from 'react-redux';
import { selectDebriefStatus } from '../../store/selectors/debriefs';
import { Notice } from '../common';
import { DebriefSummary } from './DebriefSummary';

export function SummaryStep({ sessionId, onSelectCorner }) {
  const isUnanswered = useSelector((state) => selectDebriefStatus(state, sessionId) === 'none');
  return (
    <>
      {isUnanswered && (
        <Notice
          title="Nothing answered yet"
          message="Go through Track, Car, Corners and Verdict. The answers add up here."
        />
      )}
      <DebriefSummary sessionId={sessionId} onSelectCorner={onSelectCorner} />
    </>
  );
}
