import { NETWORK_LABELS } from '@outlap/domain/networks';
import { View } from 'react-native';
import { getDeliveryBadge } from '../../config/deliveryStates';
import { createUseStyles, RADII } from '../../theme';
import { Icon, Row } from '../common';

/** The networks of a post, each with the state of its delivery where it has one. */
export function NetworkIconRow({ networks, deliveries = [] }) {
  const styles = useStyles();
  return (
    <Row style={styles.row}>
      {networks.map((network) => {
        const delivery = deliveries.find((entry) => entry.network === network);
        const status = delivery && getDeliveryBadge(delivery);
        const label = [NETWORK_LABELS[network], status?.label].filter(Boolean).join(': ');
        return (
          <View key={network} accessible role="img" aria-label={label}>
            <Icon name={`logo-${network}`} size={18} />
            {status && (
              <View style={styles.statusIcon}>
                <Icon name={status.icon} size={12} color={status.tone} />
              </View>
            )}
          </View>
        );
      })}
    </Row>
  );
}

const useStyles = createUseStyles((colors) => ({
  row: { gap: 10 },
  statusIcon: {
    position: 'absolute',
    right: -6,
    bottom: -4,
    borderRadius: RADII.pill,
    backgroundColor: colors.card,
  },
}));
