import { useSelector } from 'react-redux';
import { CarCard } from '../../components/cars/CarCard';
import {
  EmptyState,
  FloatingButton,
  ListBody,
  Screen,
  SectionLabel,
} from '../../components/common';
import { usePermission } from '../../hooks/useMember';
import { useNow } from '../../hooks/useNow';
import { useOpenCreateForm } from '../../hooks/useOpenCreateForm';
import { selectSortedCars } from '../../store/selectors/timetable';
import { formatCount } from '../../utils/format';

function listRows(cars) {
  const activeCars = cars.filter((car) => !car.isRetired);
  const retiredCars = cars.filter((car) => car.isRetired);
  const createSection = (label, icon, sectionCars) =>
    sectionCars.length > 0 ? [{ id: icon, section: { label, icon } }, ...sectionCars] : [];
  return [
    ...createSection(
      `${formatCount(activeCars.length, 'car')} in service`,
      'car-sport-outline',
      activeCars,
    ),
    ...createSection('Retired', 'archive-outline', retiredCars),
  ];
}

export function CarsScreen() {
  const nowMs = useNow();
  const cars = useSelector(selectSortedCars);
  const canCreate = usePermission('schedule:write');
  const openCarForm = useOpenCreateForm('car', 'CarForm');
  const addAction = canCreate && { label: 'Add car', onPress: () => openCarForm() };

  return (
    <Screen
      title="Cars"
      floatingButton={cars.length > 0 && addAction && <FloatingButton {...addAction} />}
    >
      <ListBody
        data={listRows(cars)}
        getItemType={(row) => (row.section ? 'label' : 'car')}
        renderItem={({ item }) =>
          item.section ? <SectionLabel {...item.section} /> : <CarCard car={item} nowMs={nowMs} />
        }
        emptyState={
          <EmptyState
            icon="car-sport-outline"
            title="No cars yet"
            message={
              canCreate
                ? 'Add a car to keep its baselines, setup history and safety dates together.'
                : 'The team’s cars appear here once an admin adds them.'
            }
            action={addAction}
          />
        }
      />
    </Screen>
  );
}
