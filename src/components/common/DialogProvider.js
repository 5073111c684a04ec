import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DialogContext } from '../../hooks/useDialogs';
import { createUseStyles, RADII, SPACING } from '../../theme';
import { Button } from './Button';
import { CenteredMessage } from './CenteredMessage';
import { Column } from './Layout';
import { ListRow } from './List';
import { Text } from './Text';

function MenuContent({ title, menuItems, onSelect }) {
  return (
    <Column>
      <Text
        role="heading"
        variant="cardTitle"
        numberOfLines={2}
        style={{ marginBottom: SPACING.sm }}
      >
        {title}
      </Text>
      {menuItems.map((item) => (
        <ListRow
          key={item.label}
          title={item.label}
          subtitle={item.subtitle}
          icon={item.icon}
          tone={item.isDestructive ? 'danger' : 'primary'}
          titleColor={item.isDestructive ? 'danger' : 'text'}
          trailing={null}
          onPress={() => onSelect(item)}
        />
      ))}
    </Column>
  );
}

function MessageContent({ title, message, icon, tone, actions = [], onSelect }) {
  return (
    <>
      <View style={{ padding: SPACING.sm }}>
        <CenteredMessage icon={icon} iconSize={56} tone={tone} title={title} message={message} />
      </View>
      {actions.map(({ label, variant, value }) => (
        <Button key={label} label={label} variant={variant} onPress={() => onSelect(value)} />
      ))}
    </>
  );
}

function Dialog({ dialog, onSelect }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const Content = dialog.menuItems ? MenuContent : MessageContent;
  const dismissDialog = () => onSelect(undefined);
  const padding = { paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, SPACING.md) };

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onSelect(undefined);
      return true;
    });
    return () => subscription.remove();
  }, [onSelect]);

  // Not a native Modal: iOS cannot present a picker or a share sheet while one is closing.
  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={dialog.title}
      entering={FadeIn.duration(120)}
      style={[StyleSheet.absoluteFill, styles.backdrop, padding]}
    >
      <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={dismissDialog} />
      <ScrollView bounces={false} style={styles.panel} contentContainerStyle={styles.content}>
        <Content {...dialog} onSelect={onSelect} />
        <Button
          label={dialog.cancelLabel ?? 'Cancel'}
          variant="secondary"
          onPress={dismissDialog}
        />
      </ScrollView>
    </Animated.View>
  );
}

/** Shows the dialogs of useDialogs one at a time, at the bottom, within reach of a thumb. */
export function DialogProvider({ children }) {
  const [dialogs, setDialogs] = useState([]);
  const [dialog] = dialogs;

  const showDialog = useCallback((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setDialogs((queue) => [...queue, { ...options, resolve }]));
  }, []);

  function handleSelect(value) {
    setDialogs((queue) => queue.filter((entry) => entry !== dialog));
    dialog.resolve(value);
  }

  return (
    <DialogContext value={showDialog}>
      {/* Without collapsable, toggling aria-hidden would reparent every native screen. */}
      <View aria-hidden={Boolean(dialog)} collapsable={false} style={{ flex: 1 }}>
        {children}
      </View>
      {dialog && <Dialog dialog={dialog} onSelect={handleSelect} />}
    </DialogContext>
  );
}

const useStyles = createUseStyles((colors) => ({
  backdrop: {
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.backdrop,
  },
  panel: { flexGrow: 0, borderRadius: RADII.sheet, backgroundColor: colors.card },
  content: { gap: SPACING.sm, padding: SPACING.lg },
}));
