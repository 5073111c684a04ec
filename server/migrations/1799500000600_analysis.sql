-- Up Migration

CREATE TABLE track_layouts (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL,
  length_m double precision NOT NULL,
  is_closed boolean NOT NULL,
  origin_latitude double precision NOT NULL,
  origin_longitude double precision NOT NULL,
  line jsonb NOT NULL,
  start_m double precision NOT NULL,
  corners jsonb NOT NULL,
  sector_starts_m jsonb NOT NULL,
  PRIMARY KEY (team_id, id)
);
CALL enable_sync('track_layouts', 'trackLayout');

CREATE TABLE analyses (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  id uuid NOT NULL,
  session_id uuid NOT NULL CHECK (session_id = id),
  status text NOT NULL CHECK (status IN ('pending', 'ready', 'failed')),
  source text NOT NULL CHECK (source IN ('rules', 'model')),
  summary text NOT NULL,
  error_code text,
  findings_key text NOT NULL,
  corner_stats jsonb NOT NULL,
  PRIMARY KEY (team_id, id),
  FOREIGN KEY (team_id, session_id) REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX analyses_session ON analyses (session_id);
CALL enable_sync('analyses', 'analysis');

-- Down Migration

DROP TABLE analyses, track_layouts;
