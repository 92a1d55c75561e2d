import { useTranslation } from 'react-i18next';

import type { AdSummary } from '../../api/generated/endpoints';
import Text from '../../components/Text';
import { tones } from '../../theme';
import { countDaysFromToday } from '../../utils/dates';
import { isExpiringSoon } from './useAdOwnerActions';
import { useIsAdUnsent } from './useIsAdUnsent';

/** How long the owner's ad stays on the board. */
export default function AdExpiry({ ad }: { ad: Omit<AdSummary, 'coverUrl'> }) {
  const { t } = useTranslation();
  const isUnsent = useIsAdUnsent(ad.id);
  if (ad.status !== 'active' || isUnsent) return null;
  const count = countDaysFromToday(ad.expiresAt);
  return (
    <Text variant="metadata" color={isExpiringSoon(ad) ? tones.amber.text : undefined}>
      {count > 0 ? t('boards.mine.daysLeft', { count }) : t('boards.mine.lastDay')}
    </Text>
  );
}
