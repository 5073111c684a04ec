import { formatSigned } from './format';

// Smaller differences in a corner are within the noise of GPS.
const SMALL_DELTA_MS = 30;
const LARGE_DELTA_MS = 100;
// Among several corners, only those near the largest difference stand out.
const SMALL_DELTA_RATIO = 0.3;
const LARGE_DELTA_RATIO = 0.7;

const INVALID_REASON_LABELS = { gap: 'GPS gap', length: 'Not a full lap' };

/** 310 gives `+0.31 s`. */
export function formatDeltaSec(deltaMs, digitCount = 2) {
  return `${formatSigned(deltaMs / 1000, digitCount)} s`;
}

export function formatCornerTitle({ number, name }) {
  return name ? `Turn ${number} · ${name}` : `Turn ${number}`;
}

/** Gives each corner's delta a tone: green for a gain, and amber or red for a loss. */
export function listDeltaTones(deltasMs) {
  const largestMs = Math.max(...deltasMs.map(Math.abs));
  return deltasMs.map((deltaMs) => {
    if (Math.abs(deltaMs) < Math.max(SMALL_DELTA_MS, largestMs * SMALL_DELTA_RATIO)) {
      return 'neutral';
    }
    if (deltaMs < 0) {
      return 'success';
    }
    return deltaMs < Math.max(LARGE_DELTA_MS, largestMs * LARGE_DELTA_RATIO) ? 'warning' : 'danger';
  });
}

/** Says why a lap does not count, or returns undefined for a valid lap. */
export function getLapStatusLabel(lap) {
  if (lap.type !== 'flying') {
    return lap.type === 'out' ? 'Out lap' : 'In lap';
  }
  if (lap.invalidReason) {
    return INVALID_REASON_LABELS[lap.invalidReason];
  }
  return lap.isExcluded ? 'Excluded' : undefined;
}
