import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findMainComplaint, listBalanceChanges, summarizeBalance } from '@outlap/domain/debrief';

function createRatedCorners(...entries) {
  return entries.map(([speedClass, midBalance], index) => ({
    number: index + 1,
    speedClass,
    rating: { entryBalance: null, midBalance, exitBalance: null },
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

test('the main complaint is the strongest of one speed class and phase', () => {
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

function listChangedNumbers(previousBalances, balances) {
  const toCorners = (values) => createRatedCorners(...values.map((value) => ['slow', value]));
  return listBalanceChanges(toCorners(previousBalances), toCorners(balances)).map(
    ({ corner }) => corner.number,
  );
}

test('the largest balance change comes first', () => {
  assert.deepEqual(listChangedNumbers([-1, 2, -2], [0, 2, 1]), [3, 1]);
});

test('a phase that only one run rated is no balance change', () => {
  assert.deepEqual(listChangedNumbers([null, 2], [-3, null]), []);
});
