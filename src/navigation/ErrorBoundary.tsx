import { Component, type ReactNode } from 'react';
import { CrashScreen } from '../screens/system/CrashScreen';

export interface ErrorBoundaryProps {
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces `children` after they throw while rendering, and mounts them anew on request. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <CrashScreen onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
