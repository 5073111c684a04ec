import { EmptyState, ListBody, Screen } from '../../components/common';

export function CarsScreen() {
  return (
    <Screen title="Cars">
      <ListBody
        data={[]}
        emptyState={<EmptyState icon="car-sport-outline" title="No cars yet" />}
      />
    </Screen>
  );
}
