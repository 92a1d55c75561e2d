import type {
  Difficulty,
  RidingType,
  RouteFact,
  RouteSummary,
} from '../../api/generated/endpoints';
import { zDifficulty, zRidingType, zRouteFact } from '../../api/generated/schemas/zod.gen';
import type { IconName } from '../../components/Icon';
import { i18n } from '../../i18n';
import type { Tone } from '../../theme';
import { formatDistance, joinDetails } from '../../utils/format';

export const DIFFICULTY_TONES: Record<Difficulty, Tone> = {
  easy: 'green',
  medium: 'amber',
  hard: 'red',
};

const RIDING_TYPE_ICONS: Record<RidingType, IconName> = {
  trail: 'horseshoe',
  endurance: 'speedometer-outline',
  family: 'people-outline',
  night: 'moon-outline',
};

export const FACT_ICONS: Record<RouteFact, IconName> = {
  water: 'water-outline',
  trailer_parking: 'trailer',
  gates: 'gate',
  shade: 'tree',
};

/** An imported route can have an English title. */
export function getRouteTitle(route: { title: string; titleEn: string | null }): string {
  return (i18n.language === 'en' && route.titleEn) || route.title;
}

export function describeRoute(
  route: Pick<RouteSummary, 'distanceKm' | 'difficulty' | 'region'>,
): string {
  return joinDetails(
    formatDistance(route.distanceKm),
    i18n.t(`routes.difficulties.${route.difficulty}`),
    i18n.t(`common.regions.${route.region}`),
  );
}

export function getDifficultyChoices() {
  return zDifficulty.options.map((value) => ({
    value,
    label: i18n.t(`routes.difficulties.${value}`),
  }));
}

export function getRidingTypeChoices() {
  return zRidingType.options.map((value) => ({
    value,
    icon: RIDING_TYPE_ICONS[value],
    label: i18n.t(`routes.ridingTypes.${value}`),
  }));
}

export function getFactChoices() {
  return zRouteFact.options.map((value) => ({
    value,
    icon: FACT_ICONS[value],
    label: i18n.t(`routes.facts.${value}`),
  }));
}
