import { getMemberName, getSessionName } from '../../config/labels';
import { useRecord } from '../../hooks/useRecords';
import { formatLapTime, joinParts } from '../../utils/format';
import { Badge, CheckRow, Column, RecordSyncBadge, Text } from '../common';

const TYPE_LABELS = { out: 'Out lap', in: 'In lap' };

/** A lap that can be selected, with the run and driver that it counts for. */
export function LapChoiceRow({ lap, isSelected, onToggle }) {
  const run = useRecord('session', lap.sessionId);
  const driver = useRecord('member', run?.driverMemberId);
  const isTimed = lap.type === 'flying' && !lap.isExcluded;

  return (
    <CheckRow
      title={joinParts(`Lap ${lap.number}`, TYPE_LABELS[lap.type])}
      subtitle={joinParts(run && getSessionName(run), driver && getMemberName(driver))}
      isChecked={isSelected}
      onChange={onToggle}
      trailing={
        <Column align="flex-end" gap="xs">
          <Text variant="bodyStrong" color={isTimed ? 'text' : 'textMuted'}>
            {formatLapTime(lap.timeMs)}
          </Text>
          {lap.isExcluded ? (
            <Badge label="Excluded" icon="eye-off-outline" />
          ) : (
            <RecordSyncBadge entity="lap" id={lap.id} />
          )}
        </Column>
      }
    />
  );
}
