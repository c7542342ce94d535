import { Component, type ReactNode } from 'react';
import { FailureView } from './FailureView';

export class ErrorBoundary extends Component<{ children: ReactNode }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <FailureView
        title="Something went wrong"
        message="This screen stopped working. Everything you saved is still there."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
