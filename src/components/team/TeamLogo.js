import { Image } from 'expo-image';
import { View } from 'react-native';
import { useTeamLogo } from '../../hooks/useTeamLogo';
import { createUseStyles, RADII } from '../../theme';
import { Avatar } from '../common';

const SIZE = 60;

/** The logo stands on a dark background, because watermarks are usually light. */
export function TeamLogo({ name }) {
  const styles = useStyles();
  const logoUri = useTeamLogo();
  return logoUri ? (
    <View style={styles.frame}>
      <Image
        accessibilityLabel="Team logo"
        source={logoUri}
        contentFit="contain"
        style={styles.image}
      />
    </View>
  ) : (
    <Avatar name={name} size={SIZE} />
  );
}

const useStyles = createUseStyles((colors) => ({
  frame: {
    width: SIZE,
    height: SIZE,
    padding: 5,
    borderRadius: RADII.card,
    backgroundColor: colors.mediaBackground,
  },
  image: { flex: 1 },
}));
