import { formatDuration } from './format';

const TIMECODE_PATTERN = /^(?:(?:(\d{1,2}):)?(\d{1,4}):)?(\d{1,5}(?:\.\d{0,3})?)$/;

/** 92418 gives `1:32.4`, and 3725000 gives `1:02:05.0`. */
export function formatTimecode(timeMs) {
  const tenths = Math.round(timeMs / 100);
  return `${formatDuration(Math.floor(tenths / 10))}.${tenths % 10}`;
}

/** Reads `92.4`, `1:32,4` or `1:02:05` as milliseconds. Returns null for anything else. */
export function parseTimecode(text) {
  const match = text.trim().replace(',', '.').match(TIMECODE_PATTERN);
  if (!match) {
    return null;
  }
  const [, hours, minutes, seconds] = match;
  if ((minutes && Number(seconds) >= 60) || (hours && Number(minutes) >= 60)) {
    return null;
  }
  return Math.round(
    (Number(hours ?? 0) * 3600 + Number(minutes ?? 0) * 60 + Number(seconds)) * 1000,
  );
}

export function formatTimeRange(startMs, endMs) {
  return `${formatDuration(startMs / 1000)} – ${formatDuration(endMs / 1000)}`;
}
