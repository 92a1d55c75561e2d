import { z } from 'zod';

import { phoneSchema } from '../../components/form/validation';
import { removeFormatCharacters } from '../../utils/format';
import { normalizePhone } from '../../utils/phones';

// Hebrew text often has the star last, so that right-to-left layout draws it on the left.
const STAR_NUMBER_PATTERN = /^(?:\*(\d{4})|(\d{4})\*)$/;

/** `*3639` for a star number, E.164 for any other number, and null for neither. */
export function normalizeBusinessPhone(text: string): string | null {
  const match = STAR_NUMBER_PATTERN.exec(removeFormatCharacters(text).replace(/[\s-]/g, ''));
  return match ? `*${match[1] ?? match[2]}` : normalizePhone(text);
}

export const businessPhoneSchema = z
  .string()
  .min(1)
  .transform(normalizeBusinessPhone)
  .pipe(phoneSchema.out);

export function isStarNumber(phone: string): boolean {
  return phone.startsWith('*');
}

/** Israel's 1-700 and 1-800 numbers connect only in their national form. */
export function getDialableNumber(phone: string): string {
  return phone.replace(/^\+972(?=1)/, '');
}

export function buildWhatsAppUrl(phone: string): string {
  return `https://wa.me/${phone.replace('+', '')}`;
}
