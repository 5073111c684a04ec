import { EmptyState, ListBody, Screen } from '../../components/common';

export function EventsScreen() {
  return (
    <Screen title="Events">
      <ListBody
        data={[]}
        emptyState={
          <EmptyState icon="flag-outline" title="No events yet – create your first race weekend" />
        }
      />
    </Screen>
  );
}
