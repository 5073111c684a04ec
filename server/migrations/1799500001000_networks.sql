-- Up Migration

CREATE TABLE social_accounts (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  id uuid NOT NULL,
  network text NOT NULL,
  remote_id text NOT NULL,
  display_name text NOT NULL,
  handle text,
  profile_url text NOT NULL,
  status text NOT NULL CHECK (status IN ('linked', 'relink_required')),
  relink_at timestamptz,
  capabilities jsonb NOT NULL,
  PRIMARY KEY (team_id, id),
  UNIQUE (team_id, network)
);
CALL enable_sync('social_accounts', 'socialAccount');

-- Not synced, so that no pull or export contains a token.
CREATE TABLE social_credentials (
  team_id uuid NOT NULL,
  account_id uuid NOT NULL,
  -- Names the network user who authorized it. Revoking a grant ends every link that shares it.
  grant_id text NOT NULL,
  encrypted_tokens text NOT NULL,
  PRIMARY KEY (team_id, account_id),
  FOREIGN KEY (team_id, account_id) REFERENCES social_accounts ON DELETE CASCADE
);
CREATE INDEX social_credentials_grant ON social_credentials (grant_id);
CALL enable_team_isolation('social_credentials');

-- An authorization in progress. encrypted_choices holds the accounts that the network offered.
CREATE TABLE social_links (
  team_id uuid NOT NULL,
  id uuid NOT NULL UNIQUE,
  member_id uuid NOT NULL,
  network text NOT NULL,
  return_url text NOT NULL,
  encrypted_choices text,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (team_id, id),
  FOREIGN KEY (team_id, member_id) REFERENCES members ON DELETE CASCADE
);
CREATE INDEX social_links_member ON social_links (member_id);
CALL enable_team_isolation('social_links');

-- Down Migration

DROP TABLE social_links, social_credentials, social_accounts;
