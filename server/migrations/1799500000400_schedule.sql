-- Up Migration

CREATE TABLE cars (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  id uuid NOT NULL,
  number text NOT NULL,
  name text NOT NULL,
  chassis_id text NOT NULL,
  make text NOT NULL,
  model text NOT NULL,
  trim text NOT NULL,
  year integer,
  engine_cc integer,
  vehicle_type text NOT NULL,
  is_retired boolean NOT NULL,
  PRIMARY KEY (team_id, id)
);
CALL enable_sync('cars', 'car');

CREATE TABLE events (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL,
  track text NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  timezone text NOT NULL,
  transport text NOT NULL DEFAULT '',
  paddock_spot text NOT NULL DEFAULT '',
  hotel text NOT NULL DEFAULT '',
  logistics text NOT NULL,
  PRIMARY KEY (team_id, id)
);
CALL enable_sync('events', 'event');

CREATE TABLE sessions (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  id uuid NOT NULL,
  event_id uuid NOT NULL,
  type text NOT NULL,
  name text NOT NULL,
  grid_time timestamptz NOT NULL,
  duration_min integer NOT NULL,
  car_id uuid,
  driver_member_id uuid,
  -- Not a foreign key: a run outlives the session that it was added to.
  source_session_id uuid,
  run_number integer NOT NULL DEFAULT 1,
  created_by uuid,
  PRIMARY KEY (team_id, id),
  FOREIGN KEY (team_id, event_id) REFERENCES events ON DELETE CASCADE,
  -- A car that has sessions is retired, not deleted.
  FOREIGN KEY (team_id, car_id) REFERENCES cars,
  FOREIGN KEY (team_id, driver_member_id) REFERENCES members
);
CREATE INDEX sessions_event ON sessions (event_id);
CREATE INDEX sessions_car ON sessions (car_id);
CALL enable_sync('sessions', 'session');

-- Down Migration

DROP TABLE sessions, events, cars;
