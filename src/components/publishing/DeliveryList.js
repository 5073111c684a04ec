import { NETWORK_LABELS } from '@outlap/domain/networks';
import { describeDeliveryError } from '@outlap/domain/posts';
import { Linking } from 'react-native';
import { DELIVERY_STATES } from '../../config/deliveryStates';
import { useAction } from '../../hooks/useAction';
import { SPACING } from '../../theme';
import { formatDateTime, formatTime } from '../../utils/format';
import { Badge, Button, Column, Icon, ListGroup, ListRow, Row, Text } from '../common';
import { NetworkIcon } from '../networks/NetworkIcon';

function describeDelivery(delivery) {
  if (delivery.state === 'inbox') {
    return 'Open the TikTok app to finish and post it.';
  }
  if (delivery.retryAt) {
    return `${NETWORK_LABELS[delivery.network]} asked us to wait. The next try is at ${formatTime(delivery.retryAt)}.`;
  }
  return delivery.errorCode && describeDeliveryError(delivery);
}

function DeliveryRow({ delivery, timezone, actions }) {
  const { network, state, url, publishedAt } = delivery;
  const [openPost] = useAction(() => Linking.openURL(url));
  const explanation = describeDelivery(delivery);
  const linkProps = url && {
    role: 'link',
    label: `Open the post on ${NETWORK_LABELS[network]}`,
    onPress: openPost,
  };
  return (
    <Column>
      <ListRow
        leading={<NetworkIcon network={network} size={36} />}
        title={NETWORK_LABELS[network]}
        subtitle={publishedAt && formatDateTime(publishedAt, timezone)}
        trailing={
          <Row>
            <Badge {...DELIVERY_STATES[state]} />
            {url ? <Icon name="open-outline" size={18} color="primary" /> : null}
          </Row>
        }
        {...linkProps}
      />
      {explanation ? (
        <Column gap="sm" style={{ paddingBottom: SPACING.md }}>
          <Text variant="secondary" color={state === 'failed' ? 'danger' : 'textMuted'}>
            {explanation}
          </Text>
          {state === 'unconfirmed' && actions && (
            <Row>
              <Button
                isCompact
                isFlexible
                variant="tinted"
                label="It’s live"
                onPress={() => actions.confirmLive(network)}
              />
              <Button
                isCompact
                isFlexible
                variant="secondary"
                label="Not there"
                onPress={() => actions.confirmMissing(network)}
              />
            </Row>
          )}
        </Column>
      ) : null}
    </Column>
  );
}

/** With the `actions` of usePostActions, an unconfirmed delivery asks what the account shows. */
export function DeliveryList({ deliveries, ...rowProps }) {
  return (
    <ListGroup>
      {deliveries.map((delivery) => (
        <DeliveryRow key={delivery.id} delivery={delivery} {...rowProps} />
      ))}
    </ListGroup>
  );
}
