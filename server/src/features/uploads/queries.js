export function lockUpload(transaction, id) {
  return transaction.queryOne(
    `SELECT id, storage_key, size_bytes, received_bytes FROM uploads
     WHERE team_id = $1 AND id = $2 FOR UPDATE`,
    [transaction.teamId, id],
  );
}

export function insertUpload(transaction, { id, storageKey, sizeBytes, now }) {
  return transaction.queryOne(
    `INSERT INTO uploads (team_id, id, storage_key, size_bytes, updated_at)
     VALUES ($1, $2, $3, $4, $5) RETURNING id, storage_key, size_bytes, received_bytes`,
    [transaction.teamId, id, storageKey, sizeBytes, now],
  );
}

export function updateReceivedBytes(transaction, { id, receivedBytes, now }) {
  return transaction.query(
    'UPDATE uploads SET received_bytes = $3, updated_at = $4 WHERE team_id = $1 AND id = $2',
    [transaction.teamId, id, receivedBytes, now],
  );
}

export function deleteUpload(transaction, id) {
  return transaction.queryOne(
    'DELETE FROM uploads WHERE team_id = $1 AND id = $2 RETURNING storage_key',
    [transaction.teamId, id],
  );
}

export function deleteUploadsIdleSince(database, cutoffTime) {
  return database.query('DELETE FROM uploads WHERE updated_at < $1 RETURNING storage_key', [
    cutoffTime,
  ]);
}
