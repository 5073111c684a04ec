import { getFieldValue } from '../setup/index.js';

/** The readings that a debrief can hold, with the sheet field that replaces each once it is filled. */
const SHEET_PATHS_BY_READING = {
  tireSet: 'tires.setId',
  fuelLiters: 'build.fuelStart',
  airTemperatureC: 'tires.airTemperature',
  trackTemperatureC: 'tires.trackTemperature',
};

export const READING_NAMES = Object.keys(SHEET_PATHS_BY_READING);

// The differences from which a condition can outweigh a setup change. Any difference counts for the rest.
const SIGNIFICANT_DIFFERENCES = {
  heatCycles: 2,
  fuelLiters: 10,
  airTemperatureC: 5,
  trackTemperatureC: 5,
};

const getSheetReading = (sheet, path) => (sheet && getFieldValue(sheet.sections, path)) ?? null;

export const isReadingOnSheet = (sheet, name) =>
  getSheetReading(sheet, SHEET_PATHS_BY_READING[name]) !== null;

/** Returns what a run was driven in and on. A value that nobody recorded is null. */
export function getRunConditions(sheet, debrief) {
  const getReading = (name) =>
    getSheetReading(sheet, SHEET_PATHS_BY_READING[name]) ?? debrief?.[name] ?? null;
  return {
    trackCondition: debrief?.trackCondition ?? null,
    compound: getSheetReading(sheet, 'tires.compound'),
    tireSet: getReading('tireSet'),
    heatCycles: getSheetReading(sheet, 'tires.heatCycles'),
    fuelLiters: getReading('fuelLiters'),
    airTemperatureC: getReading('airTemperatureC'),
    trackTemperatureC: getReading('trackTemperatureC'),
  };
}

function isSignificant(name, previousValue, value) {
  if (previousValue === null || value === null) {
    return false;
  }
  return name in SIGNIFICANT_DIFFERENCES
    ? Math.abs(value - previousValue) >= SIGNIFICANT_DIFFERENCES[name]
    : value !== previousValue;
}

/** Returns `{ name, previousValue, value, isSignificant }` for each condition known for either run. */
export function compareRunConditions(previousConditions, conditions) {
  return Object.entries(conditions)
    .map(([name, value]) => ({
      name,
      previousValue: previousConditions[name],
      value,
      isSignificant: isSignificant(name, previousConditions[name], value),
    }))
    .filter(({ previousValue, value }) => previousValue !== null || value !== null);
}
