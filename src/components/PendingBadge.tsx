import { useTranslation } from 'react-i18next';

import type { Operation } from '../outbox/operations';
import { useUploadProgress } from '../outbox/useOperations';
import Badge from './Badge';

/** Marks an item whose write is queued, uploading or refused. */
export default function PendingBadge({
  operation,
}: {
  operation: Pick<Operation, 'id' | 'error'>;
}) {
  const { t } = useTranslation();
  const progress = useUploadProgress(operation.id);
  if (operation.error) {
    return <Badge tone="red" icon="alert-circle-outline" label={t('common.notSent')} />;
  }
  if (progress !== null) {
    const label = t('common.uploading', { percent: Math.round(progress * 100) });
    return <Badge tone="blue" icon="cloud-upload-outline" label={label} />;
  }
  return <Badge icon="time-outline" label={t('common.pending')} />;
}
