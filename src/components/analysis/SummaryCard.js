import { getFindingsKey, listRepresentativeLaps, writeAdvice } from '@outlap/domain/analysis';
import { useDispatch, useSelector } from 'react-redux';
import { WAITING_FOR_CONNECTION } from '../../config/labels';
import { getErrorMessage } from '../../config/messages';
import { useAction } from '../../hooks/useAction';
import { useRecord } from '../../hooks/useRecords';
import { useUnits } from '../../hooks/useUnits';
import { retrySummary } from '../../services/api/analysis';
import { selectSessionFindings } from '../../store/selectors/analysis';
import { selectIsOnline } from '../../store/selectors/sync';
import { callApi } from '../../store/thunks/sessionThunk';
import { syncNow } from '../../store/thunks/sync';
import { formatCornerTitle, formatDeltaSec, listDeltaTones } from '../../utils/analysisFormat';
import { Badge, Button, Card, Column, Icon, Notice, Row, Text, Touchable } from '../common';

function FindingRow({ finding, tone, onPress }) {
  const units = useUnits();
  const timeLostMs = finding.timeLostSec * 1000;
  return (
    <Touchable onPress={onPress} style={{ gap: 2 }}>
      <Row>
        <Text variant="cardTitle" style={{ flex: 1 }}>
          {formatCornerTitle({ number: finding.cornerNumber, name: finding.cornerName })}
        </Text>
        <Badge label={`${formatDeltaSec(timeLostMs)} a lap`} tone={tone} />
        <Icon name="chevron-forward" size={16} color="textMuted" />
      </Row>
      <Text>{writeAdvice(finding, units)}</Text>
    </Touchable>
  );
}

/** Says what the server's summary is waiting for. `analysis` is undefined while it is out of date. */
function SummaryStatus({ sessionId, analysis }) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [retry, isRetrying] = useAction(async () => {
    await dispatch(callApi(retrySummary, sessionId));
    await dispatch(syncNow());
  });

  if (analysis?.status === 'ready' || (!analysis && isOnline)) {
    return null;
  }
  if (!isOnline) {
    return (
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        title={WAITING_FOR_CONNECTION}
        message="This phone worked out the advice above. The team’s summary follows with coverage."
      />
    );
  }
  if (analysis.status === 'pending') {
    return <Notice icon="sparkles-outline" title="Writing the AI summary…" />;
  }
  return (
    <Column gap="sm">
      <Notice
        tone="warning"
        title="No AI summary"
        message={getErrorMessage({ code: analysis.errorCode })}
      />
      <Button
        label="Try again"
        variant="secondary"
        isCompact
        isLoading={isRetrying}
        onPress={retry}
      />
    </Column>
  );
}

/** The findings always come from the laps on this phone. Only a model's text is labelled AI. */
export function SummaryCard({ sessionId, laps, onOpenCorner }) {
  const findings = useSelector((state) => selectSessionFindings(state, sessionId));
  const record = useRecord('analysis', sessionId);
  const analysis = record?.findingsKey === getFindingsKey(findings) ? record : undefined;
  const tones = listDeltaTones(findings.map((finding) => finding.timeLostSec * 1000));
  const isByModel = analysis?.source === 'model';
  const emptyMessage =
    listRepresentativeLaps(laps).length < 2
      ? 'It takes two laps at pace to show where the time is.'
      : 'Every corner is within three hundredths of its best on a typical lap.';

  return (
    <Card>
      <Text role="heading" variant="label" color="textMuted">
        Driver summary
      </Text>
      {isByModel && (
        <Column gap="sm">
          <Row>
            <Badge label="Written by AI" icon="sparkles" tone="primary" />
          </Row>
          <Text>{analysis.summary}</Text>
        </Column>
      )}
      {findings.map((finding, index) => (
        <FindingRow
          tone={tones[index]}
          key={finding.cornerNumber}
          finding={finding}
          onPress={() => onOpenCorner(finding.cornerNumber)}
        />
      ))}
      {findings.length === 0 ? (
        <Text color="textMuted">{emptyMessage}</Text>
      ) : (
        <SummaryStatus sessionId={sessionId} analysis={analysis} />
      )}
    </Card>
  );
}
