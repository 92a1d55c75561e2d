import { z } from 'zod';

import type { AdBoard, AdDetail } from '../../api/generated/endpoints';
import { zAdUpdate } from '../../api/generated/schemas/zod.gen';
import { i18n } from '../../i18n';
import { formatNumber, removeFormatCharacters } from '../../utils/format';

export const MAX_PHOTO_COUNT = 8;
export const DESCRIPTION_LIMIT = zAdUpdate.shape.description.unwrap().unwrap().maxLength;

const CURRENCY_PATTERN = /₪|ש["״]?ח|NIS|ILS/gi;
// A separator must group thousands: `12,5` and `12.500` are ambiguous, so they are refused.
const WHOLE_NUMBER_PATTERN = /^(\d+|\d{1,3}([,\s]\d{3})+)$/;

/** Parses typed text into `numberSchema`, and names its range when the number is outside it. */
function createWholeNumberSchema(numberSchema: z.ZodInt, getFormatError: () => string) {
  const getRangeError = () =>
    i18n.t('boards.form.range', {
      minimum: formatNumber(numberSchema.minValue ?? 0),
      maximum: formatNumber(numberSchema.maxValue ?? 0),
    });
  return z
    .string()
    .min(1)
    .transform((text) => removeFormatCharacters(text).replace(CURRENCY_PATTERN, '').trim())
    .pipe(z.string().regex(WHOLE_NUMBER_PATTERN, { error: getFormatError }))
    .transform((text) => Number(text.replace(/\D/g, '')))
    .refine((value) => numberSchema.safeParse(value).success, { error: getRangeError });
}

function allowEmptyText<Output>(schema: z.ZodType<Output, string>) {
  return z
    .string()
    .transform((text) => text || null)
    .pipe(schema.nullable());
}

export const priceSchema = createWholeNumberSchema(zAdUpdate.shape.priceIls, () =>
  i18n.t('boards.form.wholePrice'),
);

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
