import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AdDetail } from '../../api/generated/endpoints';
import Badge from '../../components/Badge';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import StatisticsPanel from '../../components/StatisticsPanel';
import Text from '../../components/Text';
import { colors, spacing } from '../../theme';
import { formatAge } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import RiderRow from '../community/RiderRow';
import AdBadges from './AdBadges';
import AdExpiry from './AdExpiry';
import { formatAdPrice, getCategoryLabel } from './adLabels';

export function AdHeading({ ad, isMine }: { ad: AdDetail; isMine: boolean }) {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <Row wraps>
        <AdBadges ad={ad} showsActive={isMine} />
        <Badge tone="amber" label={getCategoryLabel(ad)} />
        <Badge icon="location-outline" label={t(`common.regions.${ad.region}`)} />
      </Row>
      <View>
        <Text variant="title" role="heading">
          {ad.title}
        </Text>
        <Text variant="title" color={colors.accentText}>
          {formatAdPrice(ad.priceIls)}
        </Text>
        {isMine && <AdExpiry ad={ad} />}
      </View>
    </View>
  );
}

export function HorseFacts({
  ad: { ageYears, heightCm, sex, breed, riderLevel },
}: {
  ad: AdDetail;
}) {
  const { t } = useTranslation();
  const statistics = [
    ageYears !== null && { value: String(ageYears), label: t('boards.fields.age') },
    heightCm !== null && { value: String(heightCm), label: t('boards.fields.height') },
  ].filter((statistic) => statistic !== false);
  const kind = joinDetails(sex && t(`stable.sexes.${sex}`), breed);
  if (statistics.length === 0 && !kind && !riderLevel) return null;
  return (
    <View style={styles.heading}>
      {statistics.length > 0 && <StatisticsPanel statistics={statistics} />}
      <View>
        {kind !== '' && (
          <ListRow title={kind} leading={<IconTile icon="horse-head" tone="amber" />} />
        )}
        {riderLevel && (
          <ListRow
            title={t(`boards.suits.${riderLevel}`)}
            leading={<IconTile icon="rider" tone="green" />}
          />
        )}
      </View>
    </View>
  );
}

export function SellerRow({ ad: { seller, createdAt } }: { ad: AdDetail }) {
  const { t } = useTranslation();
  return (
    <RiderRow
      rider={seller}
      subtitle={t('boards.detail.published', { age: formatAge(createdAt) })}
      hasDivider={false}
    />
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
});
