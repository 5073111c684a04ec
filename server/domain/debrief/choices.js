export const TRACK_CONDITIONS = ['dry', 'damp', 'wet'];
export const WIND_LEVELS = ['calm', 'breezy', 'strong'];
export const TRAFFIC_LEVELS = ['clear', 'some', 'heavy'];
export const BALANCE_TRENDS = ['moreUndersteer', 'stable', 'moreOversteer'];
export const LIMITATIONS = [
  'understeer',
  'oversteer',
  'braking',
  'traction',
  'curbs',
  'tires',
  'topSpeed',
  'driving',
];
export const VERDICTS = ['better', 'same', 'worse', 'unsure'];
export const DECISIONS = ['keep', 'revert'];

export const PHASES = ['entry', 'mid', 'exit'];
export const DRIVER_INPUTS = ['braking', 'releasing', 'coasting', 'onPower'];
export const CORNER_TAGS = ['hasLockUp', 'hasWheelspin', 'hasBottoming', 'hasSnap'];

/** Balance runs from −MAX_BALANCE (understeer) through 0 to +MAX_BALANCE (oversteer). */
export const MAX_BALANCE = 3;
export const MAX_CORNER_COUNT = 200;

export const ACTION_KINDS = ['setup', 'repair', 'driving'];
export const MAX_DRIVING_GOAL_COUNT = 3;
