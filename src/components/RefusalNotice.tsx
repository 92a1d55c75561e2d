import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../i18n/errorMessages';
import { useEntityOperation } from '../outbox/useEntityOperation';
import Notice from './Notice';

/** Says why the server refused a queued write of the entity; otherwise shows nothing. */
export default function RefusalNotice({ entityId }: { entityId: string }) {
  const { t } = useTranslation();
  const error = useEntityOperation(entityId)?.error;
  if (!error) return null;
  return (
    <Notice
      tone="red"
      icon="alert-circle-outline"
      title={t('common.notSent')}
      message={getErrorMessage(error)}
    />
  );
}
