import { useSelector } from 'react-redux';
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
import { useAddLoggerFiles } from '../../hooks/useAddLoggerFiles';
import { useRecord } from '../../hooks/useRecords';
import { selectSessionLaps } from '../../store/selectors/laps';
import { selectSessionFiles } from '../../store/selectors/telemetryFiles';
import { joinParts } from '../../utils/format';
import { formatCarLabel } from '../../utils/scheduleFormat';

const TITLE = 'Logger data';

export function TelemetryUploadScreen({ navigation, route }) {
  const { sessionId } = route.params;
  const session = useRecord('session', sessionId);
  const car = useRecord('car', session?.carId);
  const event = useRecord('event', session?.eventId);
  const files = useSelector((state) => selectSessionFiles(state, sessionId));
  const hasLaps = useSelector((state) => selectSessionLaps(state, sessionId).length > 0);
  const [addFiles, isAdding] = useAddLoggerFiles(sessionId);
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
          <TelemetryFileCard key={id} fileId={id} sessionId={sessionId} event={event} />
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
