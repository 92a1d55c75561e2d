import { z } from 'zod';

import { zAdUpdate } from '../../api/generated/schemas/zod.gen';
import { i18n } from '../../i18n';
import { formatNumber, removeFormatCharacters } from '../../utils/format';

const CURRENCY_PATTERN = /₪|ש["״]?ח|NIS|ILS/gi;
// A separator must group thousands: `12,5` and `12.500` are ambiguous, so they are refused.
const WHOLE_NUMBER_PATTERN = /^(\d+|\d{1,3}([,\s]\d{3})+)$/;

/** Parses typed text into `numberSchema`, and names its range when the number is outside it. */
export function createWholeNumberSchema(numberSchema: z.ZodInt, getFormatError: () => string) {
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

export function allowEmptyText<Output>(schema: z.ZodType<Output, string>) {
  return z
    .string()
    .transform((text) => text || null)
    .pipe(schema.nullable());
}

export const priceSchema = createWholeNumberSchema(zAdUpdate.shape.priceIls, () =>
  i18n.t('boards.form.wholePrice'),
);
