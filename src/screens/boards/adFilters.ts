import { z } from 'zod';

import type { AdBoard, ListAdsApiArg } from '../../api/generated/endpoints';
import { zRegion } from '../../api/generated/schemas/zod.gen';
import { getRegionChoices } from '../../components/form/commonChoices';
import { i18n } from '../../i18n';
import { formatNumber, formatPrice } from '../../utils/format';
import { getCategoryChoices } from './adLabels';
import { allowEmptyText, priceSchema } from './numberSchemas';

export const AD_FILTER_NAMES = ['price', 'region', 'category'] as const;

export type AdFilterName = (typeof AD_FILTER_NAMES)[number];

export const adFilterSchema = z
  .object({
    minPrice: allowEmptyText(priceSchema),
    maxPrice: allowEmptyText(priceSchema),
    region: zRegion.nullable(),
    category: z.string().nullable(),
  })
  .refine(({ minPrice, maxPrice }) => (minPrice ?? 0) <= (maxPrice ?? Infinity), {
    path: ['maxPrice'],
    error: () => i18n.t('boards.prices.belowMinimum'),
  });

export type AdFilterValues = z.input<typeof adFilterSchema>;
export type AdFilters = z.output<typeof adFilterSchema>;

type PriceRange = Pick<AdFilters, 'minPrice' | 'maxPrice'>;

export const ANY_PRICE: PriceRange = { minPrice: null, maxPrice: null };
export const NO_FILTERS: AdFilters = { ...ANY_PRICE, region: null, category: null };

export const PRICE_PRESETS: Record<AdBoard, PriceRange[]> = {
  horses: [
    { minPrice: null, maxPrice: 15_000 },
    { minPrice: null, maxPrice: 30_000 },
    { minPrice: 30_000, maxPrice: 60_000 },
    { minPrice: 60_000, maxPrice: null },
  ],
  equipment: [
    { minPrice: null, maxPrice: 300 },
    { minPrice: null, maxPrice: 1_000 },
    { minPrice: 1_000, maxPrice: 5_000 },
    { minPrice: 5_000, maxPrice: null },
  ],
};

export function getPriceTexts({ minPrice, maxPrice }: PriceRange) {
  const formatBound = (price: number | null) => (price === null ? '' : formatNumber(price));
  return { minPrice: formatBound(minPrice), maxPrice: formatBound(maxPrice) };
}

export function describePriceRange({ minPrice, maxPrice }: PriceRange): string {
  const minimum = formatPrice(minPrice ?? 0);
  if (maxPrice === null) return i18n.t('boards.prices.from', { minimum });
  const key = minPrice ? 'boards.prices.between' : 'boards.prices.upTo';
  return i18n.t(key, { minimum, maximum: formatPrice(maxPrice) });
}

export function getFilterChoices(
  board: AdBoard,
  name: 'region' | 'category',
): { value: string; label: string }[] {
  return name === 'region' ? getRegionChoices() : getCategoryChoices(board);
}

/** Undefined while the filter is not set. */
export function describeFilter(board: AdBoard, filters: AdFilters, name: AdFilterName) {
  if (name !== 'price') {
    return getFilterChoices(board, name).find(({ value }) => value === filters[name])?.label;
  }
  const hasBound = filters.minPrice !== null || filters.maxPrice !== null;
  return hasBound ? describePriceRange(filters) : undefined;
}

export function buildAdQuery(board: AdBoard, filters: AdFilters): ListAdsApiArg {
  const setFilters = Object.entries(filters).filter(([, value]) => value !== null);
  return { board, ...Object.fromEntries(setFilters) };
}
