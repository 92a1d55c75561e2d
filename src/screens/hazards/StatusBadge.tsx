import { useTranslation } from 'react-i18next';

import type { HazardStatus } from '../../api/generated/endpoints';
import Badge from '../../components/Badge';
import { STATUS_STYLES } from './presentation';

export default function StatusBadge({ status }: { status: HazardStatus }) {
  const { t } = useTranslation();
  return <Badge {...STATUS_STYLES[status]} label={t(`hazards.statuses.${status}`)} />;
}
