import { PHASES } from './choices.js';

const SPEED_CLASSES = ['slow', 'medium', 'fast'];

const sumMagnitudes = (values) => values.reduce((sum, value) => sum + Math.abs(value), 0);

function listBalances(corners, phase) {
  return corners.map(({ rating }) => rating[`${phase}Balance`]).filter((value) => value !== null);
}

/**
 * Returns `{ tendency, severity, cornerCount }`, or null when nothing is rated. Opposite ratings
 * are `mixed`, never averaged; `severity` is the mean magnitude of the `cornerCount` affected corners.
 */
function summarizePhase(balances) {
  if (balances.length === 0) {
    return null;
  }
  const affected = balances.filter((value) => value !== 0);
  if (affected.length === 0) {
    return { tendency: 'neutral', severity: 0, cornerCount: balances.length };
  }
  const tendencies = new Set(affected.map((value) => (value < 0 ? 'understeer' : 'oversteer')));
  return {
    tendency: tendencies.size > 1 ? 'mixed' : [...tendencies][0],
    severity: sumMagnitudes(affected) / affected.length,
    cornerCount: affected.length,
  };
}

function groupBySpeedClass(corners) {
  return SPEED_CLASSES.map((speedClass) => ({
    speedClass,
    corners: corners.filter((corner) => corner.speedClass === speedClass),
  }));
}

/** Returns `{ speedClass, entry, mid, exit }` for `all` corners and each rated speed class. */
export function summarizeBalance(corners) {
  return [{ speedClass: 'all', corners }, ...groupBySpeedClass(corners)]
    .map((group) => ({
      speedClass: group.speedClass,
      ...Object.fromEntries(
        PHASES.map((phase) => [phase, summarizePhase(listBalances(group.corners, phase))]),
      ),
    }))
    .filter((row) => PHASES.some((phase) => row[phase]));
}

/**
 * Returns the strongest complaint as `{ speedClass, phase, tendency, cornerNumbers }`, or undefined
 * without one. `speedClass` is `all` when no corner has a class.
 */
export function findMainComplaint(corners) {
  const hasSpeedClasses = corners.some((corner) => corner.speedClass);
  const groups = hasSpeedClasses ? groupBySpeedClass(corners) : [{ speedClass: 'all', corners }];
  const complaints = groups.flatMap((group) =>
    PHASES.flatMap((phase) =>
      Object.entries({ understeer: -1, oversteer: 1 }).map(([tendency, sign]) => {
        const affected = group.corners.filter(({ rating }) => rating[`${phase}Balance`] * sign > 0);
        return {
          speedClass: group.speedClass,
          phase,
          tendency,
          cornerNumbers: affected.map((corner) => corner.number),
          weight: sumMagnitudes(listBalances(affected, phase)),
        };
      }),
    ),
  );
  const { weight, ...complaint } = complaints.sort((a, b) => b.weight - a.weight)[0];
  return weight > 0 ? complaint : undefined;
}

/**
 * Returns `{ corner, phase, previousBalance, balance }` for each phase that both runs rated, and
 * rated differently. The largest change comes first.
 */
export function listBalanceChanges(previousCorners, corners) {
  const getChangeSize = ({ previousBalance, balance }) => Math.abs(balance - previousBalance);
  return corners
    .flatMap((corner) => {
      const previousRating = previousCorners.find(({ number }) => number === corner.number)?.rating;
      return PHASES.map((phase) => ({
        corner,
        phase,
        previousBalance: previousRating?.[`${phase}Balance`] ?? null,
        balance: corner.rating[`${phase}Balance`],
      }));
    })
    .filter((change) => change.previousBalance !== null && change.balance !== null)
    .filter((change) => getChangeSize(change) > 0)
    .sort((a, b) => getChangeSize(b) - getChangeSize(a));
}
