import assert from 'node:assert/strict';
import { test } from 'node:test';
import { analyzeLog, listCorners, runSteps } from '@outlap/domain/analysis';
import { getCornerAnchor, getRatingId, listDebriefCorners } from '@outlap/domain/debrief';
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
