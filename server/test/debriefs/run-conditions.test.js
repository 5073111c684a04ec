import assert from 'node:assert/strict';
import { test } from 'node:test';
import { compareRunConditions, getRunConditions } from '@outlap/domain/debrief';

function listSignificantNames(previousDebrief, debrief) {
  const conditions = [previousDebrief, debrief].map((values) =>
    getRunConditions(undefined, values),
  );
  return compareRunConditions(...conditions)
    .filter(({ isSignificant }) => isSignificant)
    .map(({ name }) => name);
}

test('the sheet’s reading replaces the debrief’s', () => {
  const sheet = { sections: { build: { fuelStart: 0 } } };

  const conditions = getRunConditions(sheet, { fuelLiters: 40, airTemperatureC: 18 });

  assert.deepEqual([conditions.fuelLiters, conditions.airTemperatureC], [0, 18]);
});

test('a difference of 10 L of fuel is significant', () => {
  assert.deepEqual(listSignificantNames({ fuelLiters: 50 }, { fuelLiters: 40 }), ['fuelLiters']);
});

test('a difference of 4 °C in the air is not significant', () => {
  assert.deepEqual(listSignificantNames({ airTemperatureC: 18 }, { airTemperatureC: 22 }), []);
});

test('another tire set is significant', () => {
  assert.deepEqual(listSignificantNames({ tireSet: 'Set 2' }, { tireSet: 'Set 3' }), ['tireSet']);
});

test('a value recorded for only one run is not significant', () => {
  assert.deepEqual(listSignificantNames({}, { fuelLiters: 40 }), []);
});
