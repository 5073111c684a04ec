import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { useTheme } from '../../theme';

/** An Ionicon. Screen readers skip it, so its meaning must also be in a label. */
export function Icon({ name, size = 20, color = 'text', style }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}

export function IconCircle({ name, tone = 'primary', size = 36 }) {
  const { colors } = useTheme();
  const style = {
    width: size,
    height: size,
    borderRadius: size / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors[`${tone}Tint`],
  };
  return (
    <View style={style}>
      <Icon name={name} size={Math.round(size / 2)} color={tone} />
    </View>
  );
}
