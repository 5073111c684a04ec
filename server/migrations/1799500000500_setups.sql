-- Up Migration

CREATE TABLE setup_sheets (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  id uuid NOT NULL,
  session_id uuid CHECK (session_id = id),
  car_id uuid NOT NULL,
  name text NOT NULL,
  is_baseline boolean NOT NULL,
  -- Not a foreign key: a sheet outlives the baseline that it was copied from.
  baseline_id uuid,
  sections jsonb NOT NULL,
  PRIMARY KEY (team_id, id),
  FOREIGN KEY (team_id, session_id) REFERENCES sessions ON DELETE CASCADE,
  FOREIGN KEY (team_id, car_id) REFERENCES cars ON DELETE CASCADE
);
CREATE INDEX setup_sheets_session ON setup_sheets (team_id, session_id);
CALL enable_sync('setup_sheets', 'setupSheet');

CREATE TABLE setup_changes (
  team_id uuid NOT NULL,
  id uuid NOT NULL,
  sheet_id uuid NOT NULL,
  path text NOT NULL,
  old_value jsonb,
  new_value jsonb,
  reason text NOT NULL,
  member_id uuid NOT NULL,
  at timestamptz NOT NULL,
  PRIMARY KEY (team_id, id),
  FOREIGN KEY (team_id, sheet_id) REFERENCES setup_sheets ON DELETE CASCADE
);
CREATE INDEX setup_changes_sheet ON setup_changes (team_id, sheet_id);
CALL enable_sync('setup_changes', 'setupChange');

-- Down Migration

DROP TABLE setup_changes, setup_sheets;
