import { useMemo } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NearbyHazard } from '../../api/generated/endpoints';
import HeroScreen from '../../components/HeroScreen';
import IconTile from '../../components/IconTile';
import Metadata from '../../components/Metadata';
import PhotoGallery from '../../components/PhotoGallery';
import Row from '../../components/Row';
import Section from '../../components/Section';
import Text from '../../components/Text';
import TrackMap from '../../components/TrackMap';
import { useNavigateToPlace } from '../../hooks/useNavigateToPlace';
import { spacing } from '../../theme';
import { formatAge } from '../../utils/dates';
import { isolateLtr } from '../../utils/format';
import { CATEGORY_ICONS, toHazardMarker } from './presentation';

interface HazardLayoutProps {
  hazard: Omit<NearbyHazard, 'distanceM' | 'confirmedAt'>;
  badges: ReactNode;
  actions?: ReactNode;
  footer?: ReactNode;
  onRefresh?: () => unknown;
  children: ReactNode;
}

/** What the detail of a queued report and of a sent one share. */
export default function HazardLayout({ hazard, badges, children, ...props }: HazardLayoutProps) {
  const { t } = useTranslation();
  const navigateToPlace = useNavigateToPlace();
  const { id, category, description, mediaUrls, lat, lng } = hazard;
  const title = t(`hazards.categories.${category}`);
  const markers = useMemo(
    () => [toHazardMarker({ id, category, lat, lng })],
    [category, id, lat, lng],
  );

  return (
    <HeroScreen
      {...props}
      title={title}
      hero={<TrackMap isHero track={null} title={title} markers={markers} />}
    >
      <View style={styles.summary}>
        <Row gap={spacing.md}>
          <IconTile icon={CATEGORY_ICONS[category]} tone="amber" size={52} />
          <View style={styles.heading}>
            <Text variant="title" role="heading">
              {title}
            </Text>
            <Text variant="metadata">
              {t('hazards.reportedAgo', { age: formatAge(hazard.observedAt) })}
            </Text>
          </View>
        </Row>
        <Row wraps>{badges}</Row>
        {!!description && (
          <Text selectable isAuthored>
            {description}
          </Text>
        )}
        <PhotoGallery urls={mediaUrls} />
      </View>
      {children}
      <Section
        title={t('hazards.detail.location')}
        action={{
          label: t('common.actions.navigate'),
          onPress: () => navigateToPlace({ lat, lng, label: title }),
        }}
      >
        <Metadata
          icon="location-outline"
          label={isolateLtr(`${lat.toFixed(5)}, ${lng.toFixed(5)}`)}
        />
      </Section>
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  heading: { flex: 1 },
});
