import { useDispatch, useSelector } from 'react-redux';
import { Button, ListBody, Screen, SectionLabel } from '../../components/common';
import { CacheDamageCard } from '../../components/sync/CacheDamageCard';
import { ConnectionCard } from '../../components/sync/ConnectionCard';
import { HeldSheetNotice } from '../../components/sync/HeldSheetNotice';
import { RefusedEditCard } from '../../components/sync/RefusedEditCard';
import { UploadCard } from '../../components/sync/UploadCard';
import { WaitingEditCard } from '../../components/sync/WaitingEditCard';
import { useAction } from '../../hooks/useAction';
import { getRecordKey } from '../../services/sync/opQueue';
import { selectCacheDamage, selectQueue, selectUploads } from '../../store/selectors/sync';
import { syncNow } from '../../store/thunks/sync';

const createRow = (Component, id, props) => ({ id, Component, props });

function createSection(label, icon, rows) {
  return rows.length > 0 ? [createRow(SectionLabel, label, { label, icon }), ...rows] : [];
}

/** A debrief queues one op per tap, so waiting ops share one card per record. */
function groupOpsByRecord(ops) {
  const opsByRecordKey = {};
  for (const op of ops) {
    (opsByRecordKey[getRecordKey(op.entity, op.entityId)] ??= []).push(op);
  }
  return Object.entries(opsByRecordKey);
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
      groupOpsByRecord(listOps('pending')).map(([recordKey, recordOps]) =>
        createRow(WaitingEditCard, recordKey, { ops: recordOps }),
      ),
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
