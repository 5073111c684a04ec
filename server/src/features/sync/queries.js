export function selectRevisionsAfter(transaction, { revision, entity, id }, limit) {
  return transaction.query(
    `SELECT entity, id, revision, is_deleted FROM record_revisions
     WHERE team_id = $1 AND (revision, entity, id) > ($2, $3, $4)
     ORDER BY revision, entity, id LIMIT $5`,
    [transaction.teamId, revision, entity, id, limit],
  );
}

/** Returns the records that `revision` deleted, cascades included, in the format of a pull. */
export function selectTombstones(transaction, revision) {
  return transaction.query(
    `SELECT entity, id, true AS deleted, NULL AS record FROM record_revisions
     WHERE team_id = $1 AND revision = $2 AND is_deleted`,
    [transaction.teamId, revision],
  );
}

/** LATERAL forces one key lookup per ID. With ANY, stale statistics give a scan of the member. */
export async function selectOpOutcomes(transaction, memberId, opIds) {
  const rows = await transaction.query(
    `SELECT ids.id, result FROM unnest($3::uuid[]) AS ids (id), LATERAL (
       SELECT result FROM op_results WHERE team_id = $1 AND member_id = $2 AND id = ids.id LIMIT 1
     ) AS stored`,
    [transaction.teamId, memberId, opIds],
  );
  return new Map(rows.map(({ id, result }) => [id, JSON.parse(result)]));
}

export function insertOpOutcomes(transaction, memberId, outcomesByOpId) {
  const results = [...outcomesByOpId.values()].map((outcome) => JSON.stringify(outcome));
  return transaction.query(
    `INSERT INTO op_results (team_id, member_id, id, result)
     SELECT $1, $2, id, result FROM unnest($3::uuid[], $4::text[]) AS outcomes (id, result)`,
    [transaction.teamId, memberId, [...outcomesByOpId.keys()], results],
  );
}
