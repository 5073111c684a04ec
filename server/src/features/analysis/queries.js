/** Returns the laps of the sessions, with the fields that their statistics need. */
export function selectSessionLaps(transaction, sessionIds) {
  return transaction.query(
    `SELECT session_id, telemetry_file_id, layout_id, number, type, time_ms, invalid_reason,
       is_excluded, profile
     FROM laps WHERE team_id = $1 AND session_id = ANY($2) ORDER BY number, id`,
    [transaction.teamId, sessionIds],
  );
}

export function selectLayoutSessions(transaction, layoutId) {
  return transaction.query(
    'SELECT DISTINCT session_id FROM laps WHERE team_id = $1 AND layout_id = $2',
    [transaction.teamId, layoutId],
  );
}
