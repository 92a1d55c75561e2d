import type { AdBoard, AdSummary } from '../../api/generated/endpoints';
import type { IconName } from '../../components/Icon';
import { i18n } from '../../i18n';
import { formatPrice, joinDetails } from '../../utils/format';
import { describeAge } from '../stable/labels';

const CATEGORIES = {
  horses: ['trail', 'western', 'jumping', 'dressage', 'endurance', 'pony', 'young', 'other'],
  equipment: ['saddle', 'harness', 'apparel', 'care', 'stable', 'trailer', 'other'],
} as const;

export const BOARD_ICONS: Record<AdBoard, IconName> = {
  horses: 'horse-head',
  equipment: 'horseshoe',
};

export function getCategoryChoices(board: AdBoard): { value: string; label: string }[] {
  return CATEGORIES[board].map((value) => ({ value, label: i18n.t(`boards.categories.${value}`) }));
}

/** The API accepts any category; one that this version does not know is shown as stored. */
export function getCategoryLabel({ board, category }: Pick<AdSummary, 'board' | 'category'>) {
  return getCategoryChoices(board).find(({ value }) => value === category)?.label ?? category;
}

export function formatAdPrice(priceIls: number): string {
  return priceIls === 0 ? i18n.t('boards.free') : formatPrice(priceIls);
}

/** The horse's age, or else the category, and the region. */
export function describeAd(ad: Omit<AdSummary, 'coverUrl'>): string {
  const subject = ad.ageYears === null ? getCategoryLabel(ad) : describeAge(ad.ageYears, ad.sex);
  return joinDetails(subject, i18n.t(`common.regions.${ad.region}`));
}
