-- Up Migration

CREATE TABLE telemetry_files (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  id uuid NOT NULL,
  session_id uuid NOT NULL,
  member_id uuid NOT NULL,
  file_name text NOT NULL,
  size_bytes bigint NOT NULL,
  status text NOT NULL CHECK (status IN ('queued', 'uploading', 'parsing', 'ready', 'failed')),
  error text,
  error_code text,
  format text,
  dialect text,
  fingerprint text,
  started_at timestamptz,
  has_gps boolean NOT NULL,
  channels jsonb NOT NULL,
  lap_count integer NOT NULL,
  layout_id uuid,
  PRIMARY KEY (team_id, id),
  FOREIGN KEY (team_id, session_id) REFERENCES sessions ON DELETE CASCADE,
  FOREIGN KEY (team_id, member_id) REFERENCES members ON DELETE CASCADE,
  FOREIGN KEY (team_id, layout_id) REFERENCES track_layouts ON DELETE SET NULL (layout_id)
);
CREATE INDEX telemetry_files_session ON telemetry_files (session_id);
CREATE INDEX telemetry_files_member ON telemetry_files (member_id);
CREATE INDEX telemetry_files_layout ON telemetry_files (layout_id);
CALL enable_sync('telemetry_files', 'telemetryFile');

CREATE TABLE laps (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  id uuid NOT NULL,
  telemetry_file_id uuid NOT NULL,
  session_id uuid NOT NULL,
  layout_id uuid,
  is_excluded boolean NOT NULL,
  number integer NOT NULL,
  type text NOT NULL CHECK (type IN ('out', 'flying', 'in')),
  start_ms bigint NOT NULL,
  time_ms bigint NOT NULL,
  invalid_reason text,
  max_speed_kph double precision,
  profile jsonb,
  trace_key text,
  PRIMARY KEY (team_id, id),
  FOREIGN KEY (team_id, telemetry_file_id) REFERENCES telemetry_files ON DELETE CASCADE,
  FOREIGN KEY (team_id, session_id) REFERENCES sessions ON DELETE CASCADE,
  FOREIGN KEY (team_id, layout_id) REFERENCES track_layouts ON DELETE SET NULL (layout_id)
);
CREATE INDEX laps_file ON laps (telemetry_file_id);
CREATE INDEX laps_session ON laps (session_id);
CREATE INDEX laps_layout ON laps (layout_id);
CALL enable_sync('laps', 'lap');

-- A file that is divided among runs outlives each of them. It passes to another of its runs, and
-- the deleted run's laps return to the file's session.
CREATE FUNCTION reassign_divided_laps() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE telemetry_files SET session_id = laps.session_id
  FROM laps
  WHERE telemetry_files.team_id = OLD.team_id AND telemetry_files.session_id = OLD.id
    AND laps.team_id = OLD.team_id AND laps.telemetry_file_id = telemetry_files.id
    AND laps.session_id <> OLD.id;
  UPDATE laps SET session_id = telemetry_files.session_id
  FROM telemetry_files
  WHERE laps.team_id = OLD.team_id AND laps.session_id = OLD.id
    AND telemetry_files.team_id = OLD.team_id AND telemetry_files.id = laps.telemetry_file_id
    AND telemetry_files.session_id <> OLD.id;
  RETURN OLD;
END $$;

-- A cascade deletes all runs of an event together, and needs no reassignment.
CREATE TRIGGER reassign_divided_laps BEFORE DELETE ON sessions
  FOR EACH ROW WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION reassign_divided_laps();

-- Down Migration

DROP FUNCTION reassign_divided_laps CASCADE;
DROP TABLE laps, telemetry_files;
