import { LOGISTICS_FIELDS } from '../../config/logistics';
import { SPACING } from '../../theme';
import { Button, Column, EmptyState, IconCircle, ListGroup, Row, Text } from '../common';

/** `onEdit` is false for a member who may not edit the event. */
export function LogisticsPanel({ event, onEdit }) {
  const fields = LOGISTICS_FIELDS.filter(({ name }) => event[name]);
  if (fields.length === 0) {
    return (
      <EmptyState
        icon="bus-outline"
        title="No logistics yet"
        message="Transport, the paddock spot and the hotel appear here for the whole crew."
        action={onEdit && { label: 'Add logistics', onPress: onEdit }}
      />
    );
  }
  return (
    <>
      <ListGroup>
        {fields.map(({ name, label, icon }) => (
          <Row key={name} gap="md" align="flex-start" style={{ paddingVertical: SPACING.lg }}>
            <IconCircle name={icon} />
            <Column isFlexible>
              <Text variant="label" color="textMuted">
                {label}
              </Text>
              <Text selectable>{event[name]}</Text>
            </Column>
          </Row>
        ))}
      </ListGroup>
      {onEdit && (
        <Button variant="tinted" icon="create-outline" label="Edit logistics" onPress={onEdit} />
      )}
    </>
  );
}
