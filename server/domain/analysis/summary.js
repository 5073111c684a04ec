import { formatQuantity } from '../units/index.js';

const MAX_SUMMARY_LENGTH = 1200;

const NUMBER_PATTERN = /\d+(?:[.,]\d+)?|\B\.\d+/g;
const CORNER_PATTERN =
  /\b(?:turns?|corners?|t)\s*(\d+(?:\s*(?:,|and|or|to|&|\/)\s*\d+\b(?![.,]\d))*)/gi;
const LAP_PATTERN = /\blap\s+(\d+)\b(?![.,]\d)/gi;
const MEASUREMENT_PATTERN =
  /(\d+(?:[.,]\d+)?|\B\.\d+)\s*(?:(km\/h|kph)|(m|meters?|metres?)|(s|secs?|seconds?))\b/gi;
// A quantity in words cannot be checked. One, two and three also count the findings themselves.
const SPELLED_NUMBER_PATTERN =
  /\b(?:four|five|six|seven|eight|nine|ten|eleven|twelve|\w+teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|hundred|half|tenths?|hundredths?|(?:turn|corner|lap) (?:one|two|three)|(?:one|two|three) (?:km|kph|met|sec)\w*)\b/i;

export function getCornerLabel({ number, name }) {
  return name ? `Turn ${number} (${name})` : `Turn ${number}`;
}

function joinClauses(clauses) {
  const lastClause = clauses.at(-1);
  return clauses.length > 1 ? `${clauses.slice(0, -1).join(', ')} and ${lastClause}` : lastClause;
}

/** Says what to do differently in one corner, in the reader's `units`. */
export function writeAdvice(finding, units) {
  const { brakeLaterM, minSpeedKph, minSpeedGainKph, exitSpeedGainKph, bestLapNumber } = finding;
  const formatSpeed = (speedKph) => formatQuantity(Math.abs(speedKph), 'speed', units);
  const brakeDistance = formatQuantity(Math.abs(brakeLaterM), 'distance', units);
  // Braking earlier or slowing more is advice only when it buys speed further on.
  const clauses = [
    brakeLaterM > 0 && `brake ${brakeDistance} later`,
    brakeLaterM < 0 &&
      (minSpeedGainKph > 0 || exitSpeedGainKph > 0) &&
      `brake ${brakeDistance} earlier`,
    minSpeedGainKph > 0 &&
      `carry ${formatSpeed(minSpeedGainKph)} more to the apex (${formatSpeed(minSpeedKph)})`,
    minSpeedGainKph < 0 &&
      exitSpeedGainKph > 0 &&
      `give up ${formatSpeed(minSpeedGainKph)} at the apex`,
    exitSpeedGainKph > 0 && `exit ${formatSpeed(exitSpeedGainKph)} faster`,
  ].filter(Boolean);

  if (clauses.length === 0) {
    return `Repeat lap ${bestLapNumber}, which was quickest here with ${formatSpeed(minSpeedKph)} at the apex.`;
  }
  const advice = joinClauses(clauses);
  return `${advice[0].toUpperCase()}${advice.slice(1)}, as on lap ${bestLapNumber}.`;
}

/** The rule-based summary: one paragraph per finding. */
export function writeSummary(findings, units) {
  return findings
    .map((finding) => {
      const label = getCornerLabel({ number: finding.cornerNumber, name: finding.cornerName });
      return `${label} costs ${finding.timeLostSec.toFixed(2)} s a lap. ${writeAdvice(finding, units)}`;
    })
    .join('\n');
}

const parseNumber = (text) => Number(text.replace(',', '.'));
const listNumbers = (text) => (text.match(NUMBER_PATTERN) ?? []).map(parseNumber);

function getMeasuredFields([, , speedUnit, distanceUnit]) {
  if (speedUnit) {
    return ['minSpeedKph', 'minSpeedGainKph', 'exitSpeedGainKph'];
  }
  return distanceUnit ? ['brakeLaterM'] : ['timeLostSec'];
}

/**
 * Tells whether a language model's `summary` stays within `findings`: it names one of their
 * corners, and every number in it is a corner, a lap or a measurement of theirs in the right unit.
 */
export function isSummaryGrounded(summary, findings) {
  if (summary.length > MAX_SUMMARY_LENGTH) {
    return false;
  }
  const isKnown = (fields, number) =>
    findings.some((finding) => fields.some((field) => Math.abs(finding[field]) === number));
  const removeKnown = (text, pattern, getFields) =>
    text.replace(pattern, (...match) =>
      listNumbers(match[1]).every((number) => isKnown(getFields(match), number)) ? ' ' : match[0],
    );

  const withoutMeasurements = removeKnown(summary, MEASUREMENT_PATTERN, getMeasuredFields);
  const withoutCorners = removeKnown(withoutMeasurements, CORNER_PATTERN, () => ['cornerNumber']);
  const withoutLaps = removeKnown(withoutCorners, LAP_PATTERN, () => ['bestLapNumber']);
  const remainder = findings
    .filter((finding) => finding.cornerName)
    .reduce((text, finding) => text.split(finding.cornerName).join(' '), withoutLaps);
  const namesCorner = withoutCorners !== withoutMeasurements;
  return namesCorner && !/\d/.test(remainder) && !SPELLED_NUMBER_PATTERN.test(remainder);
}
