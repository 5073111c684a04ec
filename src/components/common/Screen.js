import { createContext, useContext } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { getErrorMessage } from '../../config/messages';
import { createUseStyles, SPACING } from '../../theme';
import { Divider, Row } from './Layout';
import { Notice } from './Notice';
import { ScreenLayoutContext } from './ScreenBody';
import { DetailHeader, RootHeader } from './ScreenHeader';

/** The navigator provides each screen's route declaration. */
export const RouteOptionsContext = createContext({});

const FOOTER_HEIGHT = 77;
const FLOATING_BUTTON_CLEARANCE = 72;

function InsecureConnectionNotice() {
  const code = useSelector((state) => state.sync.errorCode);
  return (
    code === 'insecure_connection' && (
      <View style={{ paddingHorizontal: SPACING.lg, paddingTop: SPACING.md }}>
        <Notice tone="danger" icon="shield-outline" title={getErrorMessage({ code })} />
      </View>
    )
  );
}

/**
 * The shell of every screen. `toolbar` (usually ChipTabs) sits under the header, and `footer` (a
 * row of Buttons) stays above the keyboard. The child is a ScrollBody, a ListBody or a state.
 * The header takes `title`, `subtitle`, `accessory` and `onOpenMenu`.
 */
export function Screen({
  toolbar,
  footer,
  floatingButton,
  hasSyncBadge = true,
  children,
  ...headerProps
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isTabRoot, hasTabBar } = useContext(RouteOptionsContext);
  const Header = isTabRoot ? RootHeader : DetailHeader;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const layout = {
    bottomPadding: (footer ? 0 : bottomInset) + (floatingButton ? FLOATING_BUTTON_CLEARANCE : 0),
    footerHeight: footer ? FOOTER_HEIGHT : 0,
  };

  return (
    <View style={styles.screen}>
      <View style={[styles.top, { paddingTop: insets.top }]}>
        <Header hasSyncBadge={hasSyncBadge} {...headerProps} />
        <Divider />
        {toolbar}
        {toolbar && <Divider />}
      </View>
      <InsecureConnectionNotice />
      <View style={styles.body}>
        <ScreenLayoutContext value={layout}>{children}</ScreenLayoutContext>
        {floatingButton && (
          <View style={[styles.floating, { bottom: SPACING.lg + (footer ? 0 : bottomInset) }]}>
            {floatingButton}
          </View>
        )}
      </View>
      {footer && (
        <KeyboardStickyView enabled={!hasTabBar} offset={{ opened: bottomInset }}>
          <Row gap="md" style={[styles.footer, { paddingBottom: SPACING.md + bottomInset }]}>
            {footer}
          </Row>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  top: { backgroundColor: colors.card },
  body: { flex: 1 },
  floating: { position: 'absolute', right: SPACING.lg },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
