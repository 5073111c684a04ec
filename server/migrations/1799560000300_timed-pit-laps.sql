-- Up Migration

ALTER TABLE laps ADD COLUMN is_timed_pit_lap boolean NOT NULL DEFAULT false;

-- Down Migration

ALTER TABLE laps DROP COLUMN is_timed_pit_lap;
