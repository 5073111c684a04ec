-- Up Migration

CREATE TABLE watermark_settings (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  id uuid NOT NULL CHECK (id = team_id),
  corner text NOT NULL,
  size_percent integer NOT NULL,
  opacity_percent integer NOT NULL,
  logo_id uuid,
  logo_width integer,
  logo_height integer,
  PRIMARY KEY (team_id, id)
);
CALL enable_sync('watermark_settings', 'watermarkSettings');

CREATE TABLE media_assets (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL,
  kind text NOT NULL,
  file_count integer NOT NULL,
  clip jsonb,
  event_id uuid,
  session_id uuid,
  alignment jsonb,
  watermark boolean NOT NULL,
  trim_silence boolean NOT NULL,
  split boolean NOT NULL,
  silence_threshold_db integer NOT NULL,
  min_silence_ms integer NOT NULL,
  kept_silence_times_ms jsonb NOT NULL,
  process_request_id uuid,
  status text NOT NULL,
  error_code text,
  error text,
  is_uploaded boolean NOT NULL,
  size_bytes bigint NOT NULL,
  source jsonb,
  has_proxy boolean NOT NULL,
  output_id uuid,
  duration_sec double precision,
  progress jsonb,
  is_in_use boolean NOT NULL,
  created_by uuid,
  PRIMARY KEY (team_id, id),
  FOREIGN KEY (team_id, event_id) REFERENCES events ON DELETE SET NULL (event_id),
  FOREIGN KEY (team_id, session_id) REFERENCES sessions ON DELETE SET NULL (session_id)
);
CREATE INDEX media_assets_event ON media_assets (event_id);
CREATE INDEX media_assets_session ON media_assets (session_id);
CALL enable_sync('media_assets', 'mediaAsset');

-- The files of an asset's original, in playing order. `id` is also the ID of the file's upload.
CREATE TABLE media_files (
  team_id uuid NOT NULL,
  id uuid NOT NULL,
  asset_id uuid NOT NULL,
  file_index integer NOT NULL,
  file_name text NOT NULL,
  size_bytes bigint NOT NULL,
  is_complete boolean NOT NULL DEFAULT false,
  probe jsonb,
  PRIMARY KEY (team_id, id),
  UNIQUE (team_id, asset_id, file_index),
  FOREIGN KEY (team_id, asset_id) REFERENCES media_assets ON DELETE CASCADE
);
CALL enable_team_isolation('media_files');

CREATE TABLE media_outputs (
  team_id uuid NOT NULL,
  id uuid NOT NULL,
  asset_id uuid NOT NULL,
  kind text NOT NULL,
  width integer,
  height integer,
  duration_sec double precision,
  size_bytes bigint NOT NULL,
  has_watermark boolean NOT NULL,
  cuts jsonb NOT NULL,
  trim_outcome text NOT NULL,
  part_count integer NOT NULL,
  -- Not synced: the watermark settings of this output, which its renditions repeat.
  watermark jsonb,
  PRIMARY KEY (team_id, id),
  FOREIGN KEY (team_id, asset_id) REFERENCES media_assets ON DELETE CASCADE
);
CREATE INDEX media_outputs_asset ON media_outputs (asset_id);
CALL enable_sync('media_outputs', 'mediaOutput');

-- A hold keeps an output after reprocessing. With blocks_deletion, it also keeps the asset.
CREATE TABLE media_output_holds (
  team_id uuid NOT NULL,
  holder_id uuid NOT NULL,
  output_id uuid NOT NULL,
  blocks_deletion boolean NOT NULL,
  PRIMARY KEY (team_id, holder_id),
  FOREIGN KEY (team_id, output_id) REFERENCES media_outputs ON DELETE CASCADE
);
CREATE INDEX media_output_holds_output ON media_output_holds (output_id);
CALL enable_team_isolation('media_output_holds');

-- An output as a social network needs it. It has neither `file` nor `error_code` while it renders.
CREATE TABLE media_renditions (
  team_id uuid NOT NULL,
  id uuid NOT NULL,
  output_id uuid NOT NULL,
  spec jsonb NOT NULL,
  file jsonb,
  error_code text,
  PRIMARY KEY (team_id, id),
  UNIQUE (team_id, output_id, spec),
  FOREIGN KEY (team_id, output_id) REFERENCES media_outputs ON DELETE CASCADE
);
CALL enable_team_isolation('media_renditions');

-- A file that is being made. Deleting the row cancels its jobs.
CREATE TABLE media_renders (
  team_id uuid NOT NULL,
  id uuid NOT NULL,
  asset_id uuid NOT NULL,
  purpose text NOT NULL CHECK (purpose IN ('output', 'proxy', 'clip', 'rendition')),
  request jsonb NOT NULL,
  recipe jsonb,
  plan jsonb,
  started_at timestamptz,
  PRIMARY KEY (team_id, id),
  FOREIGN KEY (team_id, asset_id) REFERENCES media_assets ON DELETE CASCADE
);
CREATE INDEX media_renders_asset ON media_renders (asset_id);
CALL enable_team_isolation('media_renders');

-- One row for each video part of a render, and one for its audio.
CREATE TABLE media_render_tasks (
  team_id uuid NOT NULL,
  render_id uuid NOT NULL,
  task_index integer NOT NULL,
  encoded_frame_count bigint NOT NULL DEFAULT 0,
  is_complete boolean NOT NULL DEFAULT false,
  PRIMARY KEY (team_id, render_id, task_index),
  FOREIGN KEY (team_id, render_id) REFERENCES media_renders ON DELETE CASCADE
);
CALL enable_team_isolation('media_render_tasks');

CREATE TABLE clip_markers (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  id uuid NOT NULL,
  session_id uuid,
  media_asset_id uuid,
  telemetry_file_id uuid,
  in_ms integer NOT NULL,
  out_ms integer NOT NULL CHECK (out_ms > in_ms),
  label text NOT NULL,
  created_by uuid,
  PRIMARY KEY (team_id, id),
  FOREIGN KEY (team_id, session_id) REFERENCES sessions ON DELETE CASCADE,
  FOREIGN KEY (team_id, media_asset_id) REFERENCES media_assets ON DELETE CASCADE
);
CREATE INDEX clip_markers_session ON clip_markers (session_id);
CREATE INDEX clip_markers_asset ON clip_markers (media_asset_id);
CALL enable_sync('clip_markers', 'clipMarker');

-- Down Migration

DROP TABLE clip_markers, media_render_tasks, media_renders, media_renditions, media_output_holds,
  media_outputs, media_files, media_assets, watermark_settings;
