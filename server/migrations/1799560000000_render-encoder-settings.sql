-- Up Migration

-- Segments join only when they share encoder settings, so a started render keeps those of 1.0.0.
UPDATE media_renders SET plan = plan || CASE purpose
  WHEN 'output' THEN '{"crf": 21, "x264Parameters": ["mbtree=1", "rc-lookahead=10"]}'
  WHEN 'proxy' THEN '{"crf": 26, "x264Parameters": ["mbtree=1", "rc-lookahead=10"]}'
  WHEN 'clip' THEN '{"crf": 16, "x264Parameters": []}'
  WHEN 'rendition' THEN
    '{"crf": 21, "x264Parameters": ["mbtree=1", "rc-lookahead=10", "bframes=0", "scenecut=0"]}'
END::jsonb
WHERE jsonb_typeof(plan) = 'object';

-- Down Migration

UPDATE media_renders SET plan = plan - 'crf' - 'x264Parameters' WHERE jsonb_typeof(plan) = 'object';
