import { EmptyState, ListBody, Screen } from '../../components/common';

export function SponsorMediaScreen() {
  return (
    <Screen title="Media">
      <ListBody
        data={[]}
        emptyState={<EmptyState icon="film-outline" title="Nothing published yet" />}
      />
    </Screen>
  );
}
