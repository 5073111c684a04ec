import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  formatFieldNumber,
  formatPathValue,
  getCatalogField,
  getPathLabel,
  parseFieldNumber,
  SETUP_FIELDS,
  snapToKnownValue,
  stepFieldNumber,
} from '@outlap/domain/setup';
import { formatQuantity, parseDecimal, UNIT_PREFERENCES } from '@outlap/domain/units';

const IMPERIAL = Object.fromEntries(
  Object.entries(UNIT_PREFERENCES).map(([preference, values]) => [preference, values[1]]),
);
const COLD_PRESSURE = getCatalogField('tires.coldPressure.fl');
const NUMBER_FIELDS = SETUP_FIELDS.filter((field) => field.type === 'number');

for (const [value, quantity, expectedText] of [
  [1.6, 'pressure', '23.2 psi'],
  [25.4, 'length', '1.00 in'],
  [100, 'mass', '220 lb'],
  [20, 'temperature', '68 °F'],
  [10, 'temperatureDifference', '18 °F'],
  [180, 'speed', '112 mph'],
  [100, 'springRate', '571 lb/in'],
  [100, 'torque', '74 lb·ft'],
  [50, 'volume', '13.2 gal'],
]) {
  test(`a stored ${quantity} of ${value} is ${expectedText}`, () => {
    assert.equal(formatQuantity(value, quantity, IMPERIAL), expectedText);
  });
}

for (const [text, expectedValue] of [
  ['1,7', 1.7],
  [' 1.7 ', 1.7],
  [',5', 0.5],
  ['−3.2', -3.2],
  ['-0', 0],
  ['', null],
  ['1.2.3', NaN],
  ['1e3', NaN],
  ['-', NaN],
]) {
  test(`the text "${text}" is read as ${expectedValue}`, () => {
    assert.equal(parseDecimal(text), expectedValue);
  });
}

test('a separator in a rev limit groups thousands', () => {
  assert.equal(parseFieldNumber(getCatalogField('gearing.revLimit'), '7,800'), 7800);
});

test('a comma in a gear ratio is a decimal comma', () => {
  assert.equal(parseFieldNumber(getCatalogField('gearing.ratios.gear4'), '1,350'), 1.35);
});

test('a typed value keeps decimals finer than the step', () => {
  assert.equal(formatFieldNumber(COLD_PRESSURE, 1.655), '1.655');
});

test('a step leaves no binary rounding error', () => {
  assert.equal(stepFieldNumber(COLD_PRESSURE, 1.6, 1), 1.61);
});

test('retyping the displayed text of any field keeps the stored value', () => {
  for (const field of NUMBER_FIELDS) {
    const storedValue = field.min + 7 * field.step;
    const text = formatFieldNumber(field, storedValue, IMPERIAL);

    const typedValue = parseFieldNumber(field, text, IMPERIAL);

    assert.equal(snapToKnownValue(field, typedValue, [storedValue], IMPERIAL), storedValue);
  }
});

test('a step up and down in psi returns to the stored bar value', () => {
  const raisedValue = stepFieldNumber(COLD_PRESSURE, 1.6, 1, IMPERIAL);

  const loweredValue = stepFieldNumber(COLD_PRESSURE, raisedValue, -1, IMPERIAL);

  assert.equal(snapToKnownValue(COLD_PRESSURE, loweredValue, [1.6], IMPERIAL), 1.6);
});

test('every step changes the displayed text, in both unit systems', () => {
  for (const units of [undefined, IMPERIAL]) {
    for (const field of NUMBER_FIELDS) {
      const texts = [field.max, stepFieldNumber(field, field.max, -1, units)].map((value) =>
        formatFieldNumber(field, value, units),
      );

      assert.notEqual(texts[0], texts[1], field.path);
    }
  }
});

test('a label names the axle first and the wheel last', () => {
  const paths = ['suspension.antiRollBarPosition.front', 'tires.coldPressure.fl'];

  assert.deepEqual(
    paths.map((path) => getPathLabel(path)),
    ['Front anti-roll bar', 'Cold pressure FL'],
  );
});

test('a path from a newer app is labelled with words', () => {
  assert.equal(getPathLabel('chassis.diffuserAngle'), 'Diffuser angle');
});

test('a negative angle has a minus sign and no space before its degree sign', () => {
  assert.equal(formatPathValue('suspension.camber.fl', -3.4), '−3.4°');
});
