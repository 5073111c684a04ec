-- Up Migration

ALTER TABLE posts
  ADD destinations jsonb NOT NULL DEFAULT '{}',
  ADD is_stopped boolean NOT NULL DEFAULT false;

-- Unpublished posts are bound to the accounts that are linked now. The sync triggers need a team
-- lock and would raise each version, and a phone works without this field until the next change.
ALTER TABLE posts DISABLE TRIGGER USER;
UPDATE posts p SET destinations = (
  SELECT coalesce(jsonb_object_agg(
    a.network, jsonb_build_object('remoteId', a.remote_id, 'displayName', a.display_name)
  ), '{}')
  FROM social_accounts a WHERE a.team_id = p.team_id AND p.networks ? a.network
) WHERE p.is_media_ready AND p.state <> 'published';
ALTER TABLE posts ENABLE TRIGGER USER;

-- Down Migration

ALTER TABLE posts DROP destinations, DROP is_stopped;
