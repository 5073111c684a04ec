/** Makes the delivery due. An existing task keeps its checkpoint. */
export function upsertTask(transaction, id, now) {
  return transaction.query(
    `INSERT INTO delivery_tasks (team_id, id, run_at, started_at) VALUES ($1, $2, $3, $3)
     ON CONFLICT (team_id, id)
     DO UPDATE SET run_at = $3, started_at = $3, failure_count = 0, lease_id = NULL`,
    [transaction.teamId, id, now],
  );
}

/** Ends the backoff or deferral of each task that waits for one. */
export function makeTasksDue(transaction, ids, now) {
  return transaction.query(
    `UPDATE delivery_tasks SET run_at = $3
     WHERE team_id = $1 AND id = ANY($2) AND lease_id IS NULL AND run_at > $3`,
    [transaction.teamId, ids, now],
  );
}

export function deleteTask(transaction, id) {
  return transaction.query('DELETE FROM delivery_tasks WHERE team_id = $1 AND id = $2', [
    transaction.teamId,
    id,
  ]);
}

/** Across teams. A task whose worker died is due again when its lease ends. */
export function leaseDueTasks(database, { now, leaseEnd, limit, excludedIds }) {
  return database.query(
    `WITH due AS MATERIALIZED (
       SELECT team_id, id FROM delivery_tasks
       WHERE run_at <= $1 AND id <> ALL($4)
       ORDER BY run_at LIMIT $3 FOR UPDATE SKIP LOCKED
     )
     UPDATE delivery_tasks t SET lease_id = gen_random_uuid(), run_at = $2
     FROM due WHERE t.team_id = due.team_id AND t.id = due.id
     RETURNING t.team_id, t.id, t.lease_id, t.started_at, t.failure_count, t.checkpoint`,
    [now, leaseEnd, limit, excludedIds],
  );
}

// The functions below change a task only under its lease, and return undefined once that is lost.

/** Without a `checkpoint`, the stored one stays. */
export function extendLease(queryable, task, leaseEnd, checkpoint) {
  return queryable.queryOne(
    `UPDATE delivery_tasks SET run_at = $4, checkpoint = coalesce($5, checkpoint)
     WHERE team_id = $1 AND id = $2 AND lease_id = $3 RETURNING id`,
    [task.teamId, task.id, task.leaseId, leaseEnd, checkpoint && JSON.stringify(checkpoint)],
  );
}

export function releaseLease(queryable, task, { runAt, failureCount = 0 }) {
  return queryable.queryOne(
    `UPDATE delivery_tasks SET lease_id = NULL, run_at = $4, failure_count = $5
     WHERE team_id = $1 AND id = $2 AND lease_id = $3 RETURNING id`,
    [task.teamId, task.id, task.leaseId, runAt, failureCount],
  );
}

export function deleteLeasedTask(queryable, task) {
  return queryable.queryOne(
    'DELETE FROM delivery_tasks WHERE team_id = $1 AND id = $2 AND lease_id = $3 RETURNING id',
    [task.teamId, task.id, task.leaseId],
  );
}
