import { MAX_TELEMETRY_FILE_BYTES } from '@outlap/domain/telemetry';
import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  MissingRecordScreen,
  Screen,
  ScrollBody,
  SectionLabel,
} from '../../components/common';
import { TelemetryFileCard } from '../../components/telemetry/TelemetryFileCard';
import { getSessionName } from '../../config/labels';
import { SUPPORTED_LOGGERS } from '../../config/loggerFormats';
import { useAction } from '../../hooks/useAction';
import { useAdapters } from '../../hooks/useAdapters';
import { useDialogs } from '../../hooks/useDialogs';
import { useRecord } from '../../hooks/useRecords';
import { selectSessionLaps } from '../../store/selectors/laps';
import { selectSessionFiles } from '../../store/selectors/telemetryFiles';
import { addTelemetryFile } from '../../store/thunks/telemetryFiles';
import { formatBytes, joinParts } from '../../utils/format';
import { formatCarLabel } from '../../utils/scheduleFormat';

const TITLE = 'Logger data';

const isTooLarge = (file) => file.sizeBytes > MAX_TELEMETRY_FILE_BYTES;
const isEmpty = (file) => file.sizeBytes === 0;

function describeRefusedFile(file) {
  return isEmpty(file)
    ? `${file.name} is empty. Download it from the logger again.`
    : `${file.name} is over the ${formatBytes(MAX_TELEMETRY_FILE_BYTES)} limit. Export one session at a time, or fewer channels.`;
}

/** Returns `[addFiles, isAdding]`. One refused file does not stop the others. */
function useAddFiles(sessionId) {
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

export function TelemetryUploadScreen({ navigation, route }) {
  const { sessionId } = route.params;
  const session = useRecord('session', sessionId);
  const car = useRecord('car', session?.carId);
  const event = useRecord('event', session?.eventId);
  const files = useSelector((state) => selectSessionFiles(state, sessionId));
  const hasLaps = useSelector((state) => selectSessionLaps(state, sessionId).length > 0);
  const [addFiles, isAdding] = useAddFiles(sessionId);
  if (!session) {
    return <MissingRecordScreen title={TITLE} noun="session" />;
  }

  const footer = (
    <>
      <Button
        isFlexible
        variant={hasLaps ? 'secondary' : 'primary'}
        label={files.length > 0 ? 'Add file' : 'Choose file'}
        icon={files.length > 0 ? 'add' : 'folder-open-outline'}
        isLoading={isAdding}
        onPress={addFiles}
      />
      {hasLaps && (
        <Button
          isFlexible
          label="See analysis"
          onPress={() => navigation.popTo('SessionAnalysis', { sessionId })}
        />
      )}
    </>
  );

  return (
    <Screen
      title={TITLE}
      subtitle={joinParts(getSessionName(session), formatCarLabel(car))}
      footer={footer}
    >
      <ScrollBody isRefreshable>
        {files.length === 0 && (
          <EmptyState
            icon="analytics-outline"
            title="Add this run’s data"
            message="Pick the file from your logger. You get laps, corners and a track map, even without coverage."
          />
        )}
        {files.map(({ id }) => (
          <TelemetryFileCard
            key={id}
            fileId={id}
            sessionId={sessionId}
            hasSessionLaps={hasLaps}
            timezone={event?.timezone}
          />
        ))}
        {!hasLaps && (
          <>
            <SectionLabel label="Works with" icon="checkmark-done-outline" />
            <ListGroup>
              {SUPPORTED_LOGGERS.map((logger) => (
                <ListRow key={logger.title} tone="neutral" {...logger} />
              ))}
            </ListGroup>
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
