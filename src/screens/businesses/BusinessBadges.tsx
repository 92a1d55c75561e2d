import { useTranslation } from 'react-i18next';

import type { BusinessDetail } from '../../api/generated/endpoints';
import Badge from '../../components/Badge';
import PendingBadge from '../../components/PendingBadge';
import { useEntityOperation } from '../../outbox/useEntityOperation';
import { BUSINESS_TILES } from './businessLabels';

export type BadgedBusiness = Pick<BusinessDetail, 'id' | 'type' | 'verified' | 'hiddenAt'> &
  Partial<Pick<BusinessDetail, 'claimStatus'>>;

export default function BusinessBadges({ business }: { business: BadgedBusiness }) {
  const { t } = useTranslation();
  const operation = useEntityOperation(business.id);
  const { tone } = BUSINESS_TILES[business.type];
  return (
    <>
      <Badge tone={tone} label={t(`businesses.types.${business.type}`)} />
      {business.verified && (
        <Badge tone="green" icon="shield-checkmark" label={t('businesses.verified')} />
      )}
      {business.claimStatus === 'pending' && (
        <Badge icon="hourglass-outline" label={t('businesses.claim.pending')} />
      )}
      {business.hiddenAt && (
        <Badge tone="red" icon="eye-off-outline" label={t('businesses.hidden')} />
      )}
      {operation && <PendingBadge operation={operation} />}
    </>
  );
}
