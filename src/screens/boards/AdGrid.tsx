import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { AdSummary } from '../../api/generated/endpoints';
import Card from '../../components/Card';
import type { EmptyStateProps } from '../../components/EmptyState';
import List from '../../components/List';
import Text from '../../components/Text';
import type { ListSource } from '../../hooks/usePagedQuery';
import { colors, spacing } from '../../theme';
import AdBadges from './AdBadges';
import AdCover from './AdCover';
import { describeAd, formatAdPrice } from './adLabels';

function AdCard({ ad }: { ad: AdSummary }) {
  const navigation = useNavigation();
  return (
    <Card
      isFlush
      onPress={() => navigation.navigate('AdDetail', { adId: ad.id })}
      style={styles.card}
    >
      <AdCover ad={ad} style={styles.photo} />
      <View style={styles.texts}>
        <Text variant="header" numberOfLines={1} adjustsFontSizeToFit>
          {formatAdPrice(ad.priceIls)}
        </Text>
        <Text variant="label" color={colors.heading} numberOfLines={2}>
          {ad.title}
        </Text>
        <Text variant="metadata" numberOfLines={2}>
          {describeAd(ad)}
        </Text>
      </View>
      <View style={styles.badges}>
        <AdBadges ad={ad} />
      </View>
    </Card>
  );
}

function AdPair({ first, second }: { first: AdSummary; second: AdSummary | undefined }) {
  return (
    <View style={styles.row}>
      <View style={styles.column}>
        <AdCard ad={first} />
      </View>
      <View style={styles.column}>{second && <AdCard ad={second} />}</View>
    </View>
  );
}

function groupIntoPairs(ads: readonly AdSummary[]) {
  return ads.flatMap((first, index) =>
    index % 2 === 0 ? { id: first.id, first, second: ads[index + 1] } : [],
  );
}

interface AdGridProps {
  source: ListSource<AdSummary>;
  empty: EmptyStateProps;
  paddingTop?: number;
}

/** Two columns, built as plain rows so that they mirror in Hebrew and share a height. */
export default function AdGrid({ source, ...listProps }: AdGridProps) {
  return (
    <List
      {...listProps}
      source={{ ...source, items: source.items && groupIntoPairs(source.items) }}
      skeleton="grid"
      renderItem={({ first, second }) => <AdPair first={first} second={second} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
  card: { flexGrow: 1 },
  photo: { aspectRatio: 8 / 7 },
  texts: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  badges: { position: 'absolute', top: spacing.sm, start: spacing.sm, gap: spacing.xs },
});
