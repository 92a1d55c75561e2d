import { useTranslation } from 'react-i18next';

import Notice from '../../components/Notice';
import PendingBadge from '../../components/PendingBadge';
import { getErrorMessage } from '../../i18n/errorMessages';
import { usePendingOperation } from './useStable';

export function EntityPendingBadge({ entityId }: { entityId: string }) {
  const operation = usePendingOperation(entityId);
  return operation && <PendingBadge operation={operation} />;
}

/** Says why the server refused the entity's last save. */
export function RefusalNotice({ entityId }: { entityId: string | undefined }) {
  const { t } = useTranslation();
  const error = usePendingOperation(entityId)?.error;
  return (
    error && <Notice tone="red" title={t('common.notSent')} message={getErrorMessage(error)} />
  );
}
