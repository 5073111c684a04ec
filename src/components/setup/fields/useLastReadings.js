import { getFieldValue } from '@outlap/domain/setup';
import { useSelector } from 'react-redux';
import { getSessionName } from '../../../config/labels';
import { useRecord } from '../../../hooks/useRecords';
import { selectLastReadingSheet } from '../../../store/selectors/sheetHints';
import { formatDay } from '../../../utils/format';
import { useSheetEditor } from '../SheetEditorContext';

const isReading = (field) => field.copy === 'never' && field.type !== 'notes';

/**
 * Returns `{ getLastValue(path), sourceText }` of the car's last run that measured any of `fields`.
 * Without such a run, every value is null and `sourceText` is undefined.
 */
export function useLastReadings(fields) {
  const { sheetId } = useSheetEditor();
  const readingFields = fields.filter(isReading);
  const sheet = useSelector((state) =>
    readingFields.length > 0 ? selectLastReadingSheet(state, sheetId, readingFields) : undefined,
  );
  const session = useRecord('session', sheet?.id);
  const event = useRecord('event', session?.eventId);
  return {
    getLastValue: (path) => getFieldValue(sheet?.sections, path),
    sourceText:
      session &&
      `${getSessionName(session)}, ${formatDay(session.gridTime, event?.timezone).replace(/ /g, '\u00a0')}`,
  };
}
