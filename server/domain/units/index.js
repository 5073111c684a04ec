// Values are stored in the first unit of each quantity, and converted only for display.

const PSI_PER_BAR = 14.50377;
const MM_PER_INCH = 25.4;
const MINUS_SIGN = '−';

/** The user's choices, as `units[preference] = value`. The first value is the default. */
export const UNIT_PREFERENCES = {
  pressure: ['bar', 'psi'],
  length: ['mm', 'in'],
  mass: ['kg', 'lb'],
  temperature: ['C', 'F'],
  speed: ['kph', 'mph'],
  springRate: ['N/mm', 'lb/in'],
  torque: ['Nm', 'lb-ft'],
  volume: ['L', 'gal'],
};

function defineQuantity(preference, [metricSymbol, metricDigitCount], imperial) {
  const [symbol, digitCount, factor, offset = 0] = imperial;
  return {
    preference,
    metric: { symbol: metricSymbol, digitCount: metricDigitCount, factor: 1, offset: 0 },
    imperial: { symbol, digitCount, factor, offset, isImperial: true },
  };
}

const QUANTITIES = {
  pressure: defineQuantity('pressure', ['bar', 2], ['psi', 1, PSI_PER_BAR]),
  length: defineQuantity('length', ['mm', 1], ['in', 2, 1 / MM_PER_INCH]),
  circumference: defineQuantity('length', ['m', 3], ['in', 2, 1000 / MM_PER_INCH]),
  treadDepth: defineQuantity('length', ['mm', 1], ['/32 in', 1, 32 / MM_PER_INCH]),
  distance: defineQuantity('speed', ['m', 0], ['ft', 0, 1000 / MM_PER_INCH / 12]),
  mass: defineQuantity('mass', ['kg', 1], ['lb', 0, 2.204623]),
  temperature: defineQuantity('temperature', ['°C', 0], ['°F', 0, 1.8, 32]),
  temperatureDifference: defineQuantity('temperature', ['°C', 0], ['°F', 0, 1.8]),
  speed: defineQuantity('speed', ['km/h', 0], ['mph', 0, 1 / 1.609344]),
  springRate: defineQuantity('springRate', ['N/mm', 0], ['lb/in', 0, 5.710147]),
  torque: defineQuantity('torque', ['N·m', 0], ['lb·ft', 0, 0.737562]),
  volume: defineQuantity('volume', ['L', 1], ['gal', 1, 0.264172]),
};

/** Returns `{ symbol, digitCount, factor, offset, isImperial }` of the unit that `units` choose. */
export function getUnit(quantity, units = {}) {
  const { preference, metric, imperial } = QUANTITIES[quantity];
  return units[preference] === UNIT_PREFERENCES[preference][1] ? imperial : metric;
}

export function toDisplayValue(storedValue, quantity, units) {
  const { factor, offset } = getUnit(quantity, units);
  return storedValue * factor + offset;
}

export function toStoredValue(displayValue, quantity, units) {
  const { factor, offset } = getUnit(quantity, units);
  return (displayValue - offset) / factor;
}

/** Formats with a typographic minus sign, which a value that rounds to zero does not get. */
export function formatDecimal(value, digitCount = 0) {
  const magnitude = Math.abs(value).toFixed(digitCount);
  return value < 0 && Number(magnitude) !== 0 ? MINUS_SIGN + magnitude : magnitude;
}

/** 7800 gives `7,800`. */
export function formatInteger(value) {
  return formatDecimal(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats a stored value in the user's unit: `1.60 bar`, or `23.2 psi`. */
export function formatQuantity(storedValue, quantity, units, digitCount) {
  const unit = getUnit(quantity, units);
  const displayValue = toDisplayValue(storedValue, quantity, units);
  return `${formatDecimal(displayValue, digitCount ?? unit.digitCount)} ${unit.symbol}`;
}

/** Reads a typed number with a decimal point or comma. Returns null when empty, NaN when invalid. */
export function parseDecimal(text) {
  const normalizedText = text.trim().replace(/^[−–]/, '-').replace(',', '.');
  if (normalizedText === '') {
    return null;
  }
  // Adding 0 turns -0 into 0.
  return /^[-+]?(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) + 0 : NaN;
}
