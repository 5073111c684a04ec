import { getFindingsKey, listRepresentativeLaps, writeAdvice } from '@outlap/domain/analysis';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useRecord } from '../../hooks/useRecords';
import { useUnits } from '../../hooks/useUnits';
import { selectSessionFindings } from '../../store/selectors/analysis';
import { SPACING } from '../../theme';
import { formatDeltaSec, listDeltaTones } from '../../utils/analysisFormat';
import { Badge, Card, Column, Icon, Row, SectionLabel, Text, Touchable } from '../common';
import { SummaryStatus } from './SummaryStatus';

const CARD_STYLE = { gap: SPACING.sm, paddingTop: SPACING.sm };

function FindingRow({ finding, tone, onPress }) {
  const units = useUnits();
  return (
    <Touchable onPress={onPress} style={{ gap: 2 }}>
      <Row>
        <Text variant="cardTitle" style={{ flex: 1 }}>
          Turn {finding.cornerNumber}
        </Text>
        <Badge label={`${formatDeltaSec(finding.timeLostSec * 1000)} a lap`} tone={tone} />
        <Icon name="chevron-forward" size={16} color="textMuted" />
      </Row>
      {finding.cornerName ? (
        <Text variant="secondary" color="textMuted">
          {finding.cornerName}
        </Text>
      ) : null}
      <Text>{writeAdvice(finding, units)}</Text>
    </Touchable>
  );
}

/**
 * The findings always come from the laps on this phone. The first shows at once, so that the map
 * fits below it. A model's text is labelled AI, and all findings show beneath it as its evidence.
 */
export function SummaryCard({ sessionId, laps, onOpenCorner }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const findings = useSelector((state) => selectSessionFindings(state, sessionId));
  const record = useRecord('analysis', sessionId);
  const analysis = record?.findingsKey === getFindingsKey(findings) ? record : undefined;
  const tones = listDeltaTones(findings.map((finding) => finding.timeLostSec * 1000));
  const isByModel = analysis?.source === 'model';
  const isCollapsible = findings.length > 1 && !isByModel;
  const visibleFindings = isCollapsible && !isExpanded ? findings.slice(0, 1) : findings;
  const emptyMessage =
    listRepresentativeLaps(laps).length < 2
      ? 'It takes two laps at pace to show where the time is.'
      : 'Every corner is within three hundredths of its best on a typical lap.';

  return (
    <Card style={CARD_STYLE}>
      <SectionLabel
        label="Driver summary"
        {...(isCollapsible && {
          detail: isExpanded ? 'Show less' : `Show top ${findings.length}`,
          onPressDetail: () => setIsExpanded(!isExpanded),
        })}
      />
      {isByModel && (
        <Column gap="sm" align="flex-start">
          <Badge label="Written by AI" icon="sparkles" tone="primary" />
          <Text>{analysis.summary}</Text>
        </Column>
      )}
      {findings.length === 0 ? (
        <Text color="textMuted">{emptyMessage}</Text>
      ) : (
        <Column gap="md">
          {visibleFindings.map((finding, index) => (
            <FindingRow
              key={finding.cornerNumber}
              finding={finding}
              tone={tones[index]}
              onPress={() => onOpenCorner(finding.cornerNumber)}
            />
          ))}
          <SummaryStatus sessionId={sessionId} analysis={analysis} />
        </Column>
      )}
    </Card>
  );
}
