import { useSelector } from 'react-redux';
import { useAddLoggerFiles } from '../../hooks/useAddLoggerFiles';
import { selectOpenImport } from '../../store/selectors/telemetryFiles';
import { EmptyState } from '../common';

/** Stands in for the analysis of a session without laps, and opens the file picker. */
export function NoLapsState({ sessionId }) {
  const [addFiles, isAdding] = useAddLoggerFiles(sessionId);
  const stage = useSelector((state) => selectOpenImport(state, sessionId)?.stage);

  if (stage && stage !== 'failed') {
    return (
      <EmptyState
        icon="hourglass-outline"
        title="The laps are on their way"
        message="They appear here as soon as the logger file has been read."
      />
    );
  }
  return (
    <EmptyState
      icon="analytics-outline"
      title="No laps yet"
      message="Add the logger file to see lap times, corners and where the time is. It works without coverage."
      action={{
        label: 'Add logger file',
        icon: 'document-attach-outline',
        isLoading: isAdding,
        onPress: addFiles,
      }}
    />
  );
}
