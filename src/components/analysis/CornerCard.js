import { extractFindings, writeAdvice } from '@outlap/domain/analysis';
import { getUnit, toDisplayValue } from '@outlap/domain/units';
import { useMemo } from 'react';
import { useLapTraces } from '../../hooks/useLapTraces';
import { useUnits } from '../../hooks/useUnits';
import { useTheme } from '../../theme';
import { formatDeltaSec } from '../../utils/analysisFormat';
import { joinParts } from '../../utils/format';
import { DistanceCharts } from '../charts/DistanceCharts';
import { Badge, Card, Column, Divider, Row, Text } from '../common';
import { applyLapColors, createPedalPanel, createSpeedPanel, hasSeries } from './lapPanels';

const SPEED_CLASS_LABELS = { slow: 'Slow', medium: 'Medium', fast: 'Fast' };
const VALUE_STYLE = { width: '26%' };
// The charts begin this far before the earlier brake point, as a share of its distance to the apex.
const BRAKE_MARGIN_RATIO = 1.2;

function PassTable({ corner, hasBrakePoints }) {
  const units = useUnits();
  const { bestPass, typicalPass, isBrakeEstimated, timeLostMs } = corner;
  const passes = timeLostMs > 0 ? [bestPass, typicalPass] : [bestPass];
  const createRow = (label, field, quantity, digitCount) => ({
    label,
    symbol: getUnit(quantity, units).symbol,
    formatValue: (pass) =>
      pass[field] === null
        ? 'None'
        : toDisplayValue(pass[field], quantity, units).toFixed(digitCount),
  });
  const rows = [
    createRow('Min speed', 'minSpeedKph', 'speed', 1),
    hasBrakePoints &&
      createRow(isBrakeEstimated ? 'Brake (est.)' : 'Brake point', 'brakeM', 'distance', 0),
    createRow('Exit speed', 'exitSpeedKph', 'speed', 1),
    { label: 'Time', symbol: 's', formatValue: ({ timeMs }) => (timeMs / 1000).toFixed(2) },
  ].filter(Boolean);
  const headings = [`Lap ${bestPass.lapNumber}`, 'Typical'];
  const tones = ['best', 'primary'];

  return (
    <Column gap="sm">
      <Row gap="xs" justify="flex-end">
        {passes.map((_, index) => (
          <Text key={index} variant="label" color={tones[index]} align="right" style={VALUE_STYLE}>
            {headings[index]}
          </Text>
        ))}
      </Row>
      {rows.map(({ label, symbol, formatValue }) => (
        <Row key={label} accessible gap="xs">
          <Row gap="xs" align="baseline" isWrapping isFlexible>
            <Text>{label}</Text>
            <Text variant="secondary" color="textMuted">
              {symbol}
            </Text>
          </Row>
          {passes.map((pass, index) => (
            <Text key={index} variant="bodyStrong" align="right" style={VALUE_STYLE}>
              {formatValue(pass)}
            </Text>
          ))}
        </Row>
      ))}
    </Column>
  );
}

/** Draws the best pass through the corner over a typical one. */
function PassCharts({ layout, corner, cursor }) {
  const theme = useTheme();
  const units = useUnits();
  const { zone, bestPassLap: bestLap, typicalPassLap: typicalLap } = corner;
  const [bestTrace, typicalTrace] = useLapTraces([bestLap, typicalLap]).traces;

  const brakeM = Math.max(corner.bestPass.brakeM ?? 0, corner.typicalPass.brakeM ?? 0);

  const corners = useMemo(() => [corner], [corner]);
  const panels = useMemo(() => {
    const laps = applyLapColors(
      [
        { lap: bestLap, trace: bestTrace, label: 'best pass' },
        { lap: typicalLap, trace: typicalTrace, label: 'typical pass' },
      ],
      theme,
    );
    const pedalPanels = ['brake', 'throttle'].map((name) =>
      createPedalPanel({ layout }, laps, name),
    );
    return [createSpeedPanel({ layout }, laps, units), ...pedalPanels].filter(hasSeries);
  }, [layout, bestLap, bestTrace, typicalLap, typicalTrace, theme, units]);

  return (
    <DistanceCharts
      panels={panels}
      corners={corners}
      cursor={cursor}
      startM={Math.min(zone.startM, corner.startM, corner.apexM - brakeM * BRAKE_MARGIN_RATIO)}
      endM={Math.max(zone.endM, corner.endM)}
    />
  );
}

/** One corner of summarizeCorners. `hasBrakePoints` is false for a logger below 5 Hz. */
export function CornerCard({ layout, corner, tone, cursor, hasBrakePoints }) {
  const { number, name, direction, speedClass, timeLostMs } = corner;
  const units = useUnits();
  const [finding] = extractFindings([corner]);
  return (
    <Card>
      <Column>
        <Row justify="space-between">
          <Text role="heading" variant="heading">
            Turn {number}
          </Text>
          {timeLostMs > 0 && <Badge label={`${formatDeltaSec(timeLostMs)} a lap`} tone={tone} />}
        </Row>
        <Text variant="secondary" color="textMuted">
          {joinParts(name, `${SPEED_CLASS_LABELS[speedClass]} ${direction}`)}
        </Text>
      </Column>
      {finding && <Text>{writeAdvice(finding, units)}</Text>}
      <PassTable corner={corner} hasBrakePoints={hasBrakePoints} />
      <Text variant="secondary" color="textMuted">
        {hasBrakePoints
          ? 'The brake point is the distance before the apex.'
          : 'Brake points need GPS at 5 Hz or more.'}
      </Text>
      <Divider />
      <PassCharts layout={layout} corner={corner} cursor={cursor} />
    </Card>
  );
}
