import { useRecords } from '../../hooks/useRecords';
import { Notice } from '../common';

/** Says why `laps` have no map. */
export function NoLayoutNotice({ laps }) {
  const files = useRecords('telemetryFile');
  const lacksGps = laps.every(
    (lap) => files.find((file) => file.id === lap.telemetryFileId)?.hasGps === false,
  );
  const message = lacksGps
    ? 'This file has no GPS positions. Its lap times come from the logger.'
    : 'A map and corners need one whole lap with GPS positions, and this data has none.';
  return <Notice tone="neutral" icon="map-outline" title="No track map" message={message} />;
}
