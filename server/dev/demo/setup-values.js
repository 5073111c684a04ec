import { SIMULATED_CAR } from '../simulator/index.js';

const { gearRatios, finalDrive, tireCircumferenceM, revLimit } = SIMULATED_CAR;

const toWheels = (fl, fr, rl, rr) => ({ fl, fr, rl, rr });
const toPairs = (front, rear) => toWheels(front, front, rear, rear);

/** `formatDate(dayOffset)` returns the date that many days from today. */
export function createDrySections(carIndex, formatDate) {
  const extraKg = carIndex * 38;
  return {
    build: {
      fuelType: '102 RON',
      engineMap: 3,
      tractionControl: 4,
      absLevel: 5,
      engineId: ['MDG-40271', 'S58-11872'][carIndex],
      gearboxId: ['PDK-0912', 'ZF-7731'][carIndex],
      engineHours: [41.5, 63.2][carIndex],
      brakePad: { front: 'RSL 29', rear: 'RSL 29' },
      brakeDisc: { front: 'Steel 380', rear: 'Steel 355' },
    },
    chassis: {
      rideHeight: toPairs(60 + 8 * carIndex, 78),
      wingAngle: { rear: 7 },
      gurneyHeight: { rear: 10 },
      splitterHeight: 62,
      brakeBias: 58.5,
      radiatorBlanking: 10,
      brakeDuctBlanking: { front: 25, rear: 50 },
      wheelbase: [2482, 2857][carIndex],
    },
    gearing: {
      finalDrive,
      revLimit,
      shiftRpm: 7550,
      tireCircumference: tireCircumferenceM,
      gearCount: gearRatios.length,
      ratios: Object.fromEntries(gearRatios.map((ratio, index) => [`gear${index + 1}`, ratio])),
      differentialPreload: 80,
      powerRampAngle: 45,
      coastRampAngle: 60,
    },
    suspension: {
      antiRollBarPosition: { front: 5, rear: 3 },
      camber: toPairs(-3.4, -2.8),
      toe: toPairs(-1, 1.5),
      caster: { fl: 8.2, fr: 8.2 },
      springRate: toPairs(140, 150),
      bumpLowSpeed: toPairs(8, 10),
      bumpHighSpeed: toPairs(12, 12),
      reboundLowSpeed: toPairs(9, 11),
      reboundHighSpeed: toPairs(10, 10),
    },
    tires: {
      compound: 'Medium',
      size: { front: '265/645-18', rear: '305/680-18' },
      rimDiameter: { front: 18, rear: 18 },
      coldPressure: toPairs(1.6, 1.55),
      targetHotPressure: toPairs(2, 2),
    },
    scales: {
      cornerWeight: toWheels(310 + extraKg, 306 + extraKg, 391, 384),
      weighedAt: `${formatDate(-30)}T09:00:00.000Z`,
      includesDriver: true,
      driverWeight: [78, 64][carIndex],
      fuelVolume: 30,
      ballastWeight: 15,
      ballastPosition: 'Footwell',
      minimumWeight: 1380,
      targetCrossPercent: 50,
    },
    safety: {
      wheelTorque: 160,
      harnessExpiry: formatDate([700, 40][carIndex]),
      seatExpiry: formatDate(1100),
      fuelCellExpiry: formatDate(900),
      extinguisherExpiry: formatDate([45, 400][carIndex]),
    },
  };
}

export const WET_VALUES = {
  'tires.compound': 'Wet',
  'tires.coldPressure': toPairs(1.8, 1.75),
  'suspension.antiRollBarPosition': { front: 1, rear: 0 },
  'chassis.rideHeight': toPairs(66, 84),
  'chassis.wingAngle.rear': 11,
  'chassis.brakeBias': 56,
  'build.tractionControl': 8,
  'build.absLevel': 9,
};

/** Each session's settings by the reason for them, in timetable order. */
export const CHANGES_BY_EVENT = {
  past: [
    {},
    { 'Outer edges running hot': { 'suspension.camber': { fl: -3.6, fr: -3.6 } } },
    { 'More speed on the straight': { 'chassis.wingAngle.rear': 6 } },
    { 'Protect the rears over a stint': { 'suspension.toe': { rl: 2, rr: 2 } } },
  ],
  live: [
    {},
    {
      'Locking the fronts into T1': { 'chassis.brakeBias': 57.5 },
      'Wheelspin out of the hairpin': { 'gearing.differentialPreload': 100 },
    },
    {
      'Understeer in T3': { 'suspension.antiRollBarPosition.front': 3 },
      'More rake for turn-in': { 'chassis.rideHeight': { rl: 80, rr: 80 } },
      'Fronts were under target': { 'tires.coldPressure': { fl: 1.66, fr: 1.66 } },
    },
  ],
};

export function createReadingsBefore(runIndex) {
  return {
    'tires.setId': `Set ${runIndex + 2}`,
    'tires.heatCycles': runIndex === 0 ? 2 : 0,
    'tires.airTemperature': 16 + 3 * runIndex,
    'tires.trackTemperature': 22 + 5 * runIndex,
    'build.fuelStart': [55, 50, 22, 40][runIndex],
  };
}

export function createReadingsAfter(runIndex) {
  const offsetTemperatures = (...temperatures) =>
    toWheels(...temperatures.map((value) => value + runIndex));
  return {
    'tires.hotPressure': toWheels(1.94, 1.93, (199 + runIndex) / 100, 1.98),
    'tires.innerTemperature': offsetTemperatures(94, 88, 84, 83),
    'tires.middleTemperature': offsetTemperatures(87, 83, 81, 80),
    'tires.outerTemperature': offsetTemperatures(82, 78, 77, 75),
    'build.fuelEnd': [35.5, 30, 10, 12.5][runIndex],
    'safety.padThickness': toPairs(21 - runIndex, 22 - runIndex / 2),
  };
}
