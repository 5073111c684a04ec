-- Up Migration

CREATE TABLE debriefs (
  team_id uuid NOT NULL,
  id uuid NOT NULL,
  session_id uuid NOT NULL CHECK (session_id = id),
  track_condition text,
  wind text,
  traffic text,
  grip smallint,
  air_temperature_c double precision,
  track_temperature_c double precision,
  fuel_liters double precision,
  tire_set text,
  confidence smallint,
  braking_stability smallint,
  traction smallint,
  curb_riding smallint,
  balance_trend text,
  limitation text,
  verdict text,
  decision text,
  corner_count smallint,
  completed_at timestamptz,
  PRIMARY KEY (team_id, id),
  FOREIGN KEY (team_id, session_id) REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX debriefs_session ON debriefs (session_id);
CALL enable_sync('debriefs', 'debrief');

CREATE TABLE corner_ratings (
  team_id uuid NOT NULL,
  id uuid NOT NULL,
  session_id uuid NOT NULL,
  corner smallint NOT NULL,
  lat double precision,
  lon double precision,
  entry_balance smallint,
  mid_balance smallint,
  exit_balance smallint,
  entry_input text,
  mid_input text,
  exit_input text,
  confidence smallint,
  has_lock_up boolean NOT NULL,
  has_wheelspin boolean NOT NULL,
  has_bottoming boolean NOT NULL,
  has_snap boolean NOT NULL,
  PRIMARY KEY (team_id, id),
  FOREIGN KEY (team_id, session_id) REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX corner_ratings_session ON corner_ratings (session_id);
CALL enable_sync('corner_ratings', 'cornerRating');

CREATE TABLE corner_notes (
  team_id uuid NOT NULL,
  id uuid NOT NULL,
  session_id uuid NOT NULL,
  corner smallint,
  lat double precision,
  lon double precision,
  text text NOT NULL,
  clip_marker_id uuid,
  noted_at timestamptz,
  member_id uuid NOT NULL,
  PRIMARY KEY (team_id, id),
  FOREIGN KEY (team_id, session_id) REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX corner_notes_session ON corner_notes (session_id);
CALL enable_sync('corner_notes', 'cornerNote');

CREATE TABLE action_items (
  team_id uuid NOT NULL,
  id uuid NOT NULL,
  session_id uuid NOT NULL,
  text text NOT NULL,
  kind text NOT NULL,
  owner_member_id uuid,
  due_session_id uuid,
  setup_change_id uuid,
  is_done boolean NOT NULL,
  member_id uuid NOT NULL,
  PRIMARY KEY (team_id, id),
  FOREIGN KEY (team_id, session_id) REFERENCES sessions ON DELETE CASCADE,
  FOREIGN KEY (team_id, owner_member_id) REFERENCES members ON DELETE SET NULL (owner_member_id)
);
CREATE INDEX action_items_session ON action_items (session_id);
CALL enable_sync('action_items', 'actionItem');

-- Down Migration

DROP TABLE action_items, corner_notes, corner_ratings, debriefs;
