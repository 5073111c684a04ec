import { EmptyState, ListBody, Screen } from '../../components/common';

export function MediaScreen() {
  return (
    <Screen title="Media">
      <ListBody data={[]} emptyState={<EmptyState icon="film-outline" title="No media yet" />} />
    </Screen>
  );
}
