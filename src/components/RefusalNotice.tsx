import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../i18n/errorMessages';
import { useEntityOperation } from '../outbox/useEntityOperation';
import Notice from './Notice';

interface RefusalNoticeProps {
  entityId: string;
  /** Opens the form in which a refused creation or edit can be corrected. */
  onEdit?: () => void;
}

/** Says why the server refused a queued write of the entity; otherwise shows nothing. */
export default function RefusalNotice({ entityId, onEdit }: RefusalNoticeProps) {
  const { t } = useTranslation();
  const operation = useEntityOperation(entityId);
  if (!operation?.error) return null;
  const isEditable = onEdit && !operation.isDeletion;
  return (
    <Notice
      tone="red"
      icon="alert-circle-outline"
      title={t('common.notSent')}
      message={getErrorMessage(operation.error)}
      action={isEditable ? { label: t('common.actions.edit'), onPress: onEdit } : undefined}
    />
  );
}
