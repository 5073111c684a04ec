/** Files are ordered by their recording time, or else by when they were added. */
const getSortKey = (fileId, file) => `${file?.startedAt ?? file?.createdAt}${fileId}`;

/**
 * Returns `{ lap, number }` for one session's `laps`, in driving order. Each file numbers its laps
 * from 1, so those of a later file continue from the last number of the file before.
 * `getFile(fileId)` returns `{ startedAt, createdAt }`.
 */
export function numberSessionLaps(laps, getFile) {
  const fileIds = [...new Set(laps.map((lap) => lap.telemetryFileId))].sort((a, b) =>
    getSortKey(a, getFile(a)) < getSortKey(b, getFile(b)) ? -1 : 1,
  );
  let lastNumber = 0;
  return fileIds.flatMap((fileId) => {
    const fileLaps = laps
      .filter((lap) => lap.telemetryFileId === fileId)
      .sort((a, b) => a.number - b.number);
    const offset = Math.max(0, lastNumber + 1 - fileLaps[0].number);
    lastNumber = fileLaps.at(-1).number + offset;
    return fileLaps.map((lap) => ({ lap, number: lap.number + offset }));
  });
}
