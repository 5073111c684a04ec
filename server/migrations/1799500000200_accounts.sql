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

CREATE TABLE password_resets (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE passkeys (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  credential_id text NOT NULL UNIQUE,
  public_key bytea NOT NULL,
  counter bigint NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  last_used_at timestamptz
);
CREATE INDEX passkeys_user ON passkeys (user_id);

CREATE TABLE passkey_challenges (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  purpose text NOT NULL CHECK (purpose IN ('signIn', 'signUp', 'add')),
  challenge text NOT NULL,
  -- Not a foreign key: for a sign-up, it is the ID that the new user will get.
  user_id uuid,
  expires_at timestamptz NOT NULL
);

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

DROP TABLE orders, invites, passkey_challenges, passkeys, password_resets, refresh_tokens, sign_ins;
