import { formatSigned } from './format';

// Smaller differences in a corner are within the noise of GPS.
const SMALL_DELTA_MS = 30;
const LARGE_DELTA_MS = 150;

const INVALID_REASON_LABELS = { gap: 'GPS gap', length: 'Not a full lap' };

/** 310 gives `+0.31 s`. */
export function formatDeltaSec(deltaMs, digitCount = 2) {
  return `${formatSigned(deltaMs / 1000, digitCount)} s`;
}

export function formatCornerTitle({ number, name }) {
  return name ? `Turn ${number} · ${name}` : `Turn ${number}`;
}

/** Green for time gained, amber and red for time lost, and neutral within the noise. */
export function getDeltaTone(deltaMs) {
  if (Math.abs(deltaMs) < SMALL_DELTA_MS) {
    return 'neutral';
  }
  if (deltaMs < 0) {
    return 'success';
  }
  return deltaMs < LARGE_DELTA_MS ? 'warning' : 'danger';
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
