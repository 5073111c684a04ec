import { View } from 'react-native';
import { createUseStyles, RADII, SPACING } from '../../theme';
import { formatBuildSpec } from '../../utils/scheduleFormat';
import { Column, Row, Text } from '../common';

const PLATE_SIZE = 56;

/** A car's large number plate with its name and build spec. */
export function CarHeading({ car }) {
  const styles = useStyles();
  return (
    <Row gap="md">
      <View style={[styles.plate, car.isRetired && styles.retired]}>
        <Text
          aria-label={`Car ${car.number}`}
          variant={car.number.length > 3 ? 'cardTitle' : 'tile'}
          color="card"
          style={styles.number}
        >
          {car.number}
        </Text>
      </View>
      <Column isFlexible>
        <Text variant="cardTitle">{car.name}</Text>
        <Text variant="secondary" color="textMuted">
          {formatBuildSpec(car) || 'No build spec yet'}
        </Text>
      </Column>
    </Row>
  );
}

const useStyles = createUseStyles((colors) => ({
  plate: {
    minWidth: PLATE_SIZE,
    minHeight: PLATE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.input,
    backgroundColor: colors.text,
  },
  retired: { backgroundColor: colors.textMuted },
  number: { fontWeight: '800', fontStyle: 'italic' },
}));
