import type { AdBoard, Region } from '../../api/generated/endpoints';
import { getRegionChoices } from '../../components/form/commonChoices';
import { i18n } from '../../i18n';
import { formatPrice } from '../../utils/format';
import { getCategoryChoices } from './adLabels';

interface PriceRange {
  minPrice?: number;
  maxPrice?: number;
}

const PRICE_RANGES: Record<AdBoard, Record<string, PriceRange>> = {
  horses: {
    lowest: { maxPrice: 15_000 },
    low: { maxPrice: 30_000 },
    high: { minPrice: 30_000, maxPrice: 60_000 },
    highest: { minPrice: 60_000 },
  },
  equipment: {
    lowest: { maxPrice: 300 },
    low: { maxPrice: 1_000 },
    high: { minPrice: 1_000, maxPrice: 5_000 },
    highest: { minPrice: 5_000 },
  },
};

export const AD_FILTER_NAMES = ['price', 'region', 'category'] as const;

export type AdFilterName = (typeof AD_FILTER_NAMES)[number];

/** Each value is that of one of `getFilterChoices`. */
export type AdFilters = Partial<Record<AdFilterName, string>>;

function describePriceRange({ minPrice = 0, maxPrice }: PriceRange): string {
  const minimum = formatPrice(minPrice);
  if (maxPrice === undefined) return i18n.t('boards.prices.from', { minimum });
  const key = minPrice === 0 ? 'boards.prices.upTo' : 'boards.prices.between';
  return i18n.t(key, { minimum, maximum: formatPrice(maxPrice) });
}

export function getFilterChoices(
  board: AdBoard,
  name: AdFilterName,
): { value: string; label: string }[] {
  if (name === 'region') return getRegionChoices();
  if (name === 'category') return getCategoryChoices(board);
  return Object.entries(PRICE_RANGES[board]).map(([value, range]) => ({
    value,
    label: describePriceRange(range),
  }));
}

export function buildAdQuery(board: AdBoard, { price, region, category }: AdFilters) {
  const priceRange = price ? PRICE_RANGES[board][price] : undefined;
  return { board, region: region as Region | undefined, category, ...priceRange };
}
