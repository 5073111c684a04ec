import { useNavigation } from '@react-navigation/native';
import { joinParts } from '../../utils/format';
import { formatBuildSpec } from '../../utils/scheduleFormat';
import { ListGroup, ListRow } from '../common';

/** The row above a section's fields: the car on Build, and with `onOpenGearing` the optimizer. */
export function SectionLink({ section, car, onOpenGearing }) {
  const navigation = useNavigation();
  const rowsBySection = {
    build: car && {
      icon: 'car-sport-outline',
      title: formatBuildSpec(car) || car.name,
      subtitle: joinParts(car.year, car.chassisId && `Chassis ${car.chassisId}`),
      onPress: () => navigation.navigate('CarDetail', { carId: car.id }),
    },
    gearing: onOpenGearing && {
      icon: 'speedometer-outline',
      title: 'Gearing optimizer',
      subtitle: 'Try ratios on a recorded lap',
      onPress: onOpenGearing,
    },
  };
  return (
    rowsBySection[section] && (
      <ListGroup>
        <ListRow {...rowsBySection[section]} />
      </ListGroup>
    )
  );
}
