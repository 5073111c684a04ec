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
  baseline_name text NOT NULL DEFAULT '',
  baseline_sections jsonb,
  sections jsonb NOT NULL,
  safety_signed_by uuid,
  safety_signed_at timestamptz,
  PRIMARY KEY (team_id, id),
  FOREIGN KEY (team_id, session_id) REFERENCES sessions ON DELETE CASCADE,
  FOREIGN KEY (team_id, car_id) REFERENCES cars ON DELETE CASCADE
);
CREATE INDEX setup_sheets_session ON setup_sheets (session_id);
CREATE INDEX setup_sheets_car ON setup_sheets (car_id);
CALL enable_sync('setup_sheets', 'setupSheet');

-- A session's sheet keeps its car when the session changes cars. Deleting that car must not take
-- the sheet along, because a deleted ID can never be created again.
CREATE FUNCTION refuse_session_sheet_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (
    SELECT FROM sessions JOIN teams ON teams.id = sessions.team_id
    WHERE sessions.team_id = OLD.team_id AND sessions.id = OLD.session_id
  ) THEN
    RAISE foreign_key_violation USING MESSAGE = format('session %s still uses its sheet', OLD.id);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER refuse_session_sheet_deletion AFTER DELETE ON setup_sheets
  FOR EACH ROW EXECUTE FUNCTION refuse_session_sheet_deletion();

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
CREATE INDEX setup_changes_sheet ON setup_changes (sheet_id);
CALL enable_sync('setup_changes', 'setupChange');

CREATE TABLE safety_sign_offs (
  team_id uuid NOT NULL,
  id uuid NOT NULL,
  sheet_id uuid NOT NULL,
  content_hash uuid NOT NULL,
  signed_at timestamptz NOT NULL,
  member_id uuid NOT NULL,
  PRIMARY KEY (team_id, id),
  FOREIGN KEY (team_id, sheet_id) REFERENCES setup_sheets ON DELETE CASCADE
);
CREATE INDEX safety_sign_offs_sheet ON safety_sign_offs (sheet_id);
CALL enable_sync('safety_sign_offs', 'safetySignOff');

CREATE TABLE setup_fields (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  id uuid NOT NULL,
  section text NOT NULL,
  label text NOT NULL,
  type text NOT NULL,
  scope text NOT NULL,
  symbol text NOT NULL,
  step double precision NOT NULL,
  is_reading boolean NOT NULL,
  PRIMARY KEY (team_id, id)
);
CALL enable_sync('setup_fields', 'setupField');

CREATE TABLE setup_field_visibilities (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  id uuid NOT NULL,
  path text NOT NULL,
  is_hidden boolean NOT NULL,
  PRIMARY KEY (team_id, id)
);
CALL enable_sync('setup_field_visibilities', 'setupFieldVisibility');

-- Down Migration

DROP TABLE setup_field_visibilities, setup_fields, safety_sign_offs, setup_changes, setup_sheets;
DROP FUNCTION refuse_session_sheet_deletion;
