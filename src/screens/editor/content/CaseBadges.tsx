import { useTranslation } from 'react-i18next';

import type { ModerationCaseItem } from '../../../api/generated/endpoints';
import Badge from '../../../components/Badge';
import HiddenBadge from '../HiddenBadge';

export default function CaseBadges({ item }: { item: ModerationCaseItem }) {
  const { t } = useTranslation();
  const flagCount = item.reasons.length;
  return (
    <>
      {item.hiddenReason ? (
        <HiddenBadge />
      ) : (
        <Badge tone="green" icon="eye-outline" label={t('editor.review.visible')} />
      )}
      {flagCount > 0 && (
        <Badge
          tone="amber"
          icon="flag-outline"
          label={t('editor.cases.flagCount', { count: flagCount })}
        />
      )}
    </>
  );
}
