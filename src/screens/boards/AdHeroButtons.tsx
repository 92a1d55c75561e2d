import { useTranslation } from 'react-i18next';

import type { AdDetail } from '../../api/generated/endpoints';
import IconButton from '../../components/IconButton';
import { useToast } from '../../components/overlays/ToastHost';
import { LINK_PREFIX } from '../../config/links';
import { useRuntime } from '../../hooks/useRuntime';
import { colors } from '../../theme';
import { joinDetails } from '../../utils/format';
import { describeAd, formatAdPrice } from './adLabels';

export function FavoriteButton({ ad: { id: adId, title, isFavorite } }: { ad: AdDetail }) {
  const { t } = useTranslation();
  const { outbox } = useRuntime();
  const toast = useToast();

  const handlePress = () =>
    outbox
      .enqueue({
        endpoint: 'setAdFavorite',
        args: { adId, adFavoriteUpdate: { isFavorite: !isFavorite } },
        entityId: `favorite:${adId}`,
        title: t('boards.operations.favorite', { title }),
        // Only the last choice matters, and an ad that is gone leaves nothing to correct.
        isDeletion: true,
      })
      .catch(toast.showError);

  return (
    <IconButton
      isFloating
      icon={isFavorite ? 'heart' : 'heart-outline'}
      color={isFavorite ? colors.accentText : undefined}
      label={t(isFavorite ? 'boards.favorites.remove' : 'boards.favorites.add')}
      onPress={handlePress}
    />
  );
}

export function ShareAdButton({ ad }: { ad: AdDetail }) {
  const { t } = useTranslation();
  const { device } = useRuntime();
  const toast = useToast();
  const details = joinDetails(formatAdPrice(ad.priceIls), describeAd(ad));
  const text = [ad.title, details, `${LINK_PREFIX}ads/${ad.id}`].join('\n');
  return (
    <IconButton
      isFloating
      icon="share-social-outline"
      label={t('common.actions.share')}
      onPress={() => device.share.shareText(text).catch(toast.showError)}
    />
  );
}
