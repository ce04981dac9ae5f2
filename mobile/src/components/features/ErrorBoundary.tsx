import { Component, type ReactNode } from 'react';

import { i18n } from '../../i18n';
import { Screen } from '../layout';
import { ErrorState } from '../ui';

interface ErrorBoundaryProps {
  onError: (error: Error) => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <ErrorState
          title={i18n.t('shell.crashTitle')}
          message={i18n.t('shell.crashMessage')}
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
