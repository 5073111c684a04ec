import { useSelector } from 'react-redux';
import { useRecord } from '../../hooks/useRecords';
import { selectDebriefCorners } from '../../store/selectors/debriefs';
import { listAnswers } from '../../utils/debriefFormat';
import { Card, Column, Row, SectionLabel, Text } from '../common';
import { RaisedActionItemList } from './ActionItemList';
import { BalanceSummary, CornerBalanceTable } from './BalanceTables';
import { RunNotes } from './CornerNotes';
import { RunComparisonCard } from './RunComparisonCard';

function AnswerGrid({ answers }) {
  return (
    <Card>
      <Row isWrapping align="flex-start" style={{ rowGap: 12, columnGap: 0 }}>
        {answers.map(({ label, text }) => (
          <Column key={label} accessible style={{ width: '50%', paddingRight: 8 }}>
            <Text variant="secondary" color="textMuted">
              {label}
            </Text>
            <Text variant="cardTitle">{text}</Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

/** Everything that a session's debrief holds. `onSelectCorner` receives a number. */
export function DebriefSummary({ sessionId, onSelectCorner }) {
  const answers = listAnswers(useRecord('debrief', sessionId));
  const corners = useSelector((state) => selectDebriefCorners(state, sessionId));
  const ratedCorners = corners.filter((corner) => corner.isRated);

  return (
    <>
      <RunComparisonCard sessionId={sessionId} />
      {answers.length > 0 && (
        <>
          <SectionLabel label="From the driver" icon="person-outline" />
          <AnswerGrid answers={answers} />
        </>
      )}
      {ratedCorners.length > 0 && (
        <>
          <SectionLabel label="Balance" icon="swap-horizontal-outline" />
          <BalanceSummary corners={corners} />
          <CornerBalanceTable
            corners={ratedCorners}
            onSelectCorner={({ number }) => onSelectCorner(number)}
          />
        </>
      )}
      <RaisedActionItemList sessionId={sessionId} />
      <SectionLabel label="Notes" icon="chatbubble-outline" />
      <RunNotes sessionId={sessionId} hasCornerNotes />
    </>
  );
}
