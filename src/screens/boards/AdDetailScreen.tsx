import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AdDetail } from '../../api/generated/endpoints';
import Button from '../../components/Button';
import HeroScreen from '../../components/HeroScreen';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import PhotoGallery from '../../components/PhotoGallery';
import QueryScreen from '../../components/QueryScreen';
import RefusalNotice from '../../components/RefusalNotice';
import Row from '../../components/Row';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { useRuntime } from '../../hooks/useRuntime';
import type { RootScreenProps } from '../../navigation/types';
import HiddenNotice from '../moderation/HiddenNotice';
import { useReportContent } from '../moderation/useReportContent';
import { FavoriteButton, ShareAdButton } from './AdHeroButtons';
import { AdHeading, HorseFacts, SellerRow } from './AdSections';
import { useAdOwnerActions } from './useAdOwnerActions';
import { useAd } from './useAds';
import { useIsAdUnsent } from './useIsAdUnsent';

function AdContent({ ad, onRefresh }: { ad: AdDetail; onRefresh: () => unknown }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isMine = ad.userId === useRuntime().session.accountId;
  const { primaryAction, secondaryAction, openMenu } = useAdOwnerActions(ad, navigation.goBack);
  const reportAction = useReportContent({ targetType: 'ad', targetId: ad.id });
  const isActive = ad.status === 'active';
  const isShareable = !useIsAdUnsent(ad.id) && isActive && !ad.hiddenAt;

  const actions = (
    <>
      {!isMine && <FavoriteButton ad={ad} />}
      {isShareable && <ShareAdButton ad={ad} />}
      {isMine && (
        <IconButton
          isFloating
          icon="ellipsis-horizontal"
          label={t('common.actions.more')}
          onPress={openMenu}
        />
      )}
    </>
  );
  const ownerFooter = (
    <Row>
      <Button {...primaryAction} style={styles.mainButton} />
      {secondaryAction && <Button variant="outline" {...secondaryAction} />}
    </Row>
  );
  const buyerFooter = isActive && (
    <Button
      icon="chatbubble-ellipses"
      label={t('boards.detail.message')}
      onPress={() => navigation.navigate('DirectChat', { userId: ad.userId, adId: ad.id })}
    />
  );

  return (
    <HeroScreen
      title={ad.title}
      hero={<PhotoGallery isHero urls={ad.photoUrls} region={ad.region} seed={ad.id} />}
      actions={actions}
      footer={isMine ? ownerFooter : buyerFooter}
      onRefresh={onRefresh}
    >
      <AdHeading ad={ad} isMine={isMine} />
      <RefusalNotice entityId={ad.id} />
      {ad.hiddenAt && <HiddenNotice targetType="ad" targetId={ad.id} />}
      {!isActive && <Notice tone="slate" title={t('boards.detail.offBoard')} />}
      <HorseFacts ad={ad} />
      {ad.description !== '' && (
        <Section title={t('boards.fields.description')}>
          <Text isAuthored selectable>
            {ad.description}
          </Text>
        </Section>
      )}
      {!isMine && <SellerRow ad={ad} />}
      {!isMine && isActive && (
        <Notice
          tone="blue"
          icon="shield-checkmark-outline"
          title={t('boards.detail.safetyTitle')}
          message={t(`boards.${ad.board}.safety`)}
        />
      )}
      {!isMine && <Button isCompact variant="link" {...reportAction} />}
    </HeroScreen>
  );
}

export default function AdDetailScreen({ route }: RootScreenProps<'AdDetail'>) {
  const { t } = useTranslation();
  const query = useAd(route.params.adId);
  return (
    <QueryScreen query={query} title={t('boards.detail.title')}>
      {(ad) => <AdContent ad={ad} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  mainButton: { flex: 1 },
});
