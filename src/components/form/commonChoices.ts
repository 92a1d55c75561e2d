import { zRegion, zRiderLevel } from '../../api/generated/schemas/zod.gen';
import { i18n } from '../../i18n';

export function getRegionChoices() {
  return zRegion.options.map((value) => ({ value, label: i18n.t(`common.regions.${value}`) }));
}

export function getLevelChoices() {
  return zRiderLevel.options.map((value) => ({ value, label: i18n.t(`common.levels.${value}`) }));
}

export const VISIBILITY_ICONS = {
  private: 'lock-closed-outline',
  friends: 'people-outline',
  public: 'earth-outline',
} as const;

export function getVisibilityChoices() {
  return (['private', 'friends', 'public'] as const).map((value) => ({
    value,
    icon: VISIBILITY_ICONS[value],
    label: i18n.t(`common.visibility.${value}`),
  }));
}
