import { NETWORK_LABELS } from '@outlap/domain/networks';
import { View } from 'react-native';
import { createUseStyles, MIN_TOUCH_SIZE, RADII } from '../../theme';
import { Icon, Row, Touchable } from '../common';

/** Chooses whose preview shows. `flaggedNetworks` get an alert mark. */
export function NetworkTabs({ networks, value, flaggedNetworks = [], onChange }) {
  const styles = useStyles();
  return (
    <Row role="tablist" style={styles.row}>
      {networks.map((network) => {
        const isSelected = network === value;
        const isFlagged = flaggedNetworks.includes(network);
        return (
          <Touchable
            key={network}
            hasHaptics
            role="tab"
            label={`${NETWORK_LABELS[network]} preview${isFlagged ? ', incomplete' : ''}`}
            aria-selected={isSelected}
            onPress={() => onChange(network)}
            style={styles.target}
          >
            <View style={[styles.tab, isSelected && styles.selected]}>
              <Icon name={`logo-${network}`} color={isSelected ? 'primary' : 'text'} />
            </View>
            {isFlagged && (
              <Icon name="alert-circle" size={15} color="warning" style={styles.flag} />
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createUseStyles((colors) => ({
  row: { gap: 0, marginLeft: -4 },
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tab: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
  },
  selected: { backgroundColor: colors.primaryTint },
  flag: { position: 'absolute', top: 1, right: 1 },
}));
