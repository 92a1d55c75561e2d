import { Component } from 'react';
import type { ReactNode } from 'react';

import { i18n } from '../i18n';
import EmptyState from './EmptyState';

export default class ErrorBoundary extends Component<{ children: ReactNode }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <EmptyState
        icon="horseshoe"
        title={i18n.t('common.crash.title')}
        message={i18n.t('common.crash.message')}
        action={{
          label: i18n.t('common.actions.retry'),
          onPress: () => this.setState({ hasCrashed: false }),
        }}
      />
    );
  }
}
