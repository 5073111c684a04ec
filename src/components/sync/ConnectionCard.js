import { useSelector } from 'react-redux';
import { getErrorMessage } from '../../config/messages';
import {
  selectIsSyncPending,
  selectLastSyncTime,
  selectSyncCounts,
} from '../../store/selectors/sync';
import { formatCount, formatDateTime } from '../../utils/format';
import { Card, Column, Divider, IconCircle, Row, Text } from '../common';

function describeConnection({ errorCode, isPending, waitingCount, attentionCount }) {
  if (errorCode === 'insecure_connection') {
    const message =
      'Nothing is sent over this network. Switch to mobile data or another Wi-Fi. If that doesn’t help, update the app.';
    return { icon: 'shield-outline', tone: 'danger', title: 'Sync is blocked', message };
  }
  if (errorCode === 'offline') {
    const message =
      'Keep working. Edits are saved on this phone and sent when the connection returns.';
    return { icon: 'cloud-offline-outline', tone: 'neutral', title: 'Offline', message };
  }
  if (errorCode) {
    const message = getErrorMessage({ code: errorCode });
    return { icon: 'sync-outline', tone: 'warning', title: 'Retrying', message };
  }
  if (waitingCount > 0) {
    const message = `${formatCount(waitingCount, 'change')} still to go.`;
    return { icon: 'sync-outline', tone: 'warning', title: 'Sending', message };
  }
  if (isPending) {
    const message = 'Fetching your team’s latest changes.';
    return { icon: 'sync-outline', tone: 'warning', title: 'Syncing', message };
  }
  return attentionCount > 0
    ? {
        icon: 'cloud-done-outline',
        tone: 'primary',
        title: 'Connected',
        message: 'Everything else is synced.',
      }
    : {
        icon: 'cloud-done-outline',
        tone: 'success',
        title: 'Everything is synced',
        message: 'Your team has all of your edits, and you have theirs.',
      };
}

export function ConnectionCard() {
  const errorCode = useSelector((state) => state.sync.errorCode);
  const lastSuccessAt = useSelector(selectLastSyncTime);
  const isPending = useSelector(selectIsSyncPending);
  const counts = useSelector(selectSyncCounts);
  const { icon, tone, title, message } = describeConnection({ errorCode, isPending, ...counts });
  return (
    <Card>
      <Row gap="md">
        <IconCircle name={icon} tone={tone} size={48} />
        <Column isFlexible>
          <Text variant="cardTitle">{title}</Text>
          <Text variant="secondary" color="textMuted">
            {message}
          </Text>
        </Column>
      </Row>
      <Divider />
      <Row justify="space-between">
        <Text variant="secondary" color="textMuted">
          Last synced
        </Text>
        <Text variant="secondaryStrong">
          {lastSuccessAt ? formatDateTime(lastSuccessAt) : 'Not yet'}
        </Text>
      </Row>
    </Card>
  );
}
