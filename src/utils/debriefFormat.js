import { CORNER_TAGS, PHASES } from '@outlap/domain/debrief';
import { formatQuantity } from '@outlap/domain/units';
import {
  CONDITION_QUESTIONS,
  CORNER_TAG_LABELS,
  DECISION_QUESTION,
  DRIVER_INPUT_LABELS,
  HANDLING_QUESTIONS,
  LIMITATION_QUESTION,
  PHASE_LABELS,
  PHASE_PHRASES,
  RUN_CONDITION_FIELDS,
  TENDENCY_LABELS,
  VERDICT_QUESTION,
} from '../config/debriefLabels';
import { getSessionName } from '../config/labels';
import { formatCount, formatDuration, joinParts } from './format';

export const MIN_SIGNIFICANT_DELTA_MS = 50;

const TONES_BY_DELTA_SIGN = { '-1': 'success', 0: 'neutral', 1: 'danger' };
const ADVICE_BY_SPEED_CLASS = {
  slow: 'In slow corners, that points to mechanical settings.',
  fast: 'In fast corners, that points to aerodynamics.',
};

export function getTendency(balance) {
  if (balance === 0) {
    return 'neutral';
  }
  return balance < 0 ? 'understeer' : 'oversteer';
}

/** −2 gives `Understeer 2`. */
export function formatBalance(balance) {
  return [TENDENCY_LABELS[getTendency(balance)], Math.abs(balance)].filter(Boolean).join(' ');
}

/** Returns `{ label, text, tone }` for an entry of listBalanceChanges. Nearer to neutral is green. */
export function formatBalanceChange({ corner, phase, previousBalance, balance }) {
  const magnitudeDelta = Math.abs(balance) - Math.abs(previousBalance);
  const isSameTendency = getTendency(balance) === getTendency(previousBalance);
  return {
    label: `Turn ${corner.number} ${PHASE_LABELS[phase].toLowerCase()}`,
    text: `${formatBalance(previousBalance)} → ${isSameTendency ? Math.abs(balance) : formatBalance(balance)}`,
    tone: TONES_BY_DELTA_SIGN[Math.sign(magnitudeDelta)],
  };
}

/** Describes a corner rating's tags, driver inputs and confidence. */
export function formatRatingDetails(rating) {
  const inputs = PHASES.filter((phase) => rating[`${phase}Input`]).map(
    (phase) =>
      `${PHASE_LABELS[phase]}: ${DRIVER_INPUT_LABELS[rating[`${phase}Input`]].toLowerCase()}`,
  );
  return joinParts(
    ...CORNER_TAGS.filter((tag) => rating[tag]).map((tag) => CORNER_TAG_LABELS[tag]),
    ...inputs,
    rating.confidence && `Confidence ${rating.confidence} of 5`,
  );
}

export function formatComplaint({ speedClass, phase, tendency, cornerNumbers }) {
  const turns = `${cornerNumbers.length === 1 ? 'Turn' : 'Turns'} ${cornerNumbers.join(', ')}`;
  const complaint = `${TENDENCY_LABELS[tendency]} ${PHASE_PHRASES[phase]} in ${turns}.`;
  return [complaint, ADVICE_BY_SPEED_CLASS[speedClass]].filter(Boolean).join(' ');
}

/** Returns `{ label, text }` for each answered question on conditions and handling. */
export function listAnswers(debrief) {
  return [LIMITATION_QUESTION, ...HANDLING_QUESTIONS, ...CONDITION_QUESTIONS]
    .filter(({ field }) => debrief?.[field])
    .map(({ field, label, choices }) => ({
      label,
      text: choices ? choices[debrief[field]] : `${debrief[field]} of 5`,
    }));
}

export function formatVerdict(debrief) {
  return joinParts(
    VERDICT_QUESTION.choices[debrief?.verdict],
    DECISION_QUESTION.choices[debrief?.decision],
  );
}

function formatRunCondition(name, value, units) {
  const { quantity, choices } = RUN_CONDITION_FIELDS[name];
  if (value === null) {
    return '–';
  }
  return quantity ? formatQuantity(value, quantity, units) : (choices?.[value] ?? String(value));
}

/** Returns `{ label, text }` for each of the `names` that `conditions` has a value for. */
export function listRunConditions(conditions, units, names = Object.keys(conditions)) {
  return names
    .filter((name) => conditions[name] !== null)
    .map((name) => ({
      label: RUN_CONDITION_FIELDS[name].label,
      text: formatRunCondition(name, conditions[name], units),
    }));
}

export function formatConditionChange({ name, previousValue, value }, units) {
  const texts = [previousValue, value].map((runValue) => formatRunCondition(name, runValue, units));
  return [...new Set(texts)].join(' → ');
}

/** Green for time gained, red for time lost, and neutral within the scatter of GPS timing. */
export function getDeltaTone(deltaMs) {
  if (Math.abs(deltaMs) < MIN_SIGNIFICANT_DELTA_MS) {
    return 'neutral';
  }
  return deltaMs < 0 ? 'success' : 'danger';
}

/** Names what else differed between the two runs of `comparison`, or returns undefined. */
export function formatComparisonCaveat({ hasOtherDriver, conditions }) {
  const names = conditions
    .filter((condition) => condition.isSignificant)
    .map(({ name }) => RUN_CONDITION_FIELDS[name].label);
  const list = [hasOtherDriver && 'driver', ...names].filter(Boolean).join(', ').toLowerCase();
  return list ? `Also different: ${list}. That can outweigh a setup change.` : undefined;
}

/** `setupFormat` comes from useSetupFormat. */
export function formatSetupChange({ path, oldValue, newValue }, { getLabel, formatValue }) {
  const oldText = formatValue(path, oldValue, { hasSymbol: newValue === null });
  return `${getLabel(path)}: ${oldText} → ${formatValue(path, newValue)}`;
}

/** Returns the text of the action item that undoes a setup change. */
export function formatRevertText({ path, oldValue, newValue }, setupFormat) {
  return `Revert ${formatSetupChange({ path, oldValue: newValue, newValue: oldValue }, setupFormat)}`;
}

export const formatDueSession = (session) =>
  session ? getSessionName(session) : 'the next session';

export function formatClipMarker({ label, inMs, outMs }) {
  return `${label || 'Clip'} ${formatDuration(inMs / 1000)}–${formatDuration(outMs / 1000)}`;
}

/** Returns `{ tendency, text, detail }` for a phase of summarizeBalance. `text` is its severity. */
export function formatPhaseSummary({ tendency, severity, cornerCount }) {
  const hasSeverity = tendency === 'understeer' || tendency === 'oversteer';
  const text = hasSeverity ? String(Number(severity.toFixed(1))) : '';
  return { tendency, text, detail: formatCount(cornerCount, 'turn') };
}

/** Says why `comparison` has no lap time difference. */
export function formatMissingLaps({ isOtherTrack }) {
  return isOtherTrack
    ? 'That run was on another track, so the lap times don’t compare.'
    : 'Lap times compare once both runs have logger data.';
}
