import { View } from 'react-native';
import { useTheme } from '../../theme';
import { NETWORK_COLORS } from '../../theme/networkColors';
import { Icon } from '../common';

/** A network's logo on its brand color. Screen readers skip it, so name the network beside it. */
export function NetworkIcon({ network, size = 36 }) {
  const { colors } = useTheme();
  const style = {
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size * 0.28,
    backgroundColor: NETWORK_COLORS[network],
    // TikTok's black needs an edge on a dark card.
    borderWidth: network === 'tiktok' ? 1 : 0,
    borderColor: colors.border,
  };
  return (
    <View style={style}>
      <Icon name={`logo-${network}`} size={Math.round(size * 0.58)} color="onAction" />
    </View>
  );
}
