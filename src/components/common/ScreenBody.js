import { FlashList } from '@shopify/flash-list';
import { createContext, useContext, useState } from 'react';
import { RefreshControl, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useDispatch, useSelector } from 'react-redux';
import { selectHasRecords } from '../../store/selectors/records';
import { ignoreClosedSession } from '../../store/thunks/sessionThunk';
import { syncNow } from '../../store/thunks/sync';
import { SPACING, useTheme } from '../../theme';
import { ErrorState } from './EmptyState';
import { SkeletonCards } from './Skeleton';
import { useRowLimit } from './useRowLimit';

export const ScreenLayoutContext = createContext({ bottomPadding: 0, footerHeight: 0 });

function useContentPadding() {
  const { bottomPadding } = useContext(ScreenLayoutContext);
  return {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg + bottomPadding,
  };
}

function useRefreshControl() {
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshRecords() {
    setIsRefreshing(true);
    await dispatch(syncNow()).catch(ignoreClosedSession);
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshRecords}
      tintColor={colors.textMuted}
    />
  );
}

/** Scrolls its children in a spaced column, and keeps the focused input above the keyboard. */
export function ScrollBody({ isRefreshable = false, gap = 'md', ...props }) {
  const { footerHeight } = useContext(ScreenLayoutContext);
  const padding = useContentPadding();
  const refreshControl = useRefreshControl();
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + SPACING.xxl}
      keyboardShouldPersistTaps="handled"
      refreshControl={isRefreshable ? refreshControl : undefined}
      contentContainerStyle={[padding, { flexGrow: 1, gap: SPACING[gap] }]}
      {...props}
    />
  );
}

/** Shows `skeleton`, or the reason, until the first pull has arrived, and `children` afterwards. */
export function FirstSyncGate({ skeleton = <SkeletonCards />, children }) {
  const dispatch = useDispatch();
  const hasRecords = useSelector(selectHasRecords);
  const errorCode = useSelector((state) => state.sync.errorCode);
  if (hasRecords) {
    return children;
  }
  return (
    <ScrollBody isRefreshable>
      {errorCode ? (
        <ErrorState error={{ code: errorCode }} onRetry={() => dispatch(syncNow())} />
      ) : (
        skeleton
      )}
    </ScrollBody>
  );
}

function ItemSeparator() {
  return <View style={{ height: SPACING.md }} />;
}

/** A FlashList with pull to refresh. `header` scrolls with it; `emptyState` replaces the rows. */
export function ListBody({
  data,
  header,
  emptyState,
  skeleton,
  needsRecords = true,
  ...listProps
}) {
  const padding = useContentPadding();
  const refreshControl = useRefreshControl();
  const { rowLimit, viewabilityProps } = useRowLimit();
  if (rowLimit === 0) {
    return null;
  }
  const list = (
    <FlashList
      data={data.length > rowLimit ? data.slice(0, rowLimit) : data}
      keyExtractor={(item) => item.id}
      ListHeaderComponent={
        header && <View style={{ gap: SPACING.md, marginBottom: SPACING.md }}>{header}</View>
      }
      ListEmptyComponent={
        emptyState && <View style={{ paddingTop: SPACING.xxl }}>{emptyState}</View>
      }
      ItemSeparatorComponent={ItemSeparator}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={padding}
      {...viewabilityProps}
      {...listProps}
    />
  );
  return needsRecords ? <FirstSyncGate skeleton={skeleton}>{list}</FirstSyncGate> : list;
}
