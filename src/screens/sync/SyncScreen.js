import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  Card,
  ListBody,
  Notice,
  Screen,
  SectionLabel,
  Text,
} from '../../components/common';
import { ConnectionCard } from '../../components/sync/ConnectionCard';
import { RefusedEditCard } from '../../components/sync/RefusedEditCard';
import { UploadCard } from '../../components/sync/UploadCard';
import { WaitingEditCard } from '../../components/sync/WaitingEditCard';
import { getSessionName } from '../../config/labels';
import { useAction } from '../../hooks/useAction';
import { useRecord } from '../../hooks/useRecords';
import { CACHE_DAMAGE_NAME } from '../../services/cache/loadMemberCache';
import { selectCacheDamage, selectQueue, selectUploads } from '../../store/selectors/sync';
import { saveLocalValue } from '../../store/thunks/localValues';
import { syncNow } from '../../store/thunks/sync';
import { formatCount } from '../../utils/format';

function CacheDamageCard({ lostEditCount }) {
  const dispatch = useDispatch();
  const [dismissNotice] = useAction(() => dispatch(saveLocalValue(CACHE_DAMAGE_NAME, undefined)));
  return (
    <Card stripe={lostEditCount > 0 ? 'danger' : 'warning'}>
      <Text variant="cardTitle">Some data on this phone couldn’t be read</Text>
      <Text color="textMuted">
        {lostEditCount > 0
          ? `Your team’s data is downloaded again, but ${formatCount(lostEditCount, 'unsent change')} couldn’t be recovered. Check your latest work.`
          : 'Your team’s data is downloaded again. No saved edit was lost.'}
      </Text>
      <Button isCompact variant="secondary" label="Got it" onPress={dismissNotice} />
    </Card>
  );
}

function HeldSheetNotice({ sheetId }) {
  const navigation = useNavigation();
  const sheet = useRecord('setupSheet', sheetId);
  const session = useRecord('session', sheetId);
  return (
    <Notice
      tone="danger"
      icon="git-merge-outline"
      title={`${session ? `${getSessionName(session)} setup` : sheet?.name || 'A baseline'} needs merging`}
      message="A teammate changed the same fields. Choose which values stay."
      onPress={() => navigation.navigate('SheetMerge', { sheetId })}
    />
  );
}

const createRow = (Component, id, props) => ({ id, Component, props });

function createSection(label, icon, rows) {
  return rows.length > 0 ? [createRow(SectionLabel, label, { label, icon }), ...rows] : [];
}

function listRows(ops, uploads, cacheDamage) {
  const listOps = (status) => ops.filter((op) => op.status === status);
  const heldSheetIds = [...new Set(listOps('held').map((op) => op.entityId))];
  const listUploadRows = (isFailed) =>
    uploads
      .filter((upload) => (upload.status === 'failed') === isFailed)
      .map((upload) => createRow(UploadCard, upload.id, { upload }));

  return [
    ...createSection('Needs attention', 'alert-circle-outline', [
      ...(cacheDamage ? [createRow(CacheDamageCard, 'cacheDamage', cacheDamage)] : []),
      ...heldSheetIds.map((sheetId) => createRow(HeldSheetNotice, sheetId, { sheetId })),
      ...listOps('rejected').map((op) => createRow(RefusedEditCard, op.id, { op })),
      ...listUploadRows(true),
    ]),
    ...createSection('Uploads', 'cloud-upload-outline', listUploadRows(false)),
    ...createSection(
      'Waiting to sync',
      'time-outline',
      listOps('pending').map((op) => createRow(WaitingEditCard, op.id, { op })),
    ),
  ];
}

export function SyncScreen() {
  const dispatch = useDispatch();
  const rows = listRows(
    useSelector(selectQueue),
    useSelector(selectUploads),
    useSelector(selectCacheDamage),
  );
  const [requestSync, isSyncing] = useAction(() => dispatch(syncNow()));

  return (
    <Screen
      title="Sync"
      hasSyncBadge={false}
      footer={
        <Button
          isFlexible
          icon="sync"
          label="Sync now"
          isLoading={isSyncing}
          onPress={requestSync}
        />
      }
    >
      <ListBody
        needsRecords={false}
        header={<ConnectionCard />}
        data={rows}
        renderItem={({ item: { id, Component, props } }) => <Component key={id} {...props} />}
      />
    </Screen>
  );
}
