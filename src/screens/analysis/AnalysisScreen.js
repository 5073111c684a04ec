import { EmptyState, ListBody, Screen } from '../../components/common';

export function AnalysisScreen() {
  return (
    <Screen title="Analysis">
      <ListBody
        data={[]}
        emptyState={<EmptyState icon="analytics-outline" title="No laps yet" />}
      />
    </Screen>
  );
}
