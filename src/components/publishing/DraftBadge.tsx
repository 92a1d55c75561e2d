import { useTranslation } from 'react-i18next';

import Badge from '../Badge';

export default function DraftBadge() {
  const { t } = useTranslation();
  return <Badge icon="create-outline" label={t('publishing.draft')} />;
}
