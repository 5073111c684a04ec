import { READING_NAMES } from '@outlap/domain/debrief';
import { useSelector } from 'react-redux';
import { useRecord } from '../../hooks/useRecords';
import { useUnits } from '../../hooks/useUnits';
import { selectDebriefCorners, selectRunConditions } from '../../store/selectors/debriefs';
import { selectRunComparison } from '../../store/selectors/runComparison';
import { formatVerdict, listAnswers, listRunConditions } from '../../utils/debriefFormat';
import { Card, SectionLabel } from '../common';
import { RaisedActionItemList } from './ActionItemList';
import { AnswerGrid } from './AnswerGrid';
import { BalanceSummary, CornerBalanceTable } from './BalanceTables';
import { SessionNotes } from './CornerNotes';
import { RunComparisonCard } from './RunComparisonCard';

/** A car's first run has no comparison to show its verdict and readings, so they join the answers. */
function useAnswers(sessionId) {
  const units = useUnits();
  const debrief = useRecord('debrief', sessionId);
  const conditions = useSelector((state) => selectRunConditions(state, sessionId));
  const isFirstRun = useSelector((state) => !selectRunComparison(state, sessionId));
  if (!isFirstRun || !debrief) {
    return listAnswers(debrief);
  }
  return [
    { label: 'Verdict', text: formatVerdict(debrief) },
    ...listAnswers(debrief),
    ...listRunConditions(conditions, units, READING_NAMES),
  ].filter(({ text }) => text);
}

/** Everything that a session's debrief holds. `onSelectCorner` receives a number. */
export function DebriefSummary({ sessionId, onSelectCorner }) {
  const answers = useAnswers(sessionId);
  const corners = useSelector((state) => selectDebriefCorners(state, sessionId));
  const ratedCorners = corners.filter((corner) => corner.isRated);

  return (
    <>
      <RunComparisonCard sessionId={sessionId} />
      {answers.length > 0 && (
        <>
          <SectionLabel label="From the driver" icon="person-outline" />
          <Card>
            <AnswerGrid answers={answers} />
          </Card>
        </>
      )}
      {ratedCorners.length > 0 && (
        <>
          <SectionLabel label="Balance" icon="swap-horizontal-outline" />
          <BalanceSummary corners={corners} />
          <SectionLabel label="Corner by corner" icon="analytics-outline" />
          <CornerBalanceTable
            corners={ratedCorners}
            onSelectCorner={({ number }) => onSelectCorner(number)}
          />
        </>
      )}
      <RaisedActionItemList sessionId={sessionId} />
      <SectionLabel label="Notes" icon="chatbubble-outline" />
      <SessionNotes sessionId={sessionId} />
    </>
  );
}
