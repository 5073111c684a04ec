import { useRecords } from '../../hooks/useRecords';
import { Card, EmptyState, ListBody, Text } from '../common';

export function PublishQueue() {
  return (
    <ListBody
      data={useRecords('post')}
      renderItem={({ item }) => (
        <Card>
          <Text variant="cardTitle">{item.title}</Text>
        </Card>
      )}
      emptyState={<EmptyState icon="paper-plane-outline" title="No posts yet" />}
    />
  );
}
