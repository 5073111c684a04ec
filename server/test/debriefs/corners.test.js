import assert from 'node:assert/strict';
import { test } from 'node:test';
import { analyzeLog, listCorners, runSteps } from '@outlap/domain/analysis';
import {
  findMainComplaint,
  getCornerAnchor,
  getRatingId,
  listDebriefCorners,
  summarizeBalance,
} from '@outlap/domain/debrief';
import { getEntity } from '@outlap/domain/entities';
import { simulateLog } from '../../dev/simulator/index.js';

const { layout } = runSteps(analyzeLog(simulateLog({ lapCount: 2 }), { layouts: [] }));

const createRating = (values) => ({ ...getEntity('cornerRating').defaults, ...values });
const listRatedNumbers = (corners) =>
  corners.filter(({ isRated }) => isRated).map(({ number }) => number);
const listCornersWith = (ratings, options) =>
  listDebriefCorners({ cornerCount: 3, notes: [], ratings: ratings.map(createRating), ...options });

test('a rating follows its corner when the start line moves past Turn 1', () => {
  const [firstCorner, secondCorner, thirdCorner] = listCorners(layout);
  const movedLayout = {
    ...layout,
    startM: layout.startM + (firstCorner.apexM + secondCorner.apexM) / 2,
  };

  const corners = listCornersWith([{ ...getCornerAnchor(thirdCorner), midBalance: -2 }], {
    layout: movedLayout,
  });

  assert.deepEqual(listRatedNumbers(corners), [2]);
});

test('a rating given before any telemetry goes to the corner with its number', () => {
  assert.deepEqual(
    listRatedNumbers(listCornersWith([{ corner: 5, midBalance: 1 }], { layout })),
    [5],
  );
});

test('a rated corner beyond the corner count stays listed', () => {
  const corners = listCornersWith([{ corner: 12, midBalance: 1 }]);

  assert.deepEqual(
    corners.map(({ number }) => number),
    [1, 2, 3, 12],
  );
});

test('two records of one corner combine, with the later answer first', () => {
  const [{ rating }] = listCornersWith([
    { corner: 1, entryBalance: 1, midBalance: 1, updatedAt: '2027-05-15T10:00:00.000Z' },
    { corner: 1, midBalance: -2, updatedAt: '2027-05-15T10:05:00.000Z' },
  ]);

  assert.deepEqual([rating.entryBalance, rating.midBalance, rating.exitBalance], [1, -2, null]);
});

test('corners that had the same number at different positions get different rating IDs', () => {
  const ids = [50.1, 50.2].map((lat) => getRatingId('session', { corner: 3, lat, lon: 7 }));

  assert.notEqual(ids[0], ids[1]);
});

function createRatedCorners(...entries) {
  return entries.map(([speedClass, midBalance], index) => ({
    number: index + 1,
    speedClass,
    rating: createRating({ midBalance }),
  }));
}

test('strong understeer and strong oversteer are mixed, never neutral', () => {
  const [allCorners] = summarizeBalance(createRatedCorners(['slow', -3], ['fast', 3]));

  assert.deepEqual(allCorners.mid, { tendency: 'mixed', severity: 3, cornerCount: 2 });
});

test('the summary separates slow corners from fast ones', () => {
  const rows = summarizeBalance(
    createRatedCorners(['slow', -2], ['slow', -1], ['slow', 0], ['fast', 1]),
  );

  assert.deepEqual(
    rows.slice(1).map(({ speedClass, mid }) => [speedClass, mid.tendency, mid.severity]),
    [
      ['slow', 'understeer', 1.5],
      ['fast', 'oversteer', 1],
    ],
  );
});

test('the main complaint is the heaviest of one speed class and phase', () => {
  const complaint = findMainComplaint(createRatedCorners(['slow', -2], ['fast', 3], ['slow', -2]));

  assert.deepEqual(complaint, {
    speedClass: 'slow',
    phase: 'mid',
    tendency: 'understeer',
    cornerNumbers: [1, 3],
  });
});

test('a neutral car has no complaint', () => {
  assert.equal(findMainComplaint(createRatedCorners(['slow', 0], ['fast', null])), undefined);
});
