import type {
  Authority,
  HazardCategory,
  HazardMarker,
  HazardStatus,
  NearbyHazard,
} from '../../api/generated/endpoints';
import type { IconName } from '../../components/Icon';
import { getLanguage, i18n } from '../../i18n';
import type { MapMarker } from '../../services/map';
import type { Tone } from '../../theme';
import { formatAge } from '../../utils/dates';

export const CATEGORY_ICONS: Record<HazardCategory, IconName> = {
  fence: 'fence',
  blocked: 'remove-circle-outline',
  waste: 'trash-outline',
  danger: 'warning-outline',
  other: 'ellipsis-horizontal',
};

export const STATUS_STYLES: Record<HazardStatus, { tone: Tone; icon: IconName }> = {
  submitted: { tone: 'amber', icon: 'file-tray-outline' },
  forwarded: { tone: 'blue', icon: 'mail-outline' },
  resolved: { tone: 'green', icon: 'checkmark-circle-outline' },
  rejected: { tone: 'red', icon: 'close-circle-outline' },
};

export function isOpenStatus(status: HazardStatus): boolean {
  return status === 'submitted' || status === 'forwarded';
}

export function getAuthorityName({ nameHe, nameEn }: Pick<Authority, 'nameHe' | 'nameEn'>): string {
  return getLanguage() === 'he' ? nameHe : nameEn;
}

/** How recently somebody saw the hazard. */
export function describeLastSighting({
  observedAt,
  confirmedAt,
}: Pick<NearbyHazard, 'observedAt' | 'confirmedAt'>): string {
  return confirmedAt
    ? i18n.t('hazards.confirmedAgo', { age: formatAge(confirmedAt) })
    : i18n.t('hazards.reportedAgo', { age: formatAge(observedAt) });
}

export function toHazardMarker({ id, lat, lng }: HazardMarker): MapMarker {
  return { id, lat, lng, kind: 'hazard' };
}
