import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { getSessionName } from '../../config/labels';
import { useRecord } from '../../hooks/useRecords';
import { selectSessionBestLap } from '../../store/selectors/analysis';
import { selectChangeCount } from '../../store/selectors/setups';
import { formatCount, formatDay, formatLapTime, joinParts } from '../../utils/format';
import { Badge, Card, Column, RecordSyncBadge, Row, Text } from '../common';

export function SetupHistoryCard({ sessionId }) {
  const navigation = useNavigation();
  const session = useRecord('session', sessionId);
  const event = useRecord('event', session?.eventId);
  const changeCount = useSelector((state) => selectChangeCount(state, sessionId));
  const bestLap = useSelector((state) => selectSessionBestLap(state, sessionId));
  if (!event) {
    return null;
  }
  return (
    <Card onPress={() => navigation.navigate('SetupSheet', { sheetId: sessionId })}>
      <Row gap="md">
        <Column isFlexible align="flex-start">
          <Text variant="bodyStrong">{getSessionName(session)}</Text>
          <Text variant="secondary" color="textMuted" numberOfLines={2}>
            {joinParts(formatDay(session.gridTime, event.timezone), event.name)}
          </Text>
          <RecordSyncBadge entity="setupSheet" id={sessionId} />
        </Column>
        <Column gap="xs" align="flex-end">
          <Badge
            label={changeCount > 0 ? formatCount(changeCount, 'change') : 'Unchanged'}
            tone={changeCount > 0 ? 'warning' : 'neutral'}
          />
          {bestLap && <Text variant="secondaryStrong">{formatLapTime(bestLap.timeMs)}</Text>}
        </Column>
      </Row>
    </Card>
  );
}
