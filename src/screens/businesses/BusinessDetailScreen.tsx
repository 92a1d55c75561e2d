import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BusinessDetail } from '../../api/generated/endpoints';
import Button from '../../components/Button';
import HeroScreen from '../../components/HeroScreen';
import QueryScreen from '../../components/QueryScreen';
import RefusalNotice from '../../components/RefusalNotice';
import Row from '../../components/Row';
import Section from '../../components/Section';
import Text from '../../components/Text';
import TrackMap from '../../components/TrackMap';
import { useNavigateToPlace } from '../../hooks/useNavigateToPlace';
import type { RootScreenProps } from '../../navigation/types';
import type { MapMarker } from '../../services/map';
import { spacing } from '../../theme';
import HiddenNotice from '../moderation/HiddenNotice';
import BusinessBadges from './BusinessBadges';
import BusinessMenuButton from './BusinessMenuButton';
import ClaimNotice from './ClaimNotice';
import ContactSection from './ContactSection';
import { useBusinessContact } from './useBusinessContact';
import { useBusiness } from './useBusinesses';

const AREA_ZOOM = 11;

interface BusinessContentProps {
  business: BusinessDetail;
  onRefresh: () => unknown;
}

function BusinessContent({ business, onRefresh }: BusinessContentProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const navigateToPlace = useNavigateToPlace();
  const { id, name, phone, lat, lng, description } = business;
  const { dialNumber } = useBusinessContact(phone);
  const markers = useMemo<MapMarker[]>(() => [{ id, kind: 'business', lat, lng }], [id, lat, lng]);
  const camera = { center: { lat, lng }, zoom: AREA_ZOOM };

  const openForm = () => navigation.navigate('BusinessForm', { businessId: id });

  const ownerFooter = (
    <Button icon="create-outline" label={t('businesses.form.editTitle')} onPress={openForm} />
  );
  const customerFooter = (
    <Row>
      <Button
        icon="call"
        label={t('businesses.detail.call')}
        onPress={dialNumber}
        style={styles.callButton}
      />
      <Button
        variant="outline"
        icon="navigate-outline"
        label={t('common.actions.navigate')}
        onPress={() => navigateToPlace({ lat, lng, label: name })}
      />
    </Row>
  );

  return (
    <HeroScreen
      title={name}
      hero={<TrackMap isHero track={null} markers={markers} camera={camera} title={name} />}
      actions={<BusinessMenuButton business={business} />}
      footer={business.isMine ? ownerFooter : customerFooter}
      onRefresh={onRefresh}
    >
      <View style={styles.heading}>
        <Row wraps>
          <BusinessBadges business={business} />
        </Row>
        <Text variant="title" role="heading">
          {name}
        </Text>
      </View>
      <RefusalNotice entityId={id} onEdit={openForm} />
      {business.hiddenAt && <HiddenNotice targetType="business" targetId={id} />}
      <ContactSection business={business} />
      {description !== '' && (
        <Section title={t('businesses.detail.about')}>
          <Text isAuthored selectable>
            {description}
          </Text>
        </Section>
      )}
      <ClaimNotice business={business} />
    </HeroScreen>
  );
}

export default function BusinessDetailScreen({ route }: RootScreenProps<'BusinessDetail'>) {
  const { t } = useTranslation();
  const query = useBusiness(route.params.businessId);
  return (
    <QueryScreen query={query} title={t('businesses.detail.title')}>
      {(business) => <BusinessContent business={business} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  callButton: { flex: 1 },
});
