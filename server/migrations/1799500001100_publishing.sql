-- Up Migration

-- media_asset_id and output_id have no foreign key: a post outlives its media, for the delivery
-- report. An output hold keeps the media while the post still needs it.
CREATE TABLE posts (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  id uuid NOT NULL,
  media_asset_id uuid NOT NULL,
  output_id uuid,
  title text NOT NULL,
  media jsonb,
  networks jsonb NOT NULL,
  caption text NOT NULL,
  network_options jsonb NOT NULL,
  scheduled_at timestamptz,
  timezone text NOT NULL,
  needs_approval boolean NOT NULL,
  sponsor_member_id uuid,
  state text NOT NULL,
  draft_reason text,
  content_version integer NOT NULL,
  approved_content_version integer,
  approved_at timestamptz,
  reject_comment text,
  reject_at_sec double precision,
  submitted_at timestamptz,
  submitted_by uuid,
  is_publish_now boolean NOT NULL,
  is_media_ready boolean NOT NULL,
  is_overdue boolean NOT NULL,
  is_reminded boolean NOT NULL,
  remind_at timestamptz,
  next_check_at timestamptz,
  published_at timestamptz,
  event_count integer NOT NULL,
  created_by uuid,
  PRIMARY KEY (team_id, id),
  FOREIGN KEY (team_id, sponsor_member_id) REFERENCES members ON DELETE SET NULL (sponsor_member_id),
  -- The state machine's approval gate again, so that no statement can bypass it.
  CONSTRAINT posts_approval_gate CHECK (
    state IN ('draft', 'awaiting_approval')
    OR NOT needs_approval
    OR approved_content_version IS NOT DISTINCT FROM content_version
  )
);
CREATE INDEX posts_sponsor ON posts (sponsor_member_id);
CREATE INDEX posts_next_check ON posts (next_check_at) WHERE next_check_at IS NOT NULL;
CREATE INDEX posts_submitted_to_sponsor ON posts (sponsor_member_id)
  WHERE needs_approval AND state IN ('awaiting_approval', 'scheduled');
CALL enable_sync('posts', 'post');

-- The file that each network receives. The sponsor's preview and the delivery both read this row.
CREATE TABLE post_renditions (
  team_id uuid NOT NULL,
  post_id uuid NOT NULL,
  network text NOT NULL,
  file jsonb NOT NULL,
  PRIMARY KEY (team_id, post_id, network),
  FOREIGN KEY (team_id, post_id) REFERENCES posts ON DELETE CASCADE
);
CALL enable_team_isolation('post_renditions');

CREATE TABLE post_intents (
  team_id uuid NOT NULL,
  id uuid NOT NULL,
  post_id uuid NOT NULL,
  type text NOT NULL,
  content_version integer NOT NULL,
  scheduled_at timestamptz,
  timezone text,
  network text,
  member_id uuid,
  PRIMARY KEY (team_id, id),
  FOREIGN KEY (team_id, post_id) REFERENCES posts ON DELETE CASCADE
);
CREATE INDEX post_intents_post ON post_intents (post_id);
CALL enable_sync('post_intents', 'postIntent');

CREATE TABLE post_reviews (
  team_id uuid NOT NULL,
  id uuid NOT NULL,
  post_id uuid NOT NULL,
  content_version integer NOT NULL,
  decision text NOT NULL,
  comment text NOT NULL,
  at_sec double precision,
  title text NOT NULL,
  content jsonb NOT NULL,
  decided_at timestamptz NOT NULL,
  member_id uuid,
  PRIMARY KEY (team_id, id),
  FOREIGN KEY (team_id, post_id) REFERENCES posts ON DELETE CASCADE
);
CREATE INDEX post_reviews_post ON post_reviews (post_id);
CALL enable_sync('post_reviews', 'postReview');

CREATE TABLE post_events (
  team_id uuid NOT NULL,
  id uuid NOT NULL,
  post_id uuid NOT NULL,
  sequence integer NOT NULL,
  type text NOT NULL,
  details jsonb NOT NULL,
  content_version integer NOT NULL,
  member_id uuid,
  at timestamptz NOT NULL,
  PRIMARY KEY (team_id, id),
  FOREIGN KEY (team_id, post_id) REFERENCES posts ON DELETE CASCADE
);
CREATE INDEX post_events_post ON post_events (post_id);
CALL enable_sync('post_events', 'postEvent');

CREATE TABLE deliveries (
  team_id uuid NOT NULL,
  id uuid NOT NULL,
  post_id uuid NOT NULL,
  network text NOT NULL,
  state text NOT NULL,
  url text,
  error_code text,
  retry_at timestamptz,
  published_at timestamptz,
  PRIMARY KEY (team_id, id),
  UNIQUE (team_id, post_id, network),
  FOREIGN KEY (team_id, post_id) REFERENCES posts ON DELETE CASCADE
);
CALL enable_sync('deliveries', 'delivery');

-- The worker's side of a delivery. It is not synced, because a checkpoint holds upload URLs.
CREATE TABLE delivery_tasks (
  team_id uuid NOT NULL,
  id uuid NOT NULL,
  -- When a worker may take the task: the time of the next attempt, or the end of the current lease.
  -- Null while an unconfirmed delivery waits for a person.
  run_at timestamptz,
  lease_id uuid,
  started_at timestamptz NOT NULL,
  failure_count integer NOT NULL DEFAULT 0,
  checkpoint jsonb NOT NULL DEFAULT '{}',
  PRIMARY KEY (team_id, id),
  FOREIGN KEY (team_id, id) REFERENCES deliveries ON DELETE CASCADE
);
CREATE INDEX delivery_tasks_run_at ON delivery_tasks (run_at) WHERE run_at IS NOT NULL;
CALL enable_team_isolation('delivery_tasks');

-- Down Migration

DROP TABLE delivery_tasks, deliveries, post_events, post_reviews, post_intents, post_renditions,
  posts;
