// Builds the chart panels of laps. Each lap is `{ lap, trace, label }`, the reference first, and
// gets its colors from applyLapColors.
import {
  getElapsedMs,
  getExtent,
  getLapDistanceM,
  getSpeedKph,
  interpolateAtKey,
  isLapOnLayout,
} from '@outlap/domain/analysis';
import { formatInteger, getUnit, toDisplayValue } from '@outlap/domain/units';
import { COMPARED_LAP_STROKES } from '../../theme/chartColors';
import { formatDeltaSec } from '../../utils/analysisFormat';
import { formatSigned } from '../../utils/format';

const SMALL_PANEL_HEIGHT = 52;
const GEAR_LABELS = { '-1': 'R', 0: 'N' };

/** Colors the first of `laps` as the best lap and the second as the compared one, if it exists. */
export function applyLapColors([reference, compared], { colors, scheme }) {
  return [
    { ...reference, color: colors.best },
    { ...compared, color: colors.primary, strokeColor: COMPARED_LAP_STROKES[scheme] },
  ].filter(({ lap }) => lap);
}

/** A lap without a profile is stretched over `lengthM`, since no map aligns it. */
function createChannelReader({ layout, lengthM }, { lap, trace }, channel) {
  const isAligned = isLapOnLayout(layout, lap);
  // The profile is on the phone before the trace, and stays there without coverage.
  if (isAligned && channel === 'timeMs') {
    return (distanceM) => getElapsedMs(layout, lap, distanceM);
  }
  if (isAligned && channel === 'speedKph' && !trace) {
    return (distanceM) => getSpeedKph(layout, lap, distanceM);
  }
  if (!trace?.[channel]) {
    return null;
  }
  const toLapM = (distanceM) =>
    isAligned
      ? getLapDistanceM(layout, lap, distanceM)
      : (distanceM / lengthM) * trace.distanceM.at(-1);
  return (distanceM) => interpolateAtKey(trace.distanceM, trace[channel], toLapM(distanceM));
}

/** `createConverter(entry)` returns the function from a logged value to the displayed one. */
function listSeries(track, laps, channel, createConverter) {
  return laps.flatMap((entry, index) => {
    const readValue = createChannelReader(track, entry, channel);
    if (!readValue) {
      return [];
    }
    const convertValue = createConverter(entry);
    const { lap, label, color, strokeColor } = entry;
    return {
      key: lap.id,
      label,
      color,
      strokeColor,
      isReference: index === 0 && laps.length > 1,
      getValue: (distanceM) => convertValue(readValue(distanceM)),
    };
  });
}

export function createSpeedPanel(track, laps, units) {
  const convertValue = (speedKph) => toDisplayValue(speedKph, 'speed', units);
  return {
    key: 'speed',
    label: 'Speed',
    height: 96,
    minSpan: 10,
    formatTick: String,
    formatValue: (value) => `${Math.round(value)} ${getUnit('speed', units).symbol}`,
    series: listSeries(track, laps, 'speedKph', () => convertValue),
  };
}

/** The values of `series` are in seconds. */
export function createDeltaPanel(series, height = SMALL_PANEL_HEIGHT) {
  return {
    key: 'delta',
    label: 'Delta',
    height,
    minSpan: 0.1,
    fixedValues: [0],
    formatTick: (value) => (value === 0 ? '0' : formatSigned(value, Math.abs(value) < 0.1 ? 2 : 1)),
    formatValue: (value) => formatDeltaSec(value * 1000),
    series,
  };
}

export function createLapDeltaPanel(track, laps) {
  const [reference, other] = listSeries(track, laps, 'timeMs', () => (timeMs) => timeMs / 1000);
  const getValue = (distanceM) => other.getValue(distanceM) - reference.getValue(distanceM);
  return createDeltaPanel(other ? [{ ...other, getValue }] : []);
}

/** Loggers use bar, percent, millimeters or a switch, so a pedal shows as a share of its range. */
export function createPedalPanel(track, laps, channel) {
  const createConverter = ({ lap }) => {
    const extents = laps
      .filter(
        (other) => other.trace?.[channel] && other.lap.telemetryFileId === lap.telemetryFileId,
      )
      .map((other) => getExtent(other.trace[channel]));
    const { min, max } = getExtent(extents.flatMap((extent) => [extent.min, extent.max]));
    return (value) => (100 * (value - min)) / (max - min || 1);
  };
  return {
    key: channel,
    label: channel === 'brake' ? 'Brake' : 'Throttle',
    height: SMALL_PANEL_HEIGHT,
    minSpan: 100,
    fixedValues: [0, 100],
    formatTick: String,
    formatValue: (value) => `${Math.round(value)} %`,
    series: listSeries(track, laps, channel, createConverter),
  };
}

export function createRpmPanel(track, laps) {
  return {
    key: 'rpm',
    label: 'RPM',
    height: SMALL_PANEL_HEIGHT + 12,
    minSpan: 1000,
    formatTick: (value) => `${value / 1000}k`,
    formatValue: formatInteger,
    series: listSeries(track, laps, 'rpm', () => (rpm) => rpm),
  };
}

export function createGearPanel(track, laps) {
  return {
    key: 'gear',
    label: 'Gear',
    height: SMALL_PANEL_HEIGHT,
    minSpan: 3,
    formatTick: String,
    formatValue: (gear) => GEAR_LABELS[gear] ?? String(gear),
    series: listSeries(track, laps, 'gear', () => Math.round),
  };
}

export const hasSeries = (panel) => panel.series.length > 0;
