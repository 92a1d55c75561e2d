import { useTranslation } from 'react-i18next';

import type { AdStatus, AdSummary } from '../../api/generated/endpoints';
import Badge from '../../components/Badge';
import PendingBadge from '../../components/PendingBadge';
import { useEntityOperation } from '../../outbox/useEntityOperation';
import type { Tone } from '../../theme';

const STATUS_TONES: Record<AdStatus, Tone> = {
  active: 'green',
  sold: 'blue',
  expired: 'amber',
  removed: 'slate',
};

interface AdBadgesProps {
  ad: Pick<AdSummary, 'id' | 'status' | 'hiddenAt'>;
  /** Elsewhere than in My Ads, an active ad needs no badge. */
  showsActive?: boolean;
}

export default function AdBadges({ ad: { id, status, hiddenAt }, showsActive }: AdBadgesProps) {
  const { t } = useTranslation();
  const operation = useEntityOperation(id);
  const isPublished = !hiddenAt && operation?.endpoint !== 'createAd';
  return (
    <>
      {(status !== 'active' || (showsActive && isPublished)) && (
        <Badge tone={STATUS_TONES[status]} label={t(`boards.statuses.${status}`)} />
      )}
      {hiddenAt && <Badge tone="red" icon="eye-off-outline" label={t('boards.hidden')} />}
      {operation && <PendingBadge operation={operation} />}
    </>
  );
}
