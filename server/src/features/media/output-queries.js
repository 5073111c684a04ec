import { DomainError } from '@outlap/domain/errors';
import { insertRecord } from '../sync/record-queries.js';

export async function insertOutput(transaction, { watermark, ...output }) {
  await insertRecord(transaction, 'mediaOutput', output);
  await transaction.query(
    'UPDATE media_outputs SET watermark = $3 WHERE team_id = $1 AND id = $2',
    [transaction.teamId, output.id, watermark],
  );
}

export async function selectExistingOutput(transaction, id) {
  const output = await transaction.queryOne(
    `SELECT id, asset_id, kind, width, height, duration_sec, size_bytes, cuts, watermark
     FROM media_outputs WHERE team_id = $1 AND id = $2`,
    [transaction.teamId, id],
  );
  if (!output) {
    throw new DomainError('not_found', `mediaOutput ${id} does not exist`);
  }
  return output;
}

/** With a team transaction, row-level security limits the result to that team. */
export function selectUnheldOutputsSupersededBefore(queryable, cutoffTime) {
  return queryable.query(
    `SELECT team_id, id, asset_id, kind FROM media_outputs AS output
     WHERE EXISTS (
         SELECT FROM media_outputs AS successor
         WHERE successor.team_id = output.team_id AND successor.asset_id = output.asset_id
           AND successor.created_at > output.created_at AND successor.created_at < $1)
       AND NOT EXISTS (
         SELECT FROM media_assets
         WHERE team_id = output.team_id AND id = output.asset_id AND output_id = output.id)
       AND NOT EXISTS (
         SELECT FROM media_output_holds WHERE team_id = output.team_id AND output_id = output.id)`,
    [cutoffTime],
  );
}

export function insertHold(transaction, { holderId, outputId, blocksDeletion }) {
  return transaction.query(
    `INSERT INTO media_output_holds (team_id, holder_id, output_id, blocks_deletion)
     VALUES ($1, $2, $3, $4)`,
    [transaction.teamId, holderId, outputId, blocksDeletion],
  );
}

export function deleteHold(transaction, holderId) {
  return transaction.queryOne(
    'DELETE FROM media_output_holds WHERE team_id = $1 AND holder_id = $2 RETURNING output_id',
    [transaction.teamId, holderId],
  );
}

/** Brings `isInUse` of the outputs' assets in line with their holds. */
export function updateAssetUsage(transaction, outputIds) {
  return transaction.query(
    `UPDATE media_assets AS asset SET is_in_use = NOT is_in_use
     WHERE team_id = $1
       AND id IN (SELECT asset_id FROM media_outputs WHERE team_id = $1 AND id = ANY($2))
       AND is_in_use <> EXISTS (
         SELECT FROM media_output_holds AS hold
         JOIN media_outputs AS output ON output.team_id = hold.team_id AND output.id = hold.output_id
         WHERE hold.team_id = $1 AND output.asset_id = asset.id AND hold.blocks_deletion)`,
    [transaction.teamId, outputIds],
  );
}

export function selectRendition(transaction, outputId, spec) {
  return transaction.queryOne(
    `SELECT id, file, error_code FROM media_renditions
     WHERE team_id = $1 AND output_id = $2 AND spec = $3`,
    [transaction.teamId, outputId, spec],
  );
}

export function insertRendition(transaction, { id, outputId, spec }) {
  return transaction.query(
    'INSERT INTO media_renditions (team_id, id, output_id, spec) VALUES ($1, $2, $3, $4)',
    [transaction.teamId, id, outputId, spec],
  );
}

export function updateRendition(transaction, id, { file = null, errorCode = null }) {
  return transaction.query(
    'UPDATE media_renditions SET file = $3, error_code = $4 WHERE team_id = $1 AND id = $2',
    [transaction.teamId, id, file, errorCode],
  );
}

export function deleteRendition(transaction, id) {
  return transaction.query('DELETE FROM media_renditions WHERE team_id = $1 AND id = $2', [
    transaction.teamId,
    id,
  ]);
}
