import { formatDecimal } from '@outlap/domain/units';

export const RATING_BADGES = {
  overRev: { label: 'Over-rev', icon: 'warning-outline', tone: 'danger' },
  bestFit: { label: 'Best fit', icon: 'checkmark', tone: 'success' },
  fits: { label: 'Fits', icon: 'checkmark', tone: 'success' },
  lowMargin: { label: 'No margin', tone: 'warning' },
  long: { label: 'Long', tone: 'neutral' },
  incomplete: { label: 'Incomplete', tone: 'warning' },
};

/** What to correct for each result of findInvalidGearingInput, and in which panel. */
export const INVALID_INPUTS = {
  tireCircumferenceM: {
    panel: 'shared',
    message: 'Enter a tire circumference from 1.0 to 3.0\u00a0m.',
  },
  revLimit: { panel: 'shared', message: 'Enter the rev limit.' },
  shiftRpm: { panel: 'shared', message: 'Enter an upshift rpm above zero, or leave it empty.' },
  finalDrive: { panel: 'candidate', message: 'Enter the final drive, or both sprockets.' },
  primaryRatio: {
    panel: 'candidate',
    message: 'Enter a primary gear above zero, or leave it empty.',
  },
  gearRatios: {
    panel: 'candidate',
    message: 'Enter every gear’s ratio, each smaller than the last.',
  },
};

/** 3.9 gives `3.90`, and 3.857 gives `3.857`. */
export const formatRatio = (ratio) => formatDecimal(ratio, 3).replace(/0$/, '');

export function formatDrive({ gearing, teeth }) {
  return teeth ? teeth.join('/') : gearing.finalDrive > 0 && formatRatio(gearing.finalDrive);
}

export const formatSeconds = (durationMs) => `${formatDecimal(durationMs / 1000, 1)} s`;
