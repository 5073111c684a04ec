import { formatDate, formatDuration, formatSigned, formatTimeSpan, joinParts } from './format';

export const formatLevel = (levelDb) => `${formatSigned(levelDb)} dB`;

/** 2500 gives `2.5 s`. */
export const formatSeconds = (durationMs) => `${Number((durationMs / 1000).toFixed(1))} s`;

/** Subtracts whole seconds, so that the three durations that the user sees add up. */
export function formatCutDuration(sourceDurationMs, outputDurationMs) {
  return formatDuration(Math.round(sourceDurationMs / 1000) - Math.round(outputDurationMs / 1000));
}

export const formatProgress = (fraction) => `${Math.floor(fraction * 100)}%`;

/** Returns `Part 6 of 9 · 2 min left`, with a percentage for a video in one part. */
export function describeProcessingProgress(progress) {
  if (!progress) {
    return 'Reading the file';
  }
  const { fraction, completedPartCount, partCount, remainingSec } = progress;
  if (fraction >= 1) {
    return 'Finishing';
  }
  const partNumber = Math.min(completedPartCount + 1, partCount);
  const timeLeft =
    remainingSec < 60 ? `${Math.ceil(remainingSec)} s` : formatTimeSpan(remainingSec * 1000);
  return joinParts(
    partCount > 1 ? `Part ${partNumber} of ${partCount}` : `${formatProgress(fraction)} done`,
    remainingSec > 0 && `${timeLeft} left`,
  );
}

/** Returns the options of a SelectField, the latest event first. */
export function listEventOptions(events) {
  return [...events]
    .sort((a, b) => b.startDate.localeCompare(a.startDate))
    .map(({ id, name, track, startDate }) => ({
      value: id,
      label: name,
      subtitle: joinParts(track, formatDate(startDate)),
    }));
}
