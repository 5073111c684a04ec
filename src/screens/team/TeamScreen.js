import { EmptyState, ListBody, Screen } from '../../components/common';

export function TeamScreen() {
  return (
    <Screen title="Team">
      <ListBody
        data={[]}
        emptyState={<EmptyState icon="people-outline" title="No teammates yet" />}
      />
    </Screen>
  );
}
