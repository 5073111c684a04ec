export function selectFileLaps(transaction, fileId) {
  return transaction.query(
    `SELECT id, session_id, is_excluded, start_ms, time_ms FROM laps
     WHERE team_id = $1 AND telemetry_file_id = $2 ORDER BY number`,
    [transaction.teamId, fileId],
  );
}

export function selectSessionLapFiles(transaction, sessionId) {
  return transaction.query(
    'SELECT DISTINCT telemetry_file_id FROM laps WHERE team_id = $1 AND session_id = $2',
    [transaction.teamId, sessionId],
  );
}

/** Returns the other sessions that share a file with the session, by owning it or by its laps. */
export function selectFileSharingSessions(transaction, sessionId) {
  return transaction.query(
    `WITH files AS (
       SELECT DISTINCT telemetry_file_id AS id FROM laps WHERE team_id = $1 AND session_id = $2)
     SELECT session_id FROM laps JOIN files ON files.id = telemetry_file_id
     WHERE team_id = $1 AND session_id <> $2
     UNION SELECT session_id FROM telemetry_files JOIN files USING (id)
     WHERE team_id = $1 AND session_id <> $2`,
    [transaction.teamId, sessionId],
  );
}

export function selectFilesByFingerprint(transaction, fingerprint) {
  return transaction.query(
    `SELECT id, session_id, file_name, status, fingerprint FROM telemetry_files
     WHERE team_id = $1 AND fingerprint = $2`,
    [transaction.teamId, fingerprint],
  );
}

export function selectLayoutFiles(transaction, layoutId) {
  return transaction.query('SELECT id FROM telemetry_files WHERE team_id = $1 AND layout_id = $2', [
    transaction.teamId,
    layoutId,
  ]);
}

/** Replaces the file's laps with `laps`, in two statements however many there are. */
export async function replaceFileLaps(transaction, fileId, laps) {
  await transaction.query(
    'DELETE FROM laps WHERE team_id = $1 AND telemetry_file_id = $2 AND id <> ALL($3)',
    [transaction.teamId, fileId, laps.map((lap) => lap.id)],
  );
  await transaction.query(
    `INSERT INTO laps (team_id, telemetry_file_id, id, session_id, layout_id, is_excluded, number,
       type, start_ms, time_ms, is_timed_pit_lap, invalid_reason, max_speed_kph, profile, trace_key)
     SELECT $1, $2, lap.* FROM jsonb_to_recordset($3) AS lap (id uuid, "sessionId" uuid,
       "layoutId" uuid, "isExcluded" boolean, number integer, type text, "startMs" numeric,
       "timeMs" numeric, "isTimedPitLap" boolean, "invalidReason" text,
       "maxSpeedKph" double precision, profile jsonb, "traceKey" text)
     ON CONFLICT (team_id, id) DO UPDATE SET layout_id = excluded.layout_id,
       number = excluded.number, type = excluded.type, start_ms = excluded.start_ms,
       time_ms = excluded.time_ms, is_timed_pit_lap = excluded.is_timed_pit_lap,
       invalid_reason = excluded.invalid_reason, max_speed_kph = excluded.max_speed_kph,
       profile = excluded.profile, trace_key = excluded.trace_key`,
    [transaction.teamId, fileId, JSON.stringify(laps)],
  );
}

/** Returns the deleted files of every team. */
export function selectDeletedFiles(database) {
  return database.query(
    `SELECT team_id, id FROM record_revisions WHERE entity = 'telemetryFile' AND is_deleted`,
  );
}

/** Returns the files of every team whose layout changed after their upload, with their traces. */
export function selectFilesOfChangedLayouts(database) {
  return database.query(
    `SELECT files.team_id, files.id, ARRAY(
       SELECT trace_key FROM laps WHERE team_id = files.team_id AND telemetry_file_id = files.id
     ) AS trace_keys
     FROM telemetry_files AS files
     JOIN track_layouts AS layouts ON layouts.team_id = files.team_id AND layouts.id = layout_id
     WHERE layouts.updated_at > files.created_at`,
  );
}

export function selectFilesParsingSince(database, cutoffTime) {
  return database.query(
    `SELECT team_id, id FROM telemetry_files WHERE status = 'parsing' AND updated_at < $1`,
    [cutoffTime],
  );
}
