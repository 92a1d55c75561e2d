import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useListMyAdsQuery } from '../../api/generated/endpoints';
import MenuRow from '../../components/MenuRow';
import { useOperations } from '../../outbox/useOperations';

export default function MyAdsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const activeCount = useListMyAdsQuery({}, { skip: !useIsFocused() }).data?.activeCount;
  const unsentCount = useOperations('createAd').length;

  const describeAds = () => {
    if (unsentCount > 0) return t('boards.mine.unsent', { count: unsentCount });
    if (activeCount === 0) return t('boards.mine.none');
    return activeCount ? t('boards.mine.active', { count: activeCount }) : undefined;
  };
  return (
    <MenuRow
      icon="pricetag-outline"
      tone="blue"
      title={t('boards.mine.title')}
      subtitle={describeAds()}
      onPress={() => navigation.navigate('MyAds')}
    />
  );
}
