import { formatInteger, formatQuantity } from '@outlap/domain/units';
import { useUnits } from '../../hooks/useUnits';
import { createUseStyles, SPACING } from '../../theme';
import { Column, ListGroup, Row, SectionLabel, Text } from '../common';
import { formatSeconds } from './gearingText';

/** `getCell(result)` returns `{ text, detail?, color? }`. */
function TableRow({ label, candidates, getCell }) {
  const styles = useStyles();
  const cells = candidates.map(({ name, result }) => ({ name, ...getCell(result, name) }));
  const spokenCells = cells.map(({ name, text, detail = '' }) => `${name} ${text} ${detail}`);
  return (
    <Row accessible aria-label={`${label}: ${spokenCells.join(', ')}`} gap="xs" style={styles.row}>
      <Text variant="secondary" color="textMuted" style={styles.label}>
        {label}
      </Text>
      {cells.map(({ name, text, detail, color }) => (
        <Column key={name} isFlexible align="flex-end">
          <Text variant="secondaryStrong" color={color} align="right">
            {text}
          </Text>
          {detail ? (
            <Text variant="caption" color="textMuted" align="right" style={styles.detail}>
              {detail}
            </Text>
          ) : null}
        </Column>
      ))}
    </Row>
  );
}

function listSummaryRows(units) {
  return {
    'Over-rev': ({ overRevRanges, overRevMs, overRevM }) =>
      overRevRanges.length > 0
        ? {
            text: formatSeconds(overRevMs),
            detail: formatQuantity(overRevM, 'distance', units),
            color: 'danger',
          }
        : { text: 'None' },
    'Peak rpm in top gear': ({ peakRpm, overRevRanges }) => ({
      text: formatInteger(peakRpm),
      color: overRevRanges.length > 0 ? 'danger' : 'text',
    }),
    Upshifts: ({ upshiftCount }) => ({ text: String(upshiftCount) }),
    'Awkward upshifts': ({ mistimedUpshiftIndexes }) => ({
      text: String(mistimedUpshiftIndexes.length),
      color: mistimedUpshiftIndexes.length > 0 ? 'warning' : 'text',
    }),
    Downshifts: ({ downshiftCount }) => ({ text: String(downshiftCount) }),
    'Unused gears': ({ unusedGearNumbers }) => ({ text: unusedGearNumbers.join(', ') || 'None' }),
  };
}

/** The simulated `candidates` side by side: the lap's totals, and then each apex. */
export function CandidateTable({ candidates, selectedName }) {
  const units = useUnits();
  const { apexes } = candidates[0].result;
  const renderHeader = (label) => (
    <TableRow
      label={label}
      candidates={candidates}
      getCell={(_result, name) => ({
        text: name,
        color: name === selectedName ? 'primary' : 'text',
      })}
    />
  );

  return (
    <>
      <SectionLabel icon="git-compare-outline" label="Side by side" />
      <ListGroup>
        {renderHeader('Per lap')}
        {Object.entries(listSummaryRows(units)).map(([label, getCell]) => (
          <TableRow key={label} label={label} candidates={candidates} getCell={getCell} />
        ))}
      </ListGroup>
      {apexes.length > 0 && <SectionLabel icon="navigate-outline" label="RPM at each apex" />}
      {apexes.length > 0 && (
        <ListGroup>
          {renderHeader('Corner')}
          {apexes.map(({ number }, index) => (
            <TableRow
              key={number}
              label={`Turn ${number}`}
              candidates={candidates}
              getCell={(result) => ({
                text: formatInteger(result.apexes[index].rpm),
                detail: `gear ${result.apexes[index].gearNumber}`,
              })}
            />
          ))}
        </ListGroup>
      )}
      <Text variant="secondary" color="textMuted">
        Gears are simulated on the speeds that were driven, so no lap time is predicted. An awkward
        upshift falls inside a corner, or under a second before braking.
      </Text>
    </>
  );
}

const useStyles = createUseStyles(() => ({
  row: { minHeight: 40, paddingVertical: SPACING.xs },
  label: { width: '26%' },
  detail: { fontWeight: '400' },
}));
