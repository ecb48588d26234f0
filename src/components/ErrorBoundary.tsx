import { Component } from 'react';
import type { ReactNode } from 'react';
import { describeError, logError } from '../utils/errors';

interface ErrorBoundaryProps {
  fallback(details: string): ReactNode;
  children: ReactNode;
}

interface ErrorBoundaryState {
  details?: string;
}

/** Shows the fallback after a render error. Change its key to try again. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = {};

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { details: describeError(error) };
  }

  componentDidCatch(error: unknown): void {
    logError('Drawing a screen', error);
  }

  render(): ReactNode {
    const { details } = this.state;
    const { children, fallback } = this.props;
    return details === undefined ? children : fallback(details);
  }
}
