import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createUseStyles, RADII, SPACING } from '../../theme';
import { IconButton } from './Button';
import { IsInSheetContext } from './Input';
import { Row } from './Layout';
import { Text } from './Text';

function renderBackdrop(props) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

function OpenSheet({ title, accessory, header, footer, height, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const sheetRef = useRef(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    Keyboard.dismiss();
    sheetRef.current.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      sheetRef.current.dismiss();
      return true;
    });
    return () => {
      isMountedRef.current = false;
      subscription.remove();
    };
  }, []);

  const titleRow = (
    <Row style={styles.titleRow}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {accessory}
      <IconButton label="Close" icon="close" color="textMuted" onPress={onClose} />
    </Row>
  );
  const bottomPadding = { paddingBottom: Math.max(insets.bottom, SPACING.lg) };
  const footerRow = footer && <Row gap="md">{footer}</Row>;

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      stackBehavior="push"
      snapPoints={height && [height]}
      enableDynamicSizing={!height}
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      backdropComponent={renderBackdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={() => isMountedRef.current && onClose()}
    >
      {/* The sheet renders in a portal, outside its screen's providers. */}
      <NavigationContext value={navigation}>
        <IsInSheetContext value>
          {height && titleRow}
          {height && header}
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            {!height && titleRow}
            {!height && header}
            <View style={[styles.content, !(height && footer) && bottomPadding]}>
              {children}
              {!height && footerRow}
            </View>
          </BottomSheetScrollView>
          {height && footer && <View style={[styles.fixedFooter, bottomPadding]}>{footerRow}</View>}
        </IsInSheetContext>
      </NavigationContext>
    </BottomSheetModal>
  );
}

/** A sheet lies above the navigator, so it would cover a screen that opens meanwhile. */
function FocusedSheet(props) {
  return useIsFocused() ? <OpenSheet {...props} /> : null;
}

/**
 * A bottom sheet that fits its content. With a `height` such as '70%', the title, `header` and
 * `footer` stay in position while the content scrolls. `accessory` stands beside the title.
 */
export function Sheet({ isOpen, ...props }) {
  return isOpen ? <FocusedSheet {...props} /> : null;
}

const useStyles = createUseStyles((colors) => ({
  background: { backgroundColor: colors.card, borderRadius: RADII.sheet },
  handle: { width: 40, backgroundColor: colors.borderStrong },
  titleRow: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  title: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  fixedFooter: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
