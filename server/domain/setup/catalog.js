import { MAX_GEAR_COUNT, TIRE_CIRCUMFERENCE_RANGE_M } from '../gearing/formulas.js';
import {
  CARS_ONLY,
  defineField,
  defineNumber,
  defineQuantity,
  defineSection,
  INSTALLED_PART,
  KARTS_ONLY,
  NOT_MECHANICAL,
  READING,
  SAME_CAR,
} from './field-builders.js';
import { SAFETY_ITEMS } from './safety-items.js';

export const SECTION_LABELS = {
  build: 'Build',
  chassis: 'Chassis',
  gearing: 'Gearing',
  suspension: 'Suspension',
  tires: 'Tires',
  scales: 'Scales',
  safety: 'Safety',
};

const defineLength = (range, step, imperialStep) =>
  defineQuantity('length', range, step, imperialStep);
const definePressure = (range) => defineQuantity('pressure', range, 0.01, 0.1);
const defineMass = (range) => defineQuantity('mass', range, 0.5, 1);
const defineTemperature = (range, step) => defineQuantity('temperature', range, step, 1);

const LITERS = defineQuantity('volume', [0, 130], 0.5, 0.1);
const SWITCH_POSITION = defineNumber('', [0, 12], 1);
const BLANKING = defineNumber('%', [0, 100], 5);
const RATIO = defineNumber('', [0.5, 5], 0.001);
const RPM = { ...defineNumber('rpm', [3000, 21000], 50), ...NOT_MECHANICAL };
const RAMP_ANGLE = { ...defineNumber('°', [20, 90], 5), ...CARS_ONLY };
const CLICKS = { ...defineNumber('clicks', [0, 60], 1), ...CARS_ONLY, hint: 'From fully closed' };
const TRAVEL = { ...defineLength([0, 100], 0.5, 0.02), ...CARS_ONLY };
const TREAD_TEMPERATURE = { ...defineTemperature([10, 150], 1), ...READING };
const THICKNESS = { ...defineLength([1, 40], 0.1, 0.01), ...READING };
const TIRE_SET_READING = { ...READING, isPerTireSet: true };
const WEIGH_IN = { ...SAME_CAR, ...NOT_MECHANICAL };
const EXPIRY = { type: 'date', ...INSTALLED_PART };

const GEAR_NAMES = ['1st', '2nd', '3rd', '4th', '5th', '6th', '7th', '8th'];

