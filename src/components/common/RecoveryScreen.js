import { Component } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme';
import { EmptyState } from './EmptyState';

export function RecoveryScreen({ title, message, onRetry }) {
  const { colors } = useTheme();
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <EmptyState
        icon="construct-outline"
        tone="warning"
        title={title}
        message={message}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </View>
  );
}

/** The store lives outside this boundary, so a failed screen loses no queued edit. */
export class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    return this.state.hasFailed ? (
      <RecoveryScreen
        title="This screen ran into a problem"
        message="Everything you saved is still on this phone."
        onRetry={() => this.setState({ hasFailed: false })}
      />
    ) : (
      this.props.children
    );
  }
}
