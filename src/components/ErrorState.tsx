import { useTranslation } from 'react-i18next';

import { isGone, toApiError } from '../api/errors';
import { getErrorMessage } from '../i18n/errorMessages';
import EmptyState from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isIllustrated?: boolean;
}

export default function ErrorState({ error, onRetry, isIllustrated }: ErrorStateProps) {
  const { t } = useTranslation();
  const message = getErrorMessage(error);
  if (isGone(error)) {
    return (
      <EmptyState
        isIllustrated={isIllustrated}
        icon="eye-off-outline"
        title={t('common.goneTitle')}
        message={message}
      />
    );
  }
  const isOffline = toApiError(error).code === 'network';
  return (
    <EmptyState
      isIllustrated={isIllustrated}
      region="jerusalem"
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t(isOffline ? 'common.offlineTitle' : 'common.loadFailed')}
      message={message}
      action={{ label: t('common.actions.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
