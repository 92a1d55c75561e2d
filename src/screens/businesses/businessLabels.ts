import type { BusinessType } from '../../api/generated/endpoints';
import { zBusinessType } from '../../api/generated/schemas/zod.gen';
import type { IconName } from '../../components/Icon';
import { i18n } from '../../i18n';
import type { Tone } from '../../theme';

export const BUSINESS_TILES: Record<BusinessType, { icon: IconName; tone: Tone }> = {
  farrier: { icon: 'horseshoe', tone: 'amber' },
  vet: { icon: 'stethoscope', tone: 'blue' },
  trainer: { icon: 'rider', tone: 'green' },
  boarding: { icon: 'barn', tone: 'amber' },
  shop: { icon: 'storefront-outline', tone: 'blue' },
  transport: { icon: 'trailer', tone: 'green' },
  other: { icon: 'briefcase-outline', tone: 'slate' },
};

export function getBusinessTypeChoices() {
  return zBusinessType.options.map((value) => ({
    value,
    label: i18n.t(`businesses.types.${value}`),
    icon: BUSINESS_TILES[value].icon,
  }));
}