// One field a line reads as a table.
// prettier-ignore
export const SETUP_FIELDS = [
  ...defineSection('build', {
    Fuel: [
      defineField('fuelStart', 'Fuel at start', 'car', LITERS, READING),
      defineField('fuelEnd', 'Fuel at end', 'car', LITERS, READING),
      defineField('fuelType', 'Fuel type', 'car'),
    ],
    Electronics: [
      defineField('engineMap', 'Engine map', 'car', SWITCH_POSITION, NOT_MECHANICAL),
      defineField('tractionControl', 'Traction control', 'car', SWITCH_POSITION, NOT_MECHANICAL),
      defineField('absLevel', 'ABS', 'car', SWITCH_POSITION, NOT_MECHANICAL),
    ],
    'Engine and gearbox': [
      defineField('engineId', 'Engine serial', 'car', INSTALLED_PART),
      defineField('gearboxId', 'Gearbox serial', 'car', INSTALLED_PART),
      defineField('engineHours', 'Engine hours', 'car', defineNumber('h', [0, 500], 0.1), INSTALLED_PART, NOT_MECHANICAL, { hint: 'Since rebuild' }),
      defineField('restrictorDiameter', 'Air restrictor', 'car', defineLength([15, 80], 0.1, 0.001)),
      defineField('mainJet', 'Main jet', 'car'),
    ],
    Brakes: [
      defineField('brakePad', 'Pad compound', 'axle'),
      defineField('brakeDisc', 'Disc type', 'axle'),
      defineField('masterCylinderBore', 'Master cylinder', 'axle', defineLength([12, 32], 0.1, 0.001)),
    ],
  }),
  ...defineSection('chassis', {
    'Ride height': [defineField('rideHeight', 'Ride height', 'wheel', defineLength([10, 250], 0.5, 0.02))],
    Aero: [
      defineField('wingAngle', 'Wing angle', 'axle', defineNumber('°', [-5, 45], 0.5), CARS_ONLY),
      defineField('gurneyHeight', 'Gurney flap', 'axle', defineLength([0, 30], 1, 0.05), CARS_ONLY),
      defineField('splitterHeight', 'Splitter height', 'car', defineLength([15, 200], 0.5, 0.02), CARS_ONLY),
    ],
    'Brakes and cooling': [
      defineField('brakeBias', 'Brake bias', 'car', defineNumber('%', [40, 80], 0.25), { hint: 'Front share' }),
      defineField('radiatorBlanking', 'Radiator covered', 'car', BLANKING),
      defineField('brakeDuctBlanking', 'Brake duct covered', 'axle', BLANKING),
    ],
    Kart: [
      defineField('axleGrade', 'Axle', 'car', KARTS_ONLY),
      defineField('torsionBar', 'Torsion bar', 'car', KARTS_ONLY),
      defineField('seatPosition', 'Seat position', 'car', KARTS_ONLY),
      defineField('hubLength', 'Hub length', 'axle', defineLength([40, 150], 5, 0.1), KARTS_ONLY),
    ],
    Dimensions: [
      defineField('wheelbase', 'Wheelbase', 'car', defineLength([850, 3700], 1, 0.05)),
      defineField('trackWidth', 'Track width', 'axle', defineLength([900, 2100], 1, 0.05)),
    ],
  }),
  ...defineSection('gearing', {
    Drivetrain: [
      defineField('finalDrive', 'Final drive', 'car', defineNumber('', [1, 10], 0.001)),
      defineField('primaryRatio', 'Primary gear', 'car', RATIO),
      defineField('revLimit', 'Rev limit', 'car', RPM),
      defineField('shiftRpm', 'Upshift at', 'car', RPM),
      defineField('tireCircumference', 'Tire circumference', 'car', defineQuantity('circumference', TIRE_CIRCUMFERENCE_RANGE_M, 0.001, 0.05), NOT_MECHANICAL, { isRangeEnforced: true, hint: 'Driven tire, rolling' }),
    ],
    Gears: [
      defineField('gearCount', 'Forward gears', 'car', defineNumber('', [1, MAX_GEAR_COUNT], 1)),
      ...GEAR_NAMES.map((name, index) => defineField(`ratios.gear${index + 1}`, `${name} gear`, 'car', RATIO, { gearNumber: index + 1 })),
    ],
    'Chain drive': [
      defineField('driveTeeth', 'Engine sprocket', 'car', defineNumber('teeth', [8, 30], 1)),
      defineField('drivenTeeth', 'Axle sprocket', 'car', defineNumber('teeth', [20, 100], 1)),
    ],
    Differential: [
      defineField('differentialPreload', 'Differential preload', 'car', defineQuantity('torque', [0, 400], 5, 5), CARS_ONLY),
      defineField('powerRampAngle', 'Power ramp', 'car', RAMP_ANGLE),
      defineField('coastRampAngle', 'Coast ramp', 'car', RAMP_ANGLE),
    ],
  }),
  ...defineSection('suspension', {
    'Anti-roll bars': [
      defineField('antiRollBarPosition', 'Anti-roll bar', 'axle', SWITCH_POSITION, { hint: '0 is disconnected, 1 is softest' }),
      defineField('antiRollBarDiameter', 'Bar diameter', 'axle', defineLength([8, 55], 0.5, 0.01)),
    ],
    Alignment: [
      defineField('camber', 'Camber', 'wheel', defineNumber('°', [-6, 6], 0.1), { hint: 'Negative leans in at the top' }),
      defineField('toe', 'Toe', 'wheel', defineLength([-8, 8], 0.25, 1 / 32), { hint: 'Per wheel at the rim, positive is in' }),
      defineField('caster', 'Caster', 'frontWheel', defineNumber('°', [0, 20], 0.1)),
    ],
    Springs: [
      defineField('springRate', 'Spring rate', 'wheel', defineQuantity('springRate', [10, 600], 5, 25), CARS_ONLY),
      defineField('springPreload', 'Spring preload', 'wheel', defineLength([0, 50], 0.5, 0.02), CARS_ONLY),
      defineField('bumpStopGap', 'Bump stop gap', 'wheel', TRAVEL),
      defineField('packerThickness', 'Packers', 'wheel', TRAVEL),
    ],
    Dampers: [
      defineField('bumpLowSpeed', 'Low-speed bump', 'wheel', CLICKS),
      defineField('bumpHighSpeed', 'High-speed bump', 'wheel', CLICKS),
      defineField('reboundLowSpeed', 'Low-speed rebound', 'wheel', CLICKS),
      defineField('reboundHighSpeed', 'High-speed rebound', 'wheel', CLICKS),
    ],
  }),
  ...defineSection('tires', {
    'Tire set': [
      defineField('compound', 'Compound', 'car'),
      defineField('setId', 'Tire set', 'car', { copy: 'never' }),
      defineField('heatCycles', 'Earlier runs on this set', 'car', defineNumber('', [0, 40], 1), TIRE_SET_READING),
    ],
    Pressures: [
      defineField('coldPressure', 'Cold pressure', 'wheel', definePressure([0.3, 3.5]), NOT_MECHANICAL, { isRequired: true }),
      defineField('hotPressure', 'Hot pressure', 'wheel', definePressure([0.4, 4]), READING),
      defineField('innerTemperature', 'Inner tread', 'wheel', TREAD_TEMPERATURE),
      defineField('middleTemperature', 'Middle tread', 'wheel', TREAD_TEMPERATURE),
      defineField('outerTemperature', 'Outer tread', 'wheel', TREAD_TEMPERATURE),
    ],
    Temperatures: [
      defineField('airTemperature', 'Air temperature', 'car', defineTemperature([-10, 70], 0.5), READING),
      defineField('trackTemperature', 'Track temperature', 'car', defineTemperature([-10, 70], 0.5), READING),
      defineField('fillTemperature', 'Tires when set cold', 'car', defineTemperature([-10, 100], 0.5), READING),
    ],
    'Hot target': [defineField('targetHotPressure', 'Hot target', 'wheel', definePressure([0.4, 4]), NOT_MECHANICAL)],
    'After the run': [
      defineField('bleedPressure', 'Pressure let out', 'wheel', definePressure([0, 1]), READING),
      defineField('treadDepth', 'Tread depth', 'wheel', defineQuantity('treadDepth', [0, 10], 0.1, 0.5), TIRE_SET_READING),
    ],
    'Tires and rims': [
      defineField('brand', 'Tire brand', 'car'),
      defineField('size', 'Tire size', 'axle'),
      defineField('rimDiameter', 'Rim diameter', 'axle', defineNumber('in', [5, 22], 0.5)),
    ],
  }),
  ...defineSection('scales', {
    'Corner weight': [defineField('cornerWeight', 'Corner weight', 'wheel', defineMass([10, 700]), WEIGH_IN, { isMeasured: true })],
    'Weigh-in': [
      defineField('weighedAt', 'Weighed', 'car', WEIGH_IN, { type: 'dateTime' }),
      defineField('includesDriver', 'Driver aboard', 'car', WEIGH_IN, { type: 'boolean' }),
      defineField('driverWeight', 'Driver weight', 'car', defineMass([20, 160]), WEIGH_IN, { hint: 'With equipment' }),
      defineField('fuelVolume', 'Fuel when weighed', 'car', LITERS, WEIGH_IN),
    ],
    'Ballast and targets': [
      defineField('ballastWeight', 'Ballast', 'car', defineMass([0, 200]), SAME_CAR),
      defineField('ballastPosition', 'Ballast position', 'car', SAME_CAR),
      defineField('minimumWeight', 'Class minimum', 'car', defineMass([60, 2000]), NOT_MECHANICAL),
      defineField('targetCrossPercent', 'Cross weight target', 'car', defineNumber('%', [40, 70], 0.1), NOT_MECHANICAL),
    ],
  }),
  ...defineSection('safety', {
    Checklist: SAFETY_ITEMS.flatMap(({ id, label }) => [
      defineField(`items.${id}.status`, `${label} check`, 'car', { type: 'status', copy: 'never', isChecklist: true }),
      defineField(`items.${id}.note`, `${label} note`, 'car', READING, { isChecklist: true }),
    ]),
    'Valid until': [
      defineField('harnessExpiry', 'Harness expiry', 'car', EXPIRY, CARS_ONLY, { itemLabel: 'Harness' }),
      defineField('seatExpiry', 'Seat expiry', 'car', EXPIRY, { itemLabel: 'Seat' }),
      defineField('fuelCellExpiry', 'Fuel cell expiry', 'car', EXPIRY, { itemLabel: 'Fuel cell' }),
      defineField('extinguisherExpiry', 'Extinguisher expiry', 'car', EXPIRY, CARS_ONLY, { itemLabel: 'Extinguisher' }),
    ],
    Inspection: [
      defineField('scrutineeringPassedAt', 'Passed scrutineering', 'car', READING, { type: 'dateTime', isPerEvent: true }),
      defineField('wheelTorque', 'Wheel nut torque', 'car', defineQuantity('torque', [15, 900], 1, 1)),
      defineField('padThickness', 'Pad thickness', 'wheel', THICKNESS),
      defineField('discThickness', 'Disc thickness', 'wheel', THICKNESS),
    ],
  }),
];
