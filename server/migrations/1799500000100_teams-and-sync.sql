-- Up Migration

-- Team transactions switch to this role, because owners and superusers bypass row-level security.
-- Roles are shared by all databases of a cluster, so another database may have created it.
DO $$
BEGIN
  IF to_regrole('outlap_team') IS NULL THEN
    CREATE ROLE outlap_team NOLOGIN;
  END IF;
  IF NOT pg_has_role('outlap_team', 'MEMBER') THEN
    GRANT outlap_team TO CURRENT_USER;
  END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN
  NULL;
END $$;

CREATE PROCEDURE enable_team_isolation(table_name regclass) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('ALTER TABLE %s ENABLE ROW LEVEL SECURITY', table_name);
  EXECUTE format(
    $policy$CREATE POLICY team_isolation ON %s
      USING (team_id = NULLIF(current_setting('app.team_id', true), '')::uuid)$policy$,
    table_name);
  EXECUTE format('GRANT SELECT, INSERT, UPDATE, DELETE ON %s TO outlap_team', table_name);
END $$;

-- A restored backup gets a new epoch, which makes every device pull a snapshot.
CREATE TABLE database_epoch (epoch uuid NOT NULL);
INSERT INTO database_epoch VALUES (gen_random_uuid());

CREATE TABLE teams (
  id uuid PRIMARY KEY,
  team_id uuid GENERATED ALWAYS AS (id) STORED,
  name text NOT NULL,
  tier text NOT NULL DEFAULT 'free' CHECK (tier IN ('free', 'plus', 'pro')),
  revision bigint NOT NULL DEFAULT 0
);

-- The latest revision of every synced record. A row with is_deleted is a tombstone.
CREATE TABLE record_revisions (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  entity text COLLATE "C" NOT NULL,
  id uuid NOT NULL,
  revision bigint NOT NULL,
  is_deleted boolean NOT NULL,
  PRIMARY KEY (team_id, id, entity)
);
CREATE INDEX record_revisions_pull ON record_revisions (team_id, revision, entity, id);
CALL enable_team_isolation('record_revisions');

CREATE FUNCTION increment_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.version := OLD.version + 1;
  NEW.updated_at := now();
  RETURN NEW;
END $$;

CREATE FUNCTION stamp_revision() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  changed_team_id uuid := coalesce(NEW.team_id, OLD.team_id);
BEGIN
  IF current_setting('app.locked_team_id', true) IS DISTINCT FROM changed_team_id::text THEN
    RAISE EXCEPTION 'write to % without the lock of team %', TG_TABLE_NAME, changed_team_id;
  END IF;
  -- Selects no row while the team itself is being deleted.
  INSERT INTO record_revisions (team_id, entity, id, revision, is_deleted)
  SELECT id, TG_ARGV[0], coalesce(NEW.id, OLD.id), revision, TG_OP = 'DELETE'
  FROM teams WHERE id = changed_team_id
  ON CONFLICT (team_id, id, entity)
  DO UPDATE SET revision = excluded.revision, is_deleted = excluded.is_deleted;
  RETURN NULL;
END $$;

-- Makes a table with the key (team_id, id) a synced entity. Every write to it, cascades included,
-- then raises the record's version and reaches the next pull.
CREATE PROCEDURE enable_sync(table_name regclass, entity text, update_condition text DEFAULT 'true')
LANGUAGE plpgsql AS $$
BEGIN
  CALL enable_team_isolation(table_name);
  EXECUTE format(
    'ALTER TABLE %s
       ADD version integer NOT NULL DEFAULT 1,
       ADD created_at timestamptz NOT NULL DEFAULT now(),
       ADD updated_at timestamptz NOT NULL DEFAULT now(),
       ADD updated_by uuid',
    table_name);
  EXECUTE format(
    'CREATE TRIGGER increment_version BEFORE UPDATE ON %s
       FOR EACH ROW WHEN (%s) EXECUTE FUNCTION increment_version()',
    table_name, update_condition);
  EXECUTE format(
    'CREATE TRIGGER stamp_update AFTER UPDATE ON %s
       FOR EACH ROW WHEN (%s) EXECUTE FUNCTION stamp_revision(%L)',
    table_name, update_condition, entity);
  EXECUTE format(
    'CREATE TRIGGER stamp_insert_or_delete AFTER INSERT OR DELETE ON %s
       FOR EACH ROW EXECUTE FUNCTION stamp_revision(%L)',
    table_name, entity);
END $$;

-- Taking the team lock changes only the revision, which is not an edit of the team record.
CALL enable_sync('teams', 'team', 'OLD.revision = NEW.revision');

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  -- Null for an account that signs in with passkeys only.
  password_hash text,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- A member who leaves keeps this row, inactive, so that their records keep an author.
CREATE TABLE members (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid() UNIQUE,
  user_id uuid REFERENCES users,
  role text NOT NULL CHECK (role IN ('owner', 'admin', 'member', 'sponsor')),
  job_title text NOT NULL DEFAULT 'none',
  display_name text NOT NULL,
  is_active boolean NOT NULL DEFAULT true,
  -- Raised with every role change, which makes the member's devices pull a snapshot.
  access_epoch integer NOT NULL DEFAULT 1,
  invite_code text,
  PRIMARY KEY (team_id, id),
  UNIQUE (user_id, team_id),
  CHECK (is_active OR role <> 'owner')
);
CREATE UNIQUE INDEX members_one_owner ON members (team_id) WHERE role = 'owner';
CALL enable_sync('members', 'member');

-- The index above allows at most one owner. This demands at least one when a transaction commits.
CREATE FUNCTION assert_team_has_owner() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (SELECT FROM teams WHERE id = OLD.team_id)
     AND NOT EXISTS (SELECT FROM members WHERE team_id = OLD.team_id AND role = 'owner') THEN
    RAISE check_violation USING MESSAGE = format('team %s has no owner', OLD.team_id);
  END IF;
  RETURN NULL;
END $$;

CREATE CONSTRAINT TRIGGER assert_team_has_owner AFTER UPDATE OR DELETE ON members
  DEFERRABLE INITIALLY DEFERRED
  FOR EACH ROW WHEN (OLD.role = 'owner') EXECUTE FUNCTION assert_team_has_owner();

CREATE FUNCTION increment_access_epoch() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.access_epoch := OLD.access_epoch + 1;
  RETURN NEW;
END $$;

CREATE TRIGGER increment_access_epoch BEFORE UPDATE ON members
  FOR EACH ROW WHEN (OLD.role <> NEW.role) EXECUTE FUNCTION increment_access_epoch();

CREATE TABLE op_results (
  team_id uuid NOT NULL,
  member_id uuid NOT NULL,
  id uuid NOT NULL,
  -- JSON as text, because jsonb refuses the NUL characters that an error may quote.
  result text NOT NULL,
  PRIMARY KEY (team_id, member_id, id),
  FOREIGN KEY (team_id, member_id) REFERENCES members ON DELETE CASCADE
);
CALL enable_team_isolation('op_results');

-- Down Migration

DROP TABLE op_results, members, users, record_revisions, teams, database_epoch;
DROP ROUTINE enable_sync, enable_team_isolation, stamp_revision, increment_version,
  increment_access_epoch, assert_team_has_owner;
