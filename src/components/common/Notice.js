import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, SPACING, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DEFAULT_ICONS = {
  primary: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
  neutral: 'information-circle-outline',
};

/** A tinted message within a screen. With `onPress` it leads somewhere. */
export function Notice({ title, message, tone = 'primary', icon = DEFAULT_ICONS[tone], onPress }) {
  const { colors } = useTheme();
  const style = {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    gap: 10,
    padding: SPACING.md,
    borderRadius: RADII.input,
    backgroundColor: colors[`${tone}Tint`],
  };
  const content = (
    <>
      <Icon name={icon} size={18} color={tone} />
      <Column isFlexible style={{ justifyContent: 'center' }}>
        {title ? (
          <Text variant="secondaryStrong" color={tone}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="secondary" color={tone}>
            {message}
          </Text>
        ) : null}
      </Column>
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
      <Icon name="chevron-forward" size={18} color={tone} style={{ alignSelf: 'center' }} />
    </Touchable>
  ) : (
    <View accessible role={tone === 'danger' ? 'alert' : undefined} style={style}>
      {content}
    </View>
  );
}
