import { getUnit, toDisplayValue } from '@outlap/domain/units';
import { useUnits } from '../../hooks/useUnits';
import { createUseStyles, MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { formatCornerTitle, listDeltaTones } from '../../utils/analysisFormat';
import { formatSigned } from '../../utils/format';
import { Card, Column, Row, Text, Touchable } from '../common';

const COLUMNS = [
  { title: 'Min', field: 'minSpeedKph', quantity: 'speed' },
  { title: 'Brake', field: 'brakeM', quantity: 'distance' },
  { title: 'Exit', field: 'exitSpeedKph', quantity: 'speed' },
];

/** The best lap's figures in each corner, with the time that a typical lap loses there. */
export function CornerTable({ corners, selectedId, onSelect }) {
  const styles = useStyles();
  const units = useUnits();
  const getSymbol = (quantity) => getUnit(quantity, units).symbol;
  const headings = [
    ...COLUMNS.map(({ title, quantity }) => [title, getSymbol(quantity)]),
    ['Lost', 's'],
  ];

  const tones = listDeltaTones(corners.map((corner) => corner.timeLostMs));

  function renderRow(corner) {
    const values = COLUMNS.map(({ field, quantity }) =>
      corner[field] === null
        ? '–'
        : String(Math.round(toDisplayValue(corner[field], quantity, units))),
    );
    const timeLost = formatSigned(corner.timeLostMs / 1000, 2);
    const cells = [...values, timeLost].map((value, index) =>
      [headings[index][0], value, headings[index][1]].join(' '),
    );
    return (
      <Touchable
        key={corner.id}
        label={[formatCornerTitle(corner), ...cells].join(', ')}
        aria-selected={corner.id === selectedId}
        onPress={() => onSelect(corner)}
        style={[styles.row, corner.id === selectedId && styles.selected]}
      >
        <Column isFlexible>
          <Text variant="bodyStrong">T{corner.number}</Text>
          {corner.name ? (
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {corner.name}
            </Text>
          ) : null}
        </Column>
        {values.map((value, index) => (
          <Text key={index} align="right" style={styles.cell}>
            {value}
          </Text>
        ))}
        <Text
          variant="bodyStrong"
          color={tones[corner.number - 1]}
          align="right"
          style={[styles.cell, styles.wideCell]}
        >
          {timeLost}
        </Text>
      </Touchable>
    );
  }

  return (
    <Card isFlush>
      <Row aria-hidden justify="flex-end" style={styles.header}>
        {headings.map(([title, symbol], index) => (
          <Column
            key={title}
            align="flex-end"
            style={[styles.cell, index === COLUMNS.length && styles.wideCell]}
          >
            <Text variant="caption" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {symbol}
            </Text>
          </Column>
        ))}
      </Row>
      {corners.map(renderRow)}
    </Card>
  );
}

const useStyles = createUseStyles((colors) => ({
  header: { gap: 0, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  selected: { backgroundColor: colors.fill },
  cell: { width: '17%' },
  wideCell: { width: '23%' },
}));
