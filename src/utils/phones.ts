import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

import { isolateLtr, removeFormatCharacters } from './format';

/** E.164, or null if `text` is not a phone number. A number with no country code is Israeli. */
export function normalizePhone(text: string): string | null {
  const number = parsePhoneNumberFromString(removeFormatCharacters(text), 'IL');
  return number?.isValid() ? number.number : null;
}

/** As people write it: national for an Israeli number, international otherwise. */
export function spellPhone(phone: string): string {
  const number = phone.startsWith('+') ? parsePhoneNumberFromString(phone) : undefined;
  if (!number) return phone;
  return number.country === 'IL' ? number.formatNational() : number.formatInternational();
}

/** For display inside text of either direction. */
export function formatPhone(phone: string): string {
  return isolateLtr(spellPhone(phone));
}
