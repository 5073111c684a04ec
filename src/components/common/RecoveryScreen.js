import { View } from 'react-native';
import { useTheme } from '../../theme';
import { EmptyState } from './EmptyState';

export function RecoveryState({
  title = 'This screen ran into a problem',
  message = 'Everything you saved is still on this phone.',
  onRetry,
}) {
  return (
    <EmptyState
      icon="construct-outline"
      tone="warning"
      title={title}
      message={message}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

/** A RecoveryState for a failure outside the navigator, where no header can be shown. */
export function RecoveryScreen(props) {
  const { colors } = useTheme();
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <RecoveryState {...props} />
    </View>
  );
}
