import { Component } from 'react';
import type { ReactNode } from 'react';
import { FailureScreen } from './FailureScreen';

interface ErrorBoundaryProps {
  onError: () => void;
  /** The children render again once it resolves. */
  onRetry: () => Promise<void>;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(): void {
    this.props.onError();
  }

  private async retryRendering(): Promise<void> {
    await this.props.onRetry();
    this.setState({ hasError: false });
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <FailureScreen
        failure="unexpected"
        onRetry={() => void this.retryRendering()}
      />
    ) : (
      this.props.children
    );
  }
}
