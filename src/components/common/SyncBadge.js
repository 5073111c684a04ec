import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import {
  selectIsSyncPending,
  selectRecordSyncStatus,
  selectSyncCounts,
} from '../../store/selectors/sync';
import { MIN_TOUCH_SIZE } from '../../theme';
import { joinParts } from '../../utils/format';
import { Badge } from './Badge';
import { Touchable } from './Touchable';

const RECORD_BADGES = {
  pending: { label: 'Waiting to sync', icon: 'time-outline', tone: 'warning' },
  held: { label: 'Needs merging', icon: 'git-merge-outline', tone: 'danger' },
  rejected: { label: 'Edit refused', icon: 'alert-circle', tone: 'danger' },
};

function describeSync({ errorCode, isPending, waitingCount, attentionCount }) {
  if (errorCode === 'insecure_connection') {
    return { label: 'Not secure', icon: 'shield-outline', tone: 'danger' };
  }
  if (attentionCount > 0) {
    return { label: `${attentionCount} to check`, icon: 'alert-circle', tone: 'danger' };
  }
  if (errorCode) {
    const label = joinParts(errorCode === 'offline' ? 'Offline' : 'Retrying', waitingCount);
    return { label, icon: 'cloud-offline-outline', tone: 'neutral' };
  }
  if (waitingCount > 0 || isPending) {
    return { label: joinParts('Pending', waitingCount), icon: 'sync-outline', tone: 'warning' };
  }
  return { label: 'Synced', icon: 'cloud-done-outline', tone: 'success' };
}

/** The state of the whole queue. It opens the Sync screen. */
export function SyncBadge({ isHiddenWhenSynced = false }) {
  const navigation = useNavigation();
  const counts = useSelector(selectSyncCounts);
  const errorCode = useSelector((state) => state.sync.errorCode);
  const isPending = useSelector(selectIsSyncPending);
  const badge = describeSync({ errorCode, isPending, ...counts });

  if (isHiddenWhenSynced && badge.tone === 'success') {
    return null;
  }
  return (
    <Touchable
      label={`Sync status: ${badge.label}`}
      onPress={() => navigation.navigate('Sync')}
      style={{ minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' }}
    >
      <Badge {...badge} />
    </Touchable>
  );
}

/** Marks a row whose record has a queued edit, and shows `fallback` otherwise. */
export function RecordSyncBadge({ entity, id, fallback = null }) {
  const status = useSelector((state) => selectRecordSyncStatus(state, entity, id));
  return status ? <Badge {...RECORD_BADGES[status]} /> : fallback;
}
