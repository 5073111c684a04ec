import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useRecord } from '../../hooks/useRecords';
import { selectDebriefCorners, selectDebriefStatus } from '../../store/selectors/debriefs';
import { listAnswers } from '../../utils/debriefFormat';
import { Button, Card, Column, IconCircle, Row, SectionLabel, Text } from '../common';
import { RaisedActionItemList } from './ActionItemList';
import { BalanceSummary, CornerBalanceTable } from './BalanceTables';
import { RunNotes } from './CornerNotes';
import { RunComparisonCard } from './RunComparisonCard';
import { useShareDebrief } from './useShareDebrief';

const PROMPTS = {
  none: {
    title: 'No debrief yet',
    message: 'It takes two minutes, and is best done before the driver sees the data.',
    label: 'Start debrief',
  },
  started: {
    title: 'Debrief in progress',
    message: 'Everything entered so far is saved.',
    label: 'Continue debrief',
  },
};

function DebriefPrompt({ title, message, label, onPress }) {
  return (
    <Card>
      <Row gap="md">
        <IconCircle name="chatbubbles-outline" size={44} />
        <Column isFlexible>
          <Text variant="cardTitle">{title}</Text>
          <Text variant="secondary" color="textMuted">
            {message}
          </Text>
        </Column>
      </Row>
      <Button isCompact label={label} onPress={onPress} />
    </Card>
  );
}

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

/** The summary for another screen's ScrollBody, with ways into the Debrief screen and its PDF. */
export function SessionDebriefPanel({ sessionId }) {
  const navigation = useNavigation();
  const prompt = PROMPTS[useSelector((state) => selectDebriefStatus(state, sessionId))];
  const [shareDebrief, isSharing] = useShareDebrief(sessionId);
  const openDebrief = (params) => navigation.navigate('Debrief', { sessionId, ...params });

  return (
    <Column gap="md">
      {prompt && <DebriefPrompt {...prompt} onPress={() => openDebrief()} />}
      <DebriefSummary
        sessionId={sessionId}
        onSelectCorner={(cornerNumber) => openDebrief({ cornerNumber })}
      />
      <Row gap="md">
        {!prompt && (
          <Button
            isFlexible
            variant="secondary"
            icon="pencil-outline"
            label="Edit debrief"
            onPress={() => openDebrief({ step: 'conditions' })}
          />
        )}
        <Button
          isFlexible
          variant="secondary"
          icon="share-outline"
          label="Share as PDF"
          isLoading={isSharing}
          onPress={shareDebrief}
        />
      </Row>
    </Column>
  );
}
