export function insertRender(transaction, { id, assetId, purpose, request }) {
  return transaction.query(
    'INSERT INTO media_renders (team_id, id, asset_id, purpose, request) VALUES ($1, $2, $3, $4, $5)',
    [transaction.teamId, id, assetId, purpose, request],
  );
}

export function selectRender(transaction, id) {
  return transaction.queryOne(
    `SELECT team_id, id, asset_id, purpose, request, recipe, plan FROM media_renders
     WHERE team_id = $1 AND id = $2`,
    [transaction.teamId, id],
  );
}

export function selectRenderByPurpose(transaction, assetId, purpose) {
  return transaction.queryOne(
    'SELECT id FROM media_renders WHERE team_id = $1 AND asset_id = $2 AND purpose = $3',
    [transaction.teamId, assetId, purpose],
  );
}

/** Returns nothing when the render was cancelled or is already planned. */
export function updateRenderPlan(transaction, id, { recipe, plan }) {
  return transaction.queryOne(
    `UPDATE media_renders SET recipe = $3, plan = $4
     WHERE team_id = $1 AND id = $2 AND recipe IS NULL RETURNING id`,
    [transaction.teamId, id, recipe, plan],
  );
}

/** Returns `{ startedAt }`, the earliest time given so far, or nothing for a cancelled render. */
export function markRenderStarted(transaction, id, time) {
  return transaction.queryOne(
    `UPDATE media_renders SET started_at = least(started_at, $3)
     WHERE team_id = $1 AND id = $2 RETURNING started_at`,
    [transaction.teamId, id, time],
  );
}

export function deleteRender(transaction, id) {
  return transaction.queryOne(
    `DELETE FROM media_renders WHERE team_id = $1 AND id = $2
     RETURNING team_id, id, asset_id, purpose, request`,
    [transaction.teamId, id],
  );
}

export function deleteRendersByPurpose(transaction, assetId, purposes) {
  return transaction.query(
    'DELETE FROM media_renders WHERE team_id = $1 AND asset_id = $2 AND purpose = ANY($3) RETURNING id',
    [transaction.teamId, assetId, purposes],
  );
}

export function insertTasks(transaction, renderId, taskCount) {
  return transaction.query(
    `INSERT INTO media_render_tasks (team_id, render_id, task_index)
     SELECT $1, $2, generate_series(0, $3 - 1)`,
    [transaction.teamId, renderId, taskCount],
  );
}

export function selectTasks(transaction, renderId) {
  return transaction.query(
    `SELECT encoded_frame_count, is_complete FROM media_render_tasks
     WHERE team_id = $1 AND render_id = $2 ORDER BY task_index`,
    [transaction.teamId, renderId],
  );
}

/** Returns nothing when the task is already complete. */
export function updateTask(transaction, renderId, { taskIndex, encodedFrameCount, isComplete }) {
  return transaction.queryOne(
    `UPDATE media_render_tasks SET encoded_frame_count = $4, is_complete = $5
     WHERE team_id = $1 AND render_id = $2 AND task_index = $3 AND NOT is_complete
     RETURNING task_index`,
    [transaction.teamId, renderId, taskIndex, encodedFrameCount, isComplete],
  );
}
