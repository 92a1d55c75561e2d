import type { Statistic } from '../../components/StatisticsPanel';
import { i18n } from '../../i18n';
import { formatDuration, formatNumber } from '../../utils/format';

interface Measurements {
  distanceKm: number;
  durationS: number;
  elevationM: number | null;
}

export function formatAverageSpeed(distanceKm: number, durationS: number): string {
  return (durationS > 0 ? (distanceKm * 3600) / durationS : 0).toFixed(1);
}

export function getTripStatistics({
  distanceKm,
  durationS,
  elevationM,
}: Measurements): Statistic[] {
  const statistics = [
    { value: formatNumber(distanceKm, 2), label: i18n.t('trips.statistics.distance') },
    { value: formatDuration(durationS), label: i18n.t('trips.statistics.hours') },
    {
      value: formatAverageSpeed(distanceKm, durationS),
      label: i18n.t('trips.statistics.speed'),
    },
  ];
  if (elevationM === null) return statistics;
  return [
    ...statistics,
    { value: formatNumber(elevationM), label: i18n.t('trips.statistics.ascent') },
  ];
}
