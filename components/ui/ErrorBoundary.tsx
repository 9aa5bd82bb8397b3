import { Component, type ReactNode } from 'react';

import { i18n } from '@/lib/i18n/i18n';

import { EmptyState } from './EmptyState';
import { MessageScreen } from './MessageScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <MessageScreen>
        <EmptyState
          icon="construct-outline"
          title={i18n.t('errors.crashTitle')}
          message={i18n.t('errors.crashMessage')}
          action={{
            label: i18n.t('common.retry'),
            icon: 'refresh-outline',
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </MessageScreen>
    );
  }
}
