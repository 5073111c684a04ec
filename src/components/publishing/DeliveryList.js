import { NETWORK_LABELS } from '@outlap/domain/networks';
import { describeDeliveryError } from '@outlap/domain/posts';
import { Linking } from 'react-native';
import { getDeliveryBadge } from '../../config/deliveryStates';
import { useAction } from '../../hooks/useAction';
import { useSocialAccounts } from '../../hooks/useSocialAccounts';
import { SPACING } from '../../theme';
import { formatDateTime } from '../../utils/format';
import { formatPostTime } from '../../utils/postFormat';
import { Badge, Button, Column, ListGroup, ListRow, Row, Text } from '../common';
import { NetworkIcon } from '../networks/NetworkIcon';

function describeDelivery(delivery, timezone) {
  if (delivery.state === 'inbox') {
    return 'Open the TikTok app to finish and post it.';
  }
  if (delivery.retryAt) {
    return `${NETWORK_LABELS[delivery.network]} asked to wait. Next try: ${formatPostTime(delivery.retryAt, timezone)}.`;
  }
  return delivery.errorCode && describeDeliveryError(delivery);
}

/** Asks what a person finds on the account. */
function ConfirmationButtons({ network, actions }) {
  const profileUrl = useSocialAccounts()[network]?.profileUrl;
  const [openAccount] = useAction(() => Linking.openURL(profileUrl));
  return (
    <>
      {profileUrl && (
        <Button
          isCompact
          variant="tinted"
          icon="open-outline"
          label={`Look on ${NETWORK_LABELS[network]}`}
          onPress={openAccount}
        />
      )}
      <Row>
        <Button
          isCompact
          isFlexible
          variant="secondary"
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
    </>
  );
}

function DeliveryRow({ delivery, timezone, actions }) {
  const { network, state, url, publishedAt } = delivery;
  const [openPost] = useAction(() => Linking.openURL(url));
  const explanation = describeDelivery(delivery, timezone);
  const linkProps = url && {
    role: 'link',
    label: `Open the post on ${NETWORK_LABELS[network]}`,
    onPress: openPost,
  };
  const badge = getDeliveryBadge(delivery);
  return (
    <Column>
      <ListRow
        leading={<NetworkIcon network={network} size={36} />}
        title={NETWORK_LABELS[network]}
        subtitle={publishedAt && formatDateTime(publishedAt, timezone)}
        trailing={<Badge {...badge} icon={url ? 'open-outline' : badge.icon} />}
        {...linkProps}
      />
      {explanation ? (
        <Column gap="sm" style={{ paddingBottom: SPACING.md }}>
          <Text variant="secondary" color={badge.tone === 'danger' ? 'danger' : 'textMuted'}>
            {explanation}
          </Text>
          {state === 'unconfirmed' && actions && (
            <ConfirmationButtons network={network} actions={actions} />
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
