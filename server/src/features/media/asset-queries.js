import { DomainError } from '@outlap/domain/errors';
import { selectRecord, updateRecord } from '../sync/record-queries.js';

export async function selectExistingAsset(transaction, id) {
  const asset = await selectRecord(transaction, 'mediaAsset', id);
  if (!asset) {
    throw new DomainError('not_found', `mediaAsset ${id} does not exist`);
  }
  return asset;
}

export async function updateAsset(transaction, id, values) {
  const asset = await selectExistingAsset(transaction, id);
  return updateRecord(transaction, 'mediaAsset', { ...asset, ...values });
}

export async function selectUsedBytes(transaction) {
  const { usedBytes } = await transaction.queryOne(
    'SELECT coalesce(sum(size_bytes), 0) AS used_bytes FROM media_assets WHERE team_id = $1',
    [transaction.teamId],
  );
  return usedBytes;
}

export function selectFiles(transaction, assetId) {
  return transaction.query(
    `SELECT id, file_index, size_bytes, is_complete, probe FROM media_files
     WHERE team_id = $1 AND asset_id = $2 ORDER BY file_index`,
    [transaction.teamId, assetId],
  );
}

export function insertFile(transaction, { id, assetId, fileIndex, fileName, sizeBytes }) {
  return transaction.queryOne(
    `INSERT INTO media_files (team_id, id, asset_id, file_index, file_name, size_bytes)
     VALUES ($1, $2, $3, $4, $5, $6) RETURNING id, file_index, size_bytes, is_complete, probe`,
    [transaction.teamId, id, assetId, fileIndex, fileName, sizeBytes],
  );
}

export function markFileComplete(transaction, id) {
  return transaction.query(
    'UPDATE media_files SET is_complete = true WHERE team_id = $1 AND id = $2',
    [transaction.teamId, id],
  );
}

export function updateFileProbe(transaction, id, probe) {
  return transaction.query('UPDATE media_files SET probe = $3 WHERE team_id = $1 AND id = $2', [
    transaction.teamId,
    id,
    probe,
  ]);
}

export function deleteFiles(transaction, assetId) {
  return transaction.query(
    'DELETE FROM media_files WHERE team_id = $1 AND asset_id = $2 RETURNING id',
    [transaction.teamId, assetId],
  );
}

/** With a team transaction, row-level security limits the result to that team. */
export function selectAssetsUploadingSince(queryable, cutoffTime) {
  return queryable.query(
    `SELECT team_id, id FROM media_assets AS asset
     WHERE status = 'uploading' AND updated_at < $1 AND NOT EXISTS (
       SELECT FROM media_files AS file JOIN uploads USING (team_id, id)
       WHERE file.team_id = asset.team_id AND file.asset_id = asset.id AND uploads.updated_at >= $1)`,
    [cutoffTime],
  );
}
