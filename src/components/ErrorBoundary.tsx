import { Component, type ReactNode } from 'react';
import { SECOND_MS } from '../constants/limits';
import { strings } from '../constants/strings';
import { logFailure } from '../utils/logFailure';
import { FullScreenMessage } from './FullScreenMessage';

const REMOUNT_DELAY_MS = 5 * SECOND_MS;

interface ErrorBoundaryProps {
  onError(): void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Shows the recovery screen after a render error, then mounts its children again. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state = { hasError: false };
  private remountTimer?: ReturnType<typeof setTimeout>;

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    logFailure('Rendering', error);
    this.props.onError();
    clearTimeout(this.remountTimer);
    this.remountTimer = setTimeout(
      () => this.setState({ hasError: false }),
      REMOUNT_DELAY_MS,
    );
  }

  componentWillUnmount(): void {
    clearTimeout(this.remountTimer);
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <FullScreenMessage
        icon="restart"
        title={strings.recovery.title}
        message={strings.recovery.message}
      />
    ) : (
      this.props.children
    );
  }
}
