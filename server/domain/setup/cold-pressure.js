import { calculatePressureRiseBar } from './derived.js';
import { POSITIONS_BY_SCOPE } from './field-builders.js';

const ATMOSPHERIC_PRESSURE_BAR = 1.01325;
const ZERO_CELSIUS_KELVIN = 273.15;

const toKelvin = (celsius) => celsius + ZERO_CELSIUS_KELVIN;
const toAbsoluteBar = (gaugeBar) => gaugeBar + ATMOSPHERIC_PRESSURE_BAR;

/** At constant volume, absolute pressure is proportional to absolute temperature. */
export function calculateColdPressureBar({ targetHotBar, fillCelsius, runningCelsius }) {
  const ratio = toKelvin(fillCelsius) / toKelvin(runningCelsius);
  return toAbsoluteBar(targetHotBar) * ratio - ATMOSPHERIC_PRESSURE_BAR;
}

/** Returns the temperature of the air in the tire that an earlier run's pressure rise implies. */
export function calculateRunningCelsius({ coldBar, riseBar, fillCelsius }) {
  const ratio = toAbsoluteBar(coldBar + riseBar) / toAbsoluteBar(coldBar);
  return toKelvin(fillCelsius) * ratio - ZERO_CELSIUS_KELVIN;
}

const getFillCelsius = (getValue) =>
  getValue('tires.fillTemperature') ?? getValue('tires.airTemperature');

/**
 * Returns `{ pressures: [{ wheelPosition, coldBar }], fillDifferenceCelsius }` from the run that
 * `getReferenceValue` reads. Unless both runs have a fill or air temperature, it assumes the same
 * one, and `fillDifferenceCelsius` is null.
 */
export function suggestColdPressures(getValue, getReferenceValue) {
  const temperatures = [getValue, getReferenceValue].map(getFillCelsius);
  const hasTemperatures = !temperatures.includes(null);
  const [fillCelsius, referenceFillCelsius] = hasTemperatures ? temperatures : [0, 0];

  const pressures = POSITIONS_BY_SCOPE.wheel.flatMap((wheelPosition) => {
    const targetHotBar = getValue(`tires.targetHotPressure.${wheelPosition}`);
    const riseBar = calculatePressureRiseBar(getReferenceValue, wheelPosition);
    if (targetHotBar === null || riseBar === null) {
      return [];
    }
    const runningCelsius = calculateRunningCelsius({
      coldBar: getReferenceValue(`tires.coldPressure.${wheelPosition}`),
      riseBar,
      fillCelsius: referenceFillCelsius,
    });
    const coldBar = calculateColdPressureBar({ targetHotBar, fillCelsius, runningCelsius });
    return coldBar > 0 && coldBar < Infinity ? { wheelPosition, coldBar } : [];
  });
  const fillDifferenceCelsius = hasTemperatures ? fillCelsius - referenceFillCelsius : null;
  return pressures.length > 0 ? { pressures, fillDifferenceCelsius } : null;
}
