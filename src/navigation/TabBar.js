import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../components/common';
import { useTabBadges } from '../hooks/useTabBadges';
import { createUseStyles, RADII, SPACING } from '../theme';
import { getRoute } from './routes';

function TabButton({ tab, isSelected, badgeCount, onPress }) {
  const styles = useStyles();
  const color = isSelected ? 'text' : 'textMuted';
  return (
    <Touchable
      role="tab"
      label={badgeCount ? `${tab.label}, ${badgeCount} waiting` : tab.label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon name={isSelected ? tab.icon : `${tab.icon}-outline`} size={24} color={color} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <Text allowFontScaling={false} variant="caption" color="onAction" style={styles.label}>
              {Math.min(badgeCount, 99)}
            </Text>
          </View>
        )}
      </View>
      <Text variant="caption" color={color} maxFontSizeMultiplier={1.2} style={styles.label}>
        {tab.label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ tabs, state, navigation, insets }) {
  const styles = useStyles();
  const badgeCounts = useTabBadges();
  const selectedRoute = state.routes[state.index];
  const focusedRouteName = getFocusedRouteNameFromRoute(selectedRoute);
  if (focusedRouteName && !getRoute(focusedRouteName).hasTabBar) {
    return null;
  }

  // The stack of the selected tab returns to its first screen on `tabPress`.
  function selectTab({ name }) {
    const { key } = state.routes.find((route) => route.name === name);
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (name !== selectedRoute.name) {
      navigation.navigate(name);
    }
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.xs) }]}
    >
      {tabs.map((tab) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isSelected={tab.name === selectedRoute.name}
          badgeCount={badgeCounts[tab.name]}
          onPress={() => selectTab(tab)}
        />
      ))}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, minHeight: 50, alignItems: 'center', gap: 1, paddingTop: 7 },
  label: { fontSize: 11 },
  badge: {
    position: 'absolute',
    top: -4,
    left: 15,
    minWidth: 17,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.action,
  },
}));
