-- Up Migration

-- One row per signed-in device.
CREATE TABLE sign_ins (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  member_id uuid NOT NULL REFERENCES members (id) ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX sign_ins_member ON sign_ins (member_id);

CREATE TABLE refresh_tokens (
  token_hash text PRIMARY KEY,
  sign_in_id uuid NOT NULL REFERENCES sign_ins ON DELETE CASCADE,
  predecessor_hash text,
  expires_at timestamptz NOT NULL
);
CREATE INDEX refresh_tokens_sign_in ON refresh_tokens (sign_in_id);

CREATE TABLE invites (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  code text PRIMARY KEY,
  role text NOT NULL CHECK (role IN ('admin', 'member', 'sponsor')),
  job_title text NOT NULL,
  expires_at timestamptz NOT NULL
);
CALL enable_team_isolation('invites');

CREATE TABLE orders (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  id bigint GENERATED ALWAYS AS IDENTITY,
  tier text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (team_id, id)
);
CALL enable_team_isolation('orders');

-- Down Migration

DROP TABLE orders, invites, refresh_tokens, sign_ins;
