import { useTranslation } from 'react-i18next';

import { useGetEditorAdQuery } from '../../../api/generated/endpoints';
import type { EditorAd } from '../../../api/generated/endpoints';
import Badge from '../../../components/Badge';
import Metadata from '../../../components/Metadata';
import QueryScreen from '../../../components/QueryScreen';
import type { RootScreenProps } from '../../../navigation/types';
import { formatAge } from '../../../utils/dates';
import { formatPrice } from '../../../utils/format';
import HiddenBadge from '../HiddenBadge';
import ContentReview from './ContentReview';

export default function EditorAdScreen({ route }: RootScreenProps<'EditorAd'>) {
  const { t } = useTranslation();
  const { adId } = route.params;
  const query = useGetEditorAdQuery({ adId });

  const renderBadges = (ad: EditorAd) => (
    <>
      {ad.hiddenAt && <HiddenBadge />}
      <Badge tone="amber" label={formatPrice(ad.priceIls)} />
      <Metadata icon="location-outline" label={t(`common.regions.${ad.region}`)} />
      <Metadata icon="time-outline" label={formatAge(ad.createdAt)} />
    </>
  );

  return (
    <QueryScreen query={query} title={t('editor.types.ad')}>
      {(ad) => (
        <ContentReview
          subject={{ adId }}
          targetType="ad"
          content={{
            title: ad.title,
            text: ad.description,
            mediaUrls: ad.photoUrls,
            author: ad.seller,
          }}
          badges={renderBadges(ad)}
          isHidden={ad.hiddenAt !== null}
        />
      )}
    </QueryScreen>
  );
}
