import { z } from 'zod';

import type { AdBoard, AdDetail } from '../../api/generated/endpoints';
import { zAdUpdate } from '../../api/generated/schemas/zod.gen';
import { i18n } from '../../i18n';
import { formatNumber } from '../../utils/format';
import { allowEmptyText, createWholeNumberSchema, priceSchema } from './numberSchemas';

export const MAX_PHOTO_COUNT = 8;
export const DESCRIPTION_LIMIT = zAdUpdate.shape.description.unwrap().unwrap().maxLength;

export function createAdSchema(board: AdBoard) {
  const { ageYears, breed, heightCm } = zAdUpdate.shape;
  const getFormatError = () => i18n.t('boards.form.wholeNumber');
  return zAdUpdate.omit({ board: true }).extend({
    priceIls: priceSchema,
    photoUrls: z
      .array(z.string())
      .min(board === 'horses' ? 1 : 0, {
        error: () => i18n.t('boards.errors.horse_photo_required'),
      })
      .max(MAX_PHOTO_COUNT),
    ageYears: allowEmptyText(createWholeNumberSchema(ageYears.unwrap().unwrap(), getFormatError)),
    heightCm: allowEmptyText(createWholeNumberSchema(heightCm.unwrap().unwrap(), getFormatError)),
    breed: allowEmptyText(breed.unwrap().unwrap()),
  });
}

export type AdFormValues = z.input<ReturnType<typeof createAdSchema>>;

export function getAdFormValues(ad: Partial<AdDetail>): Partial<AdFormValues> {
  return {
    title: ad.title ?? '',
    description: ad.description ?? '',
    priceIls: ad.priceIls === undefined ? '' : formatNumber(ad.priceIls),
    category: ad.category,
    region: ad.region,
    photoUrls: ad.photoUrls ?? [],
    ageYears: String(ad.ageYears ?? ''),
    heightCm: String(ad.heightCm ?? ''),
    breed: ad.breed ?? '',
    sex: ad.sex ?? null,
    riderLevel: ad.riderLevel ?? null,
  };
}
