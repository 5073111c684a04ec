import { getSessionName } from '../../config/labels';
import { useRecord } from '../../hooks/useRecords';
import { useSetupFormat } from '../../hooks/useSetupFormat';
import { useUnits } from '../../hooks/useUnits';
import { joinParts } from '../../utils/format';
import { listOpContent } from './describeOp';

/**
 * Returns `{ subject, lines }`: the name of the op's record or post, or else of its session and car, and
 * what the user entered (see listOpContent).
 */
export function useOpDescription(op) {
  const record = { ...useRecord(op.entity, op.entityId), ...op.payload };
  // A session's sheet has the session's ID.
  const parentSession = useRecord('session', record.sessionId ?? record.sheetId);
  const session = op.entity === 'session' && record.type ? record : parentSession;
  const car = useRecord('car', session?.carId);
  const timezone = useRecord('event', session?.eventId)?.timezone ?? record.timezone;
  const options = { units: useUnits(), timezone, setupFormat: useSetupFormat(timezone) };

  const post = useRecord('post', record.postId);
  const { name, displayName, title, label, fileName } = post ?? record;
  const recordName = name || displayName || title || label || fileName;
  return {
    subject:
      recordName || joinParts(session && getSessionName(session), car && `No. ${car.number}`),
    lines: listOpContent(op, options),
  };
}
