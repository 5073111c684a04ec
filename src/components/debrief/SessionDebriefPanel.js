import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectDebriefStatus } from '../../store/selectors/debriefs';
import { Button, Card, Column, IconCircle, Row, Text } from '../common';
import { DebriefSummary } from './DebriefSummary';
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
            variant="tinted"
            icon="create-outline"
            label="Edit debrief"
            onPress={() => openDebrief({ step: 'conditions' })}
          />
        )}
        <Button
          isFlexible
          variant="tinted"
          icon="share-outline"
          label="Share as PDF"
          isLoading={isSharing}
          onPress={shareDebrief}
        />
      </Row>
    </Column>
  );
}
