export const PHASE_LABELS = { entry: 'Entry', mid: 'Mid', exit: 'Exit' };
export const PHASE_PHRASES = { entry: 'on entry', mid: 'mid-corner', exit: 'on exit' };

export const DRIVER_INPUT_LABELS = {
  braking: 'Braking',
  releasing: 'Releasing',
  coasting: 'Coasting',
  onPower: 'On power',
};

export const CORNER_TAG_LABELS = {
  hasLockUp: 'Lock-up',
  hasWheelspin: 'Wheelspin',
  hasBottoming: 'Bottoming',
  hasSnap: 'Snap',
};

export const TENDENCY_LABELS = {
  understeer: 'Understeer',
  oversteer: 'Oversteer',
  neutral: 'Neutral',
  mixed: 'Mixed',
};

export const TENDENCY_TONES = {
  understeer: 'primary',
  oversteer: 'warning',
  neutral: 'success',
  mixed: 'danger',
};

export const SPEED_CLASS_LABELS = { all: 'All', slow: 'Slow', medium: 'Medium', fast: 'Fast' };

export const ACTION_KIND_LABELS = { setup: 'Setup', repair: 'Repair', driving: 'Driving' };

export const VERDICT_TONES = {
  better: 'success',
  same: 'neutral',
  worse: 'danger',
  unsure: 'neutral',
};

// A question has either `choices`, or the two `ends` of a score from 1 to 5.

export const CONDITION_QUESTIONS = [
  { field: 'trackCondition', label: 'Surface', choices: { dry: 'Dry', damp: 'Damp', wet: 'Wet' } },
  { field: 'grip', label: 'Grip', ends: ['low', 'high'] },
  { field: 'wind', label: 'Wind', choices: { calm: 'Calm', breezy: 'Breezy', strong: 'Strong' } },
  { field: 'traffic', label: 'Traffic', choices: { clear: 'Clear', some: 'Some', heavy: 'Heavy' } },
];

export const CONFIDENCE_QUESTION = {
  field: 'confidence',
  label: 'Confidence',
  ends: ['none', 'full'],
};

export const HANDLING_QUESTIONS = [
  CONFIDENCE_QUESTION,
  { field: 'brakingStability', label: 'Braking stability', ends: ['poor', 'great'] },
  { field: 'traction', label: 'Traction', ends: ['poor', 'great'] },
  { field: 'curbRiding', label: 'Curb riding', ends: ['poor', 'great'] },
  {
    field: 'balanceTrend',
    label: 'Balance over the run',
    choices: {
      moreUndersteer: 'More understeer',
      stable: 'Stable',
      moreOversteer: 'More oversteer',
    },
  },
];

export const LIMITATION_QUESTION = {
  field: 'limitation',
  label: 'Biggest limitation',
  choices: {
    understeer: 'Understeer',
    oversteer: 'Oversteer',
    braking: 'Braking',
    traction: 'Traction',
    curbs: 'Curbs',
    tires: 'Tires',
    topSpeed: 'Top speed',
    driving: 'My driving',
  },
};

export const VERDICT_QUESTION = {
  field: 'verdict',
  label: 'The car felt',
  choices: { better: 'Better', same: 'Same', worse: 'Worse', unsure: 'Unsure' },
};

export const DECISION_QUESTION = {
  field: 'decision',
  label: 'The setup, for the next run',
  choices: { keep: 'Keep it', revert: 'Revert it' },
};

/** `quantity` is a quantity of `@outlap/domain/units`. */
export const RUN_CONDITION_FIELDS = {
  trackCondition: { label: 'Surface', choices: CONDITION_QUESTIONS[0].choices },
  compound: { label: 'Compound' },
  tireSet: { label: 'Tire set', shortLabel: 'Tire set' },
  heatCycles: { label: 'Runs on the set' },
  fuelLiters: { label: 'Fuel', shortLabel: 'Fuel', quantity: 'volume' },
  airTemperatureC: { label: 'Air temperature', shortLabel: 'Air', quantity: 'temperature' },
  trackTemperatureC: { label: 'Track temperature', shortLabel: 'Track', quantity: 'temperature' },
};
