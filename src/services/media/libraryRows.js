const COLUMN_COUNT = 2;

// Assets that sync together share one `createdAt`.
const compareNewestFirst = (a, b) =>
  b.createdAt.localeCompare(a.createdAt) ||
  a.name.localeCompare(b.name) ||
  a.id.localeCompare(b.id);

/**
 * Returns the library as list rows: for each event `{ id, type: 'heading', event }`, followed by
 * rows of `{ id, type: 'assets', assets }`. The event with the newest asset comes first, so an
 * upload always appears at the top. Assets without an event have a heading without one.
 */
export function createLibraryRows(assets, events) {
  const eventsById = new Map(events.map((event) => [event.id, event]));
  const assetsByEvent = new Map();
  for (const asset of [...assets].sort(compareNewestFirst)) {
    const event = eventsById.get(asset.eventId);
    if (!assetsByEvent.has(event)) {
      assetsByEvent.set(event, []);
    }
    assetsByEvent.get(event).push(asset);
  }

  return [...assetsByEvent].flatMap(([event, eventAssets]) => {
    const groupId = event?.id ?? 'none';
    const rowCount = Math.ceil(eventAssets.length / COLUMN_COUNT);
    const assetRows = Array.from({ length: rowCount }, (_value, rowIndex) => ({
      id: `${groupId}/${rowIndex}`,
      type: 'assets',
      assets: eventAssets.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT),
    }));
    return [{ id: groupId, type: 'heading', event }, ...assetRows];
  });
}
