import { useTranslation } from 'react-i18next';

import Badge from '../../components/Badge';

export default function HiddenBadge() {
  const { t } = useTranslation();
  return <Badge tone="red" icon="eye-off-outline" label={t('editor.review.hidden')} />;
}
