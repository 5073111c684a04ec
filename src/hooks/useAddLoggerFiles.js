import { MAX_TELEMETRY_FILE_BYTES } from '@outlap/domain/telemetry';
import { useDispatch } from 'react-redux';
import { addTelemetryFile } from '../store/thunks/telemetryFiles';
import { formatBytes } from '../utils/format';
import { useAction } from './useAction';
import { useAdapters } from './useAdapters';
import { useDialogs } from './useDialogs';

const isTooLarge = (file) => file.sizeBytes > MAX_TELEMETRY_FILE_BYTES;
const isEmpty = (file) => file.sizeBytes === 0;

function describeRefusedFile(file) {
  return isEmpty(file)
    ? `${file.name} is empty. Download it from the logger again.`
    : `${file.name} is over the ${formatBytes(MAX_TELEMETRY_FILE_BYTES)} limit. Export one session at a time, or fewer channels.`;
}

/** Returns `[addFiles, isAdding]` for the file picker. One refused file does not stop the others. */
export function useAddLoggerFiles(sessionId) {
  const dispatch = useDispatch();
  const { pickers } = useAdapters();
  const { showDialog } = useDialogs();

  return useAction(async () => {
    const files = await pickers.pickDocuments({ isMultiple: true });
    const refusedFiles = files.filter((file) => isTooLarge(file) || isEmpty(file));
    for (const file of files.filter((pickedFile) => !refusedFiles.includes(pickedFile))) {
      await dispatch(addTelemetryFile(sessionId, file));
    }
    if (refusedFiles.length > 0) {
      showDialog({
        title: refusedFiles.length > 1 ? 'These files can’t be added' : 'This file can’t be added',
        message: refusedFiles.map(describeRefusedFile).join('\n\n'),
        icon: 'alert-circle-outline',
        tone: 'danger',
        cancelLabel: 'OK',
      });
    }
  });
}
