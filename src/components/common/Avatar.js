import { View } from 'react-native';
import { useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

function getInitials(name) {
  const words = name.trim().split(/\s+/);
  const firstLetters = [words[0], ...words.slice(1).slice(-1)].map((word) => [...word][0] ?? '');
  return firstLetters.join('').toUpperCase();
}

export function Avatar({ name = '', size = 36 }) {
  const { colors } = useTheme();
  const circleStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fill,
  };
  const fontSize = Math.max(11, Math.round(size * 0.36));
  return (
    <View aria-hidden style={circleStyle}>
      {name ? (
        <Text allowFontScaling={false} style={{ fontSize, lineHeight: size, fontWeight: '700' }}>
          {getInitials(name)}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} color="textMuted" />
      )}
    </View>
  );
}
