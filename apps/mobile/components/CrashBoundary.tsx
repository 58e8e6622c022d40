import { Component, type ReactNode } from 'react';
import { ErrorState } from './ErrorState';

export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <ErrorState
        title="Something went wrong"
        message="What you recorded is safe. If this keeps happening, close the app and open it again."
        onRetry={() => this.setState({ crashed: false })}
      />
    );
  }
}
