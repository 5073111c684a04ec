// A failed file stores its reason, and the diagnostic command prints it, so the user's words for
// these error codes live here and not in the app.

const EXPORT_ADVICE = 'Export it again from the logger’s software, without a spreadsheet.';

const LOG_FAILURE_MESSAGES = {
  unsupported_file: () => 'Unsupported logger file',
  no_samples: () => 'The file holds no recorded data. Download it from the logger again.',
  missing_column: ({ column }) => `The file has no ${column} column. Export it with that channel.`,
  unreadable_value: ({ column, value }) =>
    `The ${column} column holds values that can’t be read, such as “${value}”. ${EXPORT_ADVICE}`,
  uneven_rows: () => `The rows don’t have the same columns as the header. ${EXPORT_ADVICE}`,
  unreadable_lap_markers: () => `The lap markers can’t be read. ${EXPORT_ADVICE}`,
  bad_checksums: () => `The lines of the file fail their checksums. ${EXPORT_ADVICE}`,
  rounded_times: () => `The times were rounded, so many rows share one. ${EXPORT_ADVICE}`,
  unordered_times: () =>
    'The time runs backwards in this file. Export one session at a time, in the order recorded.',
  rounded_positions: () => `The positions were rounded too much to time a lap. ${EXPORT_ADVICE}`,
  invalid_positions: () => `The latitudes and longitudes aren’t in degrees. ${EXPORT_ADVICE}`,
  damaged_file: () => 'The file is damaged. Download it from the logger again.',
  too_many_samples: () => 'The file holds too many samples. Export one session at a time.',
  duplicate_file: ({ fileName }) => `Already uploaded as ${fileName}, so no laps were added.`,
  parse_failed: () => 'The server couldn’t read this file. Try again.',
};

export const isLogFailure = (error) => error.code in LOG_FAILURE_MESSAGES;

/** Returns `{ errorCode, error }` as a failed telemetry file stores them. */
export function describeLogFailure({ code, details }) {
  return { errorCode: code, error: LOG_FAILURE_MESSAGES[code](details) };
}
