import { useTranslation } from 'react-i18next';

import { useGetHiddenReasonQuery } from '../../api/generated/endpoints';
import Notice from '../../components/Notice';
import type { FlagTarget } from './useReportContent';

/** Tells the owner of a hidden item why it is hidden. */
export default function HiddenNotice({ targetType, targetId }: FlagTarget) {
  const { t } = useTranslation();
  const { currentData } = useGetHiddenReasonQuery({ targetType, targetId });
  const message = currentData
    ? t(currentData.isReviewed ? 'moderation.hiddenByEditor' : 'moderation.hiddenByFlags', {
        reason: t(`moderation.reasons.${currentData.reason}`),
      })
    : t('moderation.hiddenUnknown');
  return (
    <Notice
      tone="red"
      icon="eye-off-outline"
      title={t(`moderation.hidden.${targetType}`)}
      message={message}
    />
  );
}
