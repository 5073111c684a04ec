import { useDispatch, useSelector } from 'react-redux';
import { WAITING_FOR_CONNECTION } from '../../config/labels';
import { getErrorMessage } from '../../config/messages';
import { useAction } from '../../hooks/useAction';
import { retrySummary } from '../../services/api/analysis';
import { selectIsOnline } from '../../store/selectors/sync';
import { callApi } from '../../store/thunks/sessionThunk';
import { syncNow } from '../../store/thunks/sync';
import { Badge, Button, Column, Divider, Row, Text } from '../common';

function StatusRow({ title, message, children }) {
  return (
    <>
      <Divider />
      <Row>
        <Column isFlexible>
          <Text variant="secondaryStrong">{title}</Text>
          {message && (
            <Text variant="secondary" color="textMuted">
              {message}
            </Text>
          )}
        </Column>
        {children}
      </Row>
    </>
  );
}

/** Says what the server's summary is waiting for. `analysis` is undefined while it is out of date. */
export function SummaryStatus({ sessionId, analysis }) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [requestRetry, isRetrying] = useAction(async () => {
    await dispatch(callApi(retrySummary, sessionId));
    await dispatch(syncNow());
  });

  if (analysis?.status === 'ready' || (!analysis && isOnline)) {
    return null;
  }
  if (!isOnline) {
    // Only a record shows that the server has a language model.
    return (
      <StatusRow title={analysis ? 'AI summary' : 'Team summary'}>
        <Badge label={WAITING_FOR_CONNECTION} icon="cloud-offline-outline" tone="warning" />
      </StatusRow>
    );
  }
  if (analysis.status === 'pending') {
    return (
      <StatusRow title="AI summary">
        <Badge label="Writing…" icon="sparkles-outline" tone="primary" />
      </StatusRow>
    );
  }
  return (
    <StatusRow title="No AI summary" message={getErrorMessage({ code: analysis.errorCode })}>
      <Button
        label="Try again"
        variant="secondary"
        isCompact
        isLoading={isRetrying}
        onPress={requestRetry}
      />
    </StatusRow>
  );
}
