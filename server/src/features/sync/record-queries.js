// Reads and writes any synced entity. Table and column names come from the entity declarations,
// never from a request.
import { ENTITIES } from '@outlap/domain/entities';
import { toSnakeCase } from '../../db/naming.js';

const listColumns = (fields) => fields.map((field) => `"${toSnakeCase(field)}"`).join(', ');

function createStatements({ name, table, readableFields, storedFields }) {
  const readableColumns = listColumns(readableFields);
  const writtenFields = [...storedFields, 'updatedBy'];
  const writtenColumns = listColumns(writtenFields);
  const fromValues = `FROM jsonb_populate_record(NULL::${table}, $3)`;

  return {
    columnsByField: writtenFields.map((field) => [field, toSnakeCase(field)]),
    selectAll: `SELECT ${readableColumns} FROM ${table} WHERE team_id = $1`,
    selectByIds: `SELECT stored.* FROM unnest($2::uuid[]) AS ids (requested_id), LATERAL (
                    SELECT ${readableColumns} FROM ${table}
                    WHERE team_id = $1 AND id = requested_id LIMIT 1
                  ) AS stored`,
    selectState: `SELECT is_deleted AS is_tombstone, ${readableColumns}
                  FROM record_revisions LEFT JOIN ${table} USING (team_id, id)
                  WHERE team_id = $1 AND id = $2 AND record_revisions.entity = '${name}'`,
    insert: `INSERT INTO ${table} (team_id, id, ${writtenColumns})
             SELECT $1, $2, ${writtenColumns} ${fromValues} RETURNING ${readableColumns}`,
    update: `UPDATE ${table} SET (${writtenColumns}) = (SELECT ${writtenColumns} ${fromValues})
             WHERE team_id = $1 AND id = $2 RETURNING ${readableColumns}`,
    delete: `DELETE FROM ${table} WHERE team_id = $1 AND id = $2`,
  };
}

const STATEMENTS = Object.fromEntries(
  ENTITIES.map((entity) => [entity.name, createStatements(entity)]),
);

function writeRecord(transaction, statementName, entity, record) {
  const statements = STATEMENTS[entity];
  const row = statements.columnsByField.map(([field, column]) => [column, record[field]]);
  return transaction.queryOne(statements[statementName], [
    transaction.teamId,
    record.id,
    JSON.stringify(Object.fromEntries(row)),
  ]);
}

export function selectRecords(transaction, entity) {
  return transaction.query(STATEMENTS[entity].selectAll, [transaction.teamId]);
}

export function selectRecordsByIds(transaction, entity, ids) {
  return transaction.query(STATEMENTS[entity].selectByIds, [transaction.teamId, ids]);
}

/** Returns `{ record, isDeleted }`. `record` is undefined when it was deleted or never existed. */
export async function selectRecordState(transaction, entity, id) {
  const row = await transaction.queryOne(STATEMENTS[entity].selectState, [transaction.teamId, id]);
  if (!row) {
    return { record: undefined, isDeleted: false };
  }
  const { isTombstone, ...record } = row;
  return { record: isTombstone ? undefined : record, isDeleted: isTombstone };
}

export async function selectRecord(transaction, entity, id) {
  return (await selectRecordState(transaction, entity, id)).record;
}

/** `record` holds every stored field. Returns it as stored, with its version. */
export function insertRecord(transaction, entity, record) {
  return writeRecord(transaction, 'insert', entity, record);
}

/** `record` holds every stored field. Returns it as stored, with its new version. */
export function updateRecord(transaction, entity, record) {
  return writeRecord(transaction, 'update', entity, record);
}

export function deleteRecord(transaction, entity, id) {
  return transaction.query(STATEMENTS[entity].delete, [transaction.teamId, id]);
}
