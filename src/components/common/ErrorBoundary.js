import { Component } from 'react';

/**
 * Shows `Fallback`, with the prop `onRetry`, after a child has thrown. The store lives outside
 * every boundary, so a failed screen loses no queued edit.
 */
export class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    const { Fallback, children } = this.props;
    return this.state.hasFailed ? (
      <Fallback onRetry={() => this.setState({ hasFailed: false })} />
    ) : (
      children
    );
  }
}
