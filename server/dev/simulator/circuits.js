import { createProjection } from '@outlap/domain/analysis';

export const STEP_M = 1;

// Each turn is `[x, y, radius]` in meters: the meeting point of two straights, and the arc that
// joins them. The start line is at the origin, and the first straight runs east.
const CIRCUITS = {
  lakeside: {
    name: 'Lakeside Circuit',
    latitude: 50.412,
    longitude: 9.218,
    turns: [
      [660, 0, 48],
      [630, 170, 70],
      [330, 190, 42],
      [400, 360, 120],
      [800, 440, 30],
      [250, 540, 130],
      [60, 190, 45],
      [-200, 440, 58],
      [-290, 0, 75],
    ],
  },
  hillcrest: {
    name: 'Hillcrest Raceway',
    latitude: 47.934,
    longitude: 12.641,
    turns: [
      [620, 0, 35],
      [520, -210, 110],
      [700, -420, 65],
      [470, -620, 90],
      [240, -330, 40],
      [60, -420, 60],
      [-60, -680, 50],
      [-560, -500, 24],
      [-250, -300, 85],
      [-430, 0, 62],
    ],
  },
};

function createArc(previous, [x, y, radiusM], next) {
  const entryHeading = Math.atan2(y - previous[1], x - previous[0]);
  const turn = Math.atan2(next[1] - y, next[0] - x) - entryHeading;
  const angle = Math.atan2(Math.sin(turn), Math.cos(turn));
  const tangentM = radiusM * Math.tan(Math.abs(angle) / 2);
  const entry = [x - tangentM * Math.cos(entryHeading), y - tangentM * Math.sin(entryHeading)];
  return { entry, heading: entryHeading, angle, lengthM: radiusM * Math.abs(angle) };
}

function listPoints(turns) {
  const points = [];
  let [x, y] = [0, 0];
  function addSection({ heading, angle, lengthM }, turnIndex) {
    const stepCount = Math.round(lengthM / STEP_M);
    for (let step = 0; step < stepCount; step += 1) {
      const stepHeading = heading + (angle * (step + 0.5)) / stepCount;
      points.push({ x, y, heading: stepHeading, curvature: angle / lengthM, turnIndex });
      x += (lengthM / stepCount) * Math.cos(stepHeading);
      y += (lengthM / stepCount) * Math.sin(stepHeading);
    }
  }
  function addStraight([toX, toY], turnIndex) {
    const heading = Math.atan2(toY - y, toX - x);
    addSection({ heading, angle: 0, lengthM: Math.hypot(toX - x, toY - y) }, turnIndex);
  }

  turns.forEach((turn, index) => {
    const arc = createArc(turns.at(index - 1), turn, turns[(index + 1) % turns.length]);
    addStraight(arc.entry, index);
    addSection(arc, index);
  });
  addStraight([0, 0], 0);
  return points;
}

/** Returns a circuit's center line, one point a meter. `turnIndex` is the turn at or ahead of it. */
export function buildCircuit(key) {
  const { name, latitude, longitude, turns } = CIRCUITS[key];
  const projection = createProjection(latitude, longitude);
  return { name, projection, turnCount: turns.length, points: listPoints(turns) };
}
