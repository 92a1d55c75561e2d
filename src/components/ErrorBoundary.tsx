import { Component, createContext } from 'react';
import type { ReactNode } from 'react';

import { i18n } from '../i18n';
import EmptyState from './EmptyState';

/** True in a tree that was mounted again after a crash. */
export const IsRetryContext = createContext(false);

export default class ErrorBoundary extends Component<{ children: ReactNode }> {
  state = { hasCrashed: false, isRetry: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    const { hasCrashed, isRetry } = this.state;
    if (!hasCrashed) return <IsRetryContext value={isRetry}>{this.props.children}</IsRetryContext>;
    return (
      <EmptyState
        icon="horseshoe"
        title={i18n.t('common.crash.title')}
        message={i18n.t('common.crash.message')}
        action={{
          label: i18n.t('common.actions.retry'),
          onPress: () => this.setState({ hasCrashed: false, isRetry: true }),
        }}
      />
    );
  }
}
