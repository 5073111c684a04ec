-- Up Migration

-- Videos outlive their session, so the markers that lie in one leave the session before its
-- cascade deletes them. A marker in log time gets the source time of an aligned video.
CREATE FUNCTION detach_video_markers() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE clip_markers SET session_id = NULL
  WHERE session_id = OLD.id AND team_id = OLD.team_id AND media_asset_id IS NOT NULL;

  WITH source_ranges AS (
    SELECT marker.id AS marker_id, video.id AS video_id, video.created_at,
      greatest(marker.in_ms + offset_ms, 0) AS in_ms,
      least(marker.out_ms + offset_ms, floor((video.source ->> 'durationMs')::numeric)) AS out_ms
    FROM clip_markers AS marker
    JOIN media_assets AS video USING (team_id, session_id)
    CROSS JOIN LATERAL (
      SELECT CASE
        WHEN marker.telemetry_file_id IS NULL THEN 0
        WHEN marker.telemetry_file_id = (video.alignment ->> 'telemetryFileId')::uuid
          THEN (video.alignment ->> 'offsetMs')::integer
      END AS offset_ms
    ) AS offsets
    WHERE session_id = OLD.id AND team_id = OLD.team_id
      AND video.kind = 'video' AND video.clip IS NULL AND offset_ms IS NOT NULL
  ), first_ranges AS (
    SELECT DISTINCT ON (marker_id) * FROM source_ranges
    WHERE in_ms < out_ms ORDER BY marker_id, created_at
  )
  UPDATE clip_markers
  SET session_id = NULL, telemetry_file_id = NULL, media_asset_id = video_id,
    in_ms = first_ranges.in_ms, out_ms = first_ranges.out_ms
  FROM first_ranges WHERE team_id = OLD.team_id AND id = marker_id;

  RETURN OLD;
END $$;

CREATE TRIGGER detach_video_markers BEFORE DELETE ON sessions
  FOR EACH ROW EXECUTE FUNCTION detach_video_markers();

-- Down Migration

DROP FUNCTION detach_video_markers CASCADE;
