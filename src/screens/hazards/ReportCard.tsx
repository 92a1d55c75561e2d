import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { HazardCategory } from '../../api/generated/endpoints';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import Photo from '../../components/Photo';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { radii, spacing } from '../../theme';
import { formatDay } from '../../utils/dates';
import { CATEGORY_ICONS } from './presentation';

const THUMBNAIL_SIZE = 64;

interface ReportCardProps {
  report: {
    category: HazardCategory | null;
    description: string;
    mediaUrls: string[];
    observedAt: string;
  };
  badges: ReactNode;
  children?: ReactNode;
  onPress: () => void;
}

export default function ReportCard({ report, badges, children, onPress }: ReportCardProps) {
  const { t } = useTranslation();
  const { category, description, mediaUrls, observedAt } = report;
  const icon = category ? CATEGORY_ICONS[category] : 'create-outline';
  const tile = <IconTile icon={icon} tone="amber" size={THUMBNAIL_SIZE} />;
  return (
    <Card onPress={onPress} style={styles.card}>
      <Photo url={mediaUrls[0]} fallback={tile} style={styles.thumbnail} />
      <View style={styles.texts}>
        <Row wraps>
          <Text variant="cardTitle" style={styles.title}>
            {t(category ? `hazards.categories.${category}` : 'hazards.mine.draftTitle')}
          </Text>
          <Text variant="metadata">{formatDay(observedAt)}</Text>
        </Row>
        {!!description && <Text numberOfLines={2}>{description}</Text>}
        <Row wraps>{badges}</Row>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.thumbnail },
  texts: { flex: 1, gap: spacing.xs },
  title: { flexGrow: 1 },
});
