import type { ApiTag } from '../../api/endpointTypes';
import type { FlagReason, FlagTargetType } from '../../api/generated/endpoints';
import type { EmptyStateProps } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { i18n } from '../../i18n';

/** `tags` are the queries that show an item of the type. */
export const TARGET_KINDS: Record<FlagTargetType, { icon: IconName; tags: ApiTag[] }> = {
  ad: { icon: 'pricetag-outline', tags: ['ads'] },
  route: { icon: 'map-outline', tags: ['routes'] },
  trip: { icon: 'trail-sign-outline', tags: ['trips', 'friends'] },
  message: { icon: 'chatbubble-outline', tags: ['chat'] },
  group: { icon: 'people-outline', tags: ['groups', 'chat'] },
  business: { icon: 'storefront-outline', tags: ['businesses'] },
  hazard: { icon: 'warning-outline', tags: ['hazards'] },
  profile: { icon: 'person-outline', tags: ['friends'] },
};

/** Most frequent first. */
export function countReasons(reasons: FlagReason[]): { reason: FlagReason; count: number }[] {
  return [...new Set(reasons)]
    .map((reason) => ({ reason, count: reasons.filter((item) => item === reason).length }))
    .sort((first, second) => second.count - first.count);
}

/** An action that a newer server added appears under its identifier. */
export function describeAction(action: string): string {
  const key = `editor.log.actions.${action}` as 'editor.log.actions.hide_ad';
  return i18n.t(key, { defaultValue: action });
}

export function describeNoResults(search: { setText: (text: string) => void }): EmptyStateProps {
  return {
    icon: 'search-outline',
    title: i18n.t('editor.noResults'),
    message: i18n.t('editor.noResultsMessage'),
    action: { label: i18n.t('common.actions.clearSearch'), onPress: () => search.setText('') },
  };
}
