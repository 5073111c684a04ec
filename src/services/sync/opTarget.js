import { getSessionName } from '../../config/labels';
import { joinParts } from '../../utils/format';

/**
 * Returns `{ subject, timezone }`: the name of the op's record or post, or else of its session and
 * car, and the time zone of its event. `subject` is empty when `getRecord` finds none of them.
 */
export function describeOpTarget(op, getRecord) {
  const record = { ...getRecord(op.entity, op.entityId), ...op.payload };
  // A session's sheet has the session's ID.
  const parentSession = getRecord('session', record.sessionId ?? record.sheetId);
  const session = op.entity === 'session' && record.type ? record : parentSession;
  const car = getRecord('car', session?.carId);
  const { name, displayName, title, label, fileName } = getRecord('post', record.postId) ?? record;
  const recordName = name || displayName || title || label || fileName;

  return {
    subject:
      recordName || joinParts(session && getSessionName(session), car && `No. ${car.number}`),
    timezone: getRecord('event', session?.eventId)?.timezone ?? record.timezone,
  };
}
