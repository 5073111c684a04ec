import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  calculateColdPressureBar,
  calculateFuelUsedLiters,
  calculatePressureRiseBar,
  calculateRakeMm,
  calculateRunningCelsius,
  calculateTreadTemperatures,
  calculateWeights,
  getFinalDrive,
  listGearSpeeds,
  suggestColdPressures,
} from '@outlap/domain/setup';
import { assertRounded, createReader } from './support.js';

const CORNER_WEIGHTS = { fl: 310, fr: 300, rl: 345, rr: 325 };

const getValue = createReader({
  scales: { cornerWeight: CORNER_WEIGHTS },
  chassis: { rideHeight: { fl: 60, fr: 62, rl: 78, rr: 80 } },
  gearing: {
    tireCircumference: 1.9,
    finalDrive: 4,
    revLimit: 6000,
    ratios: { gear1: 3, gear2: 2.2, gear3: 1.7, gear4: 1.35, gear5: 1.15, gear6: 1 },
  },
  tires: {
    coldPressure: { fl: 1.6 },
    hotPressure: { fl: 2.05 },
    fillTemperature: 20,
    innerTemperature: { fl: 92 },
    middleTemperature: { fl: 88 },
    outerTemperature: { fl: 80 },
  },
});

const suggestPressures = (tires) =>
  suggestColdPressures(
    createReader({ tires: { targetHotPressure: { fl: 2 }, ...tires } }),
    getValue,
  );

test('corner weights give the total and the front, left and cross shares', () => {
  const weights = calculateWeights(getValue);

  assert.equal(weights.totalKg, 1280);
  assertRounded(weights.frontPercent, '47.66');
  assertRounded(weights.leftPercent, '51.17');
  assertRounded(weights.crossPercent, '50.39');
});

test('a total below the class minimum reports the shortfall', () => {
  const reader = createReader({ scales: { cornerWeight: CORNER_WEIGHTS, minimumWeight: 1300 } });

  assert.equal(calculateWeights(reader).underweightKg, 20);
});

test('a missing input gives no result instead of zero', () => {
  const reader = createReader({ scales: { cornerWeight: { fl: 310, fr: 300, rl: 345 } } });

  const results = [calculateWeights, calculateRakeMm, listGearSpeeds].map((calculateValue) =>
    calculateValue(reader),
  );

  assert.deepEqual(results, [null, null, null]);
});

test('rake is the mean rear minus the mean front ride height', () => {
  assert.equal(calculateRakeMm(getValue), 18);
});

for (const [fuelEnd, expectedLiters] of [
  [21, 34],
  [60, null],
  [null, null],
]) {
  test(`55 L at the start and ${fuelEnd} at the end give a fuel use of ${expectedLiters}`, () => {
    const reader = createReader({ build: { fuelStart: 55, fuelEnd } });

    assert.equal(calculateFuelUsedLiters(reader), expectedLiters);
  });
}

test('the overall ratio is gear × final drive', () => {
  assertRounded(listGearSpeeds(getValue)[3].overallRatio, '5.40');
});

test('each gear has its speed at the rev limit', () => {
  const speeds = listGearSpeeds(getValue).map((gear) => gear.speedKph.toFixed(1));

  assert.deepEqual(speeds, ['57.0', '77.7', '100.6', '126.7', '148.7', '171.0']);
});

test('an upshift from first gear at 6000 rpm drops to 4400', () => {
  assertRounded(listGearSpeeds(getValue)[0].rpmAfterUpshift, '4400');
});

test('sprockets replace the typed final drive', () => {
  const reader = createReader({ gearing: { finalDrive: 4, driveTeeth: 10, drivenTeeth: 78 } });

  assert.equal(getFinalDrive(reader), 7.8);
});

test('the pressure rise is hot minus cold', () => {
  assertRounded(calculatePressureRiseBar(getValue, 'fl'), '0.45');
});

test('the pressure rise includes what was let out', () => {
  const tires = { coldPressure: { fl: 1.6 }, hotPressure: { fl: 2 }, bleedPressure: { fl: 0.1 } };

  assertRounded(calculatePressureRiseBar(createReader({ tires }), 'fl'), '0.50');
});

test('tread temperatures give the spread and the center offset', () => {
  assert.deepEqual(calculateTreadTemperatures(getValue, 'fl'), { spread: 12, centerOffset: 2 });
});

test('the cold pressure follows absolute pressure and temperature', () => {
  const coldBar = calculateColdPressureBar({
    targetHotBar: 2,
    fillCelsius: 20,
    runningCelsius: 80,
  });

  assertRounded(coldBar, '1.488');
});

test('a rise from 1.60 to 2.05 bar, filled at 20 °C, implies 70.5 °C', () => {
  assertRounded(calculateRunningCelsius({ coldBar: 1.6, riseBar: 0.45, fillCelsius: 20 }), '70.5');
});

test('an earlier run suggests 1.557 bar at the same fill temperature', () => {
  assertRounded(suggestPressures({ fillTemperature: 20 }).pressures[0].coldBar, '1.557');
});

test('an earlier run suggests 1.470 bar when the tires are 10 °C colder', () => {
  assertRounded(suggestPressures({ fillTemperature: 10 }).pressures[0].coldBar, '1.470');
});

test('without a fill temperature, the suggestion assumes that of the earlier run', () => {
  const suggestion = suggestPressures({});

  assertRounded(suggestion.pressures[0].coldBar, '1.557');
  assert.equal(suggestion.fillDifferenceCelsius, null);
});
