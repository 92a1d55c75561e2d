import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EditorAd } from '../../../api/generated/endpoints';
import type { EmptyStateProps } from '../../../components/EmptyState';
import List from '../../../components/List';
import Screen from '../../../components/Screen';
import { useSearchText } from '../../../components/SearchField';
import SegmentedTabs from '../../../components/SegmentedTabs';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { spacing } from '../../../theme';
import { formatAge } from '../../../utils/dates';
import { formatPrice, joinDetails } from '../../../utils/format';
import HiddenBadge from '../HiddenBadge';
import { describeNoResults } from '../presentation';
import SearchHeader from '../SearchHeader';
import { useBackAction } from '../useBackAction';
import ContentCard from './ContentCard';

function EditorAdCard({ ad }: { ad: EditorAd }) {
  const navigation = useNavigation();
  return (
    <ContentCard
      targetType="ad"
      title={ad.title}
      subtitle={joinDetails(
        formatPrice(ad.priceIls),
        formatAge(ad.createdAt),
        ad.seller.displayName,
      )}
      mediaUrl={ad.photoUrls[0]}
      badges={ad.hiddenAt && <HiddenBadge />}
      onPress={() => navigation.navigate('EditorAd', { adId: ad.id })}
    />
  );
}

export default function EditorAdsScreen() {
  const { t } = useTranslation();
  const search = useSearchText();
  const [tab, setTab] = useState<'all' | 'hidden'>('all');
  const ads = usePagedQuery('listEditorAds', { q: search.query, onlyHidden: tab === 'hidden' });
  const backAction = useBackAction();
  const noAds: EmptyStateProps = {
    icon: 'pricetag-outline',
    title: t('editor.emptyTab'),
    message: t(`editor.ads.emptyMessages.${tab}`),
    action:
      tab === 'hidden'
        ? { label: t('common.actions.seeAll'), onPress: () => setTab('all') }
        : backAction,
  };

  return (
    <Screen title={t('editor.ads.title')}>
      <SegmentedTabs
        value={tab}
        onChange={setTab}
        tabs={[
          { value: 'all', label: t('common.all') },
          { value: 'hidden', label: t('editor.ads.hiddenTab') },
        ]}
      />
      <SearchHeader search={search} placeholder={t('editor.ads.search')} />
      <List
        source={ads}
        paddingTop={spacing.sm}
        renderItem={(ad) => <EditorAdCard ad={ad} />}
        empty={search.query ? describeNoResults(search) : noAds}
      />
    </Screen>
  );
}
