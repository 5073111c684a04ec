import { MIN_SILENCE_MS, SILENCE_THRESHOLD_DB } from '@outlap/domain/media';
import { useState } from 'react';
import { SPACING } from '../../theme';
import { formatCount, formatDuration, joinParts } from '../../utils/format';
import { formatCutDuration, formatLevel, formatSeconds } from '../../utils/mediaFormat';
import { Badge, Button, Card, Column, Divider, Icon, Row, Text } from '../common';
import { StepperRow } from './StepperRow';
import { Waveform } from './Waveform';

const THRESHOLD_STEP_DB = 2;
const MIN_SILENCE_STEP_MS = 500;

function describeCuts({ outcome, cuts, sourceDurationMs, outputDurationMs }) {
  if (cuts.length > 0) {
    const cutDuration = formatCutDuration(sourceDurationMs, outputDurationMs);
    return { tone: 'danger', label: joinParts(formatCount(cuts.length, 'silence'), cutDuration) };
  }
  return outcome === 'all_silent' ? { tone: 'warning', label: 'All silent' } : { label: 'No cuts' };
}

function LengthComparison({ plan }) {
  const sourceLength = formatDuration(plan.sourceDurationMs / 1000);
  const outputLength = formatDuration(plan.outputDurationMs / 1000);
  return (
    <Row justify="space-between" isWrapping>
      <Row
        accessible
        aria-live="polite"
        aria-label={`${sourceLength} before, ${outputLength} after`}
      >
        {plan.cuts.length > 0 && (
          <>
            <Text color="textMuted" style={{ textDecorationLine: 'line-through' }}>
              {sourceLength}
            </Text>
            <Icon name="arrow-forward" size={14} color="textMuted" />
          </>
        )}
        <Text variant="heading">{outputLength}</Text>
      </Row>
      <Badge icon="cut-outline" {...describeCuts(plan)} />
    </Row>
  );
}

/** The waveform and the length before and after, with the settings that change both. */
export function TrimSummaryCard({ playback, levelsDb, plan, options, onChange }) {
  const { silenceThresholdDb, minSilenceMs } = options;
  const [isAdjusting, setIsAdjusting] = useState(options.trimSilence && plan.silences.length === 0);

  return (
    <Card style={{ paddingBottom: isAdjusting ? SPACING.lg : 0 }}>
      <Waveform
        playback={playback}
        levelsDb={levelsDb}
        durationSec={plan.sourceDurationMs / 1000}
        silences={plan.silences}
      />
      <LengthComparison plan={plan} />
      <Column>
        <Divider />
        <Row>
          <Text variant="secondary" color="textMuted" style={{ flex: 1 }}>
            Below {formatLevel(silenceThresholdDb)} for {formatSeconds(minSilenceMs)} or more
          </Text>
          <Button
            label={isAdjusting ? 'Done' : 'Adjust'}
            variant="link"
            isCompact
            aria-expanded={isAdjusting}
            onPress={() => setIsAdjusting(!isAdjusting)}
          />
        </Row>
        {isAdjusting && (
          <Column gap="md">
            <StepperRow
              label="Threshold"
              hint="Raise it for loud in-car audio"
              range={SILENCE_THRESHOLD_DB}
              step={THRESHOLD_STEP_DB}
              value={silenceThresholdDb}
              formatValue={formatLevel}
              onChange={(value) => onChange({ ...options, silenceThresholdDb: value })}
            />
            <StepperRow
              label="Minimum length"
              hint="Shorter pauses stay"
              range={MIN_SILENCE_MS}
              step={MIN_SILENCE_STEP_MS}
              value={minSilenceMs}
              formatValue={formatSeconds}
              onChange={(value) => onChange({ ...options, minSilenceMs: value })}
            />
          </Column>
        )}
      </Column>
    </Card>
  );
}
