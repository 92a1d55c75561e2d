import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../i18n/errorMessages';
import Notice from './Notice';

interface LoadFailureNoticeProps {
  error: unknown;
  onRetry: () => void;
}

/** For a failed section of a screen that is otherwise usable. */
export default function LoadFailureNotice({ error, onRetry }: LoadFailureNoticeProps) {
  const { t } = useTranslation();
  return (
    <Notice
      icon="alert-circle-outline"
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('common.actions.retry'), onPress: onRetry }}
    />
  );
}
