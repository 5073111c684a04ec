import assert from 'node:assert/strict';
import { test } from 'node:test';
import { numberSessionLaps } from '@outlap/domain/analysis';

const FILES = {
  morning: { startedAt: '2027-05-15T07:00:00.000Z', createdAt: '2027-05-15T12:05:00.000Z' },
  noon: { startedAt: '2027-05-15T11:00:00.000Z', createdAt: '2027-05-15T12:00:00.000Z' },
  undated: { startedAt: null, createdAt: '2027-05-15T12:10:00.000Z' },
};

function listNumbers(numbersByFileId) {
  const laps = Object.entries(numbersByFileId).flatMap(([telemetryFileId, numbers]) =>
    numbers.map((number) => ({ telemetryFileId, number })),
  );
  return numberSessionLaps(laps, (fileId) => FILES[fileId]).map(
    ({ lap, number }) => `${lap.telemetryFileId} ${number}`,
  );
}

test('the laps of a later recording continue the numbers of the earlier one', () => {
  assert.deepEqual(listNumbers({ noon: [2, 1], morning: [1, 2] }), [
    'morning 1',
    'morning 2',
    'noon 3',
    'noon 4',
  ]);
});

test('a file without a recording time is ordered by when it was added', () => {
  assert.deepEqual(listNumbers({ undated: [1], noon: [1] }), ['noon 1', 'undated 2']);
});

test('laps that moved to another run keep the numbers of their file', () => {
  assert.deepEqual(listNumbers({ noon: [4, 5] }), ['noon 4', 'noon 5']);
});
