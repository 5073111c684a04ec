import { v5 as createNameUuid } from 'uuid';

const FINDING_COUNT = 3;
const FINDINGS_NAMESPACE = '6d1c7a52-3f0b-4f6e-9a57-0c2f5b8e41d3';
// Smaller differences are within the noise of GPS.
const MIN_TIME_LOST_MS = 30;
const MIN_BRAKE_DIFFERENCE_M = 4;
const MIN_SPEED_DIFFERENCE_KPH = 1;

const roundIfSignificant = (value, minimum) => (Math.abs(value) >= minimum ? Math.round(value) : 0);

function describeCorner({ number, name, timeLostMs, bestPass, typicalPass }, index) {
  const hasBrakePoints = bestPass.brakeM !== null && typicalPass.brakeM !== null;
  const getSpeedGainKph = (field) =>
    roundIfSignificant(bestPass[field] - typicalPass[field], MIN_SPEED_DIFFERENCE_KPH);
  return {
    rank: index + 1,
    cornerNumber: number,
    cornerName: name,
    timeLostSec: Math.round(timeLostMs / 10) / 100,
    bestLapNumber: bestPass.lapNumber,
    brakeLaterM: hasBrakePoints
      ? roundIfSignificant(typicalPass.brakeM - bestPass.brakeM, MIN_BRAKE_DIFFERENCE_M)
      : 0,
    minSpeedKph: Math.round(bestPass.minSpeedKph),
    minSpeedGainKph: getSpeedGainKph('minSpeedKph'),
    exitSpeedGainKph: getSpeedGainKph('exitSpeedKph'),
  };
}

/**
 * Ranks the corners of summarizeCorners by the time that a typical lap loses there. Each finding
 * says what the driver's own best pass did differently; a difference within the noise is 0.
 */
export function extractFindings(corners) {
  return corners
    .filter((corner) => corner.timeLostMs >= MIN_TIME_LOST_MS)
    .sort((a, b) => b.timeLostMs - a.timeLostMs || a.number - b.number)
    .slice(0, FINDING_COUNT)
    .map(describeCorner);
}

/** Identifies the content of `findings`, so that a summary of other findings is never shown. */
export function getFindingsKey(findings) {
  return createNameUuid(JSON.stringify(findings), FINDINGS_NAMESPACE);
}
