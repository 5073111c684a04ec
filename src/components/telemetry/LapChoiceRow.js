import { useSelector } from 'react-redux';
import { getMemberName, getSessionName } from '../../config/labels';
import { useRecord } from '../../hooks/useRecords';
import { selectSessionLaps } from '../../store/selectors/laps';
import { getLapStatusLabel } from '../../utils/analysisFormat';
import { formatLapTime, joinParts } from '../../utils/format';
import { CheckRow, Column, RecordSyncBadge, Text } from '../common';

/** A lap that can be selected, with the run and driver that it counts for and its number there. */
export function LapChoiceRow({ lap, isSelected, onToggle }) {
  const run = useRecord('session', lap.sessionId);
  const driver = useRecord('member', run?.driverMemberId);
  const number = useSelector(
    (state) => selectSessionLaps(state, lap.sessionId).find(({ id }) => id === lap.id)?.number,
  );
  const status = getLapStatusLabel(lap);

  return (
    <CheckRow
      title={joinParts(`Lap ${number}`, status)}
      subtitle={joinParts(run && getSessionName(run), driver && getMemberName(driver))}
      isChecked={isSelected}
      onChange={onToggle}
      trailing={
        <Column align="flex-end" gap="xs">
          <Text variant="bodyStrong" color={status ? 'textMuted' : 'text'}>
            {formatLapTime(lap.timeMs)}
          </Text>
          <RecordSyncBadge entity="lap" id={lap.id} />
        </Column>
      }
    />
  );
}
