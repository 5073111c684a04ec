import { EmptyState, ListBody, Screen } from '../../components/common';

export function ApprovalsScreen() {
  return (
    <Screen title="Approvals">
      <ListBody
        data={[]}
        emptyState={<EmptyState icon="checkmark-done-outline" title="Nothing to approve" />}
      />
    </Screen>
  );
}
