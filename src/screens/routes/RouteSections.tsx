import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Avatar from '../../components/Avatar';
import Badge from '../../components/Badge';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import Section from '../../components/Section';
import StatisticsPanel from '../../components/StatisticsPanel';
import Text from '../../components/Text';
import { useDevice } from '../../hooks/useRuntime';
import { spacing } from '../../theme';
import { formatDay } from '../../utils/dates';
import { formatDuration, formatNumber, isolateLtr } from '../../utils/format';
import type { RouteView } from './pendingRoutes';
import { DIFFICULTY_TONES, FACT_ICONS, getRouteTitle } from './routeLabels';
import RouteStatusBadges from './RouteStatusBadges';

export function RouteHeading({ route }: { route: RouteView }) {
  const { t } = useTranslation();
  const { distanceKm, elevationM, estimatedDurationS } = route;
  const statistics = [
    { value: formatNumber(distanceKm, 1), label: t('routes.statistics.distance') },
    elevationM !== null && {
      value: formatNumber(elevationM),
      label: t('routes.statistics.ascent'),
    },
    estimatedDurationS !== null && {
      value: formatDuration(estimatedDurationS),
      label: t('routes.statistics.duration'),
    },
  ].filter((statistic) => statistic !== false);

  return (
    <View style={styles.heading}>
      <Row wraps>
        <Badge
          tone={DIFFICULTY_TONES[route.difficulty]}
          label={t(`routes.difficulties.${route.difficulty}`)}
        />
        <Badge label={t(`routes.ridingTypes.${route.ridingType}`)} />
        <Badge label={t(`common.regions.${route.region}`)} />
        <RouteStatusBadges route={route} />
      </Row>
      <Text variant="title" role="heading">
        {getRouteTitle(route)}
      </Text>
      {route.geometry && <StatisticsPanel statistics={statistics} />}
    </View>
  );
}

export function RouteFacts({ facts }: Pick<RouteView, 'facts'>) {
  const { t } = useTranslation();
  if (facts.length === 0) return null;
  return (
    <Section title={t('routes.fields.facts')}>
      <Row wraps>
        {facts.map((fact) => (
          <Row key={fact} style={styles.fact}>
            <IconTile icon={FACT_ICONS[fact]} tone={fact === 'gates' ? 'amber' : 'green'} />
            <Text variant="label" style={styles.factLabel}>
              {t(`routes.facts.${fact}`)}
            </Text>
          </Row>
        ))}
      </Row>
    </Section>
  );
}

/** The rider who published the route, or the source that it was imported from. */
export function RouteCredit({ route: { author, source, createdAt } }: { route: RouteView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { links } = useDevice();
  if (source) {
    return (
      <ListRow
        title={t('routes.detail.source')}
        subtitle={isolateLtr(source.credit)}
        leading={<IconTile icon="globe-outline" />}
        hasDivider={false}
        onPress={() => links.openUrl(source.url)}
      />
    );
  }
  return (
    <ListRow
      title={author?.displayName ?? t('common.deletedUser')}
      subtitle={t('routes.detail.added', { day: formatDay(createdAt) })}
      leading={<Avatar user={author} />}
      hasDivider={false}
      onPress={
        author ? () => navigation.navigate('RiderProfile', { userId: author.id }) : undefined
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  fact: { width: '48%' },
  factLabel: { flex: 1 },
});
