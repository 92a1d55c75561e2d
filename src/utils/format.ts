import { getLanguage, i18n } from '../i18n';

const MAX_SHOWN_COUNT = 99;

// Hebrew and English write numbers alike.
const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 });

/** Keeps coordinates, phone numbers and signs in order inside Hebrew text. */
export function isolateLtr(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Gives users' text its own direction, so that Hebrew keeps its punctuation in an English layout. */
export function isolateUserText(text: string): string {
  return `\u2068${text}\u2069`;
}

/** Numbers that are copied from contacts or from Hebrew text carry invisible bidi marks. */
export function removeFormatCharacters(text: string): string {
  return text.replace(/\p{Cf}/gu, '');
}

export function formatNumber(value: number, maxFractionDigits: 0 | 1 | 2 = 0): string {
  return numberFormat.format(Number(value.toFixed(maxFractionDigits)));
}

export function formatCount(count: number): string {
  return count > MAX_SHOWN_COUNT ? isolateLtr(`${MAX_SHOWN_COUNT}+`) : String(count);
}

export function formatPrice(priceIls: number): string {
  return isolateLtr(`₪${formatNumber(priceIls)}`);
}

/** Metres below one kilometre. */
export function formatDistance(distanceKm: number): string {
  const meters = Math.round(distanceKm * 1000);
  return meters < 1000
    ? i18n.t('common.units.meters', { value: formatNumber(meters) })
    : i18n.t('common.units.kilometers', { value: formatNumber(distanceKm, 1) });
}

/** `1:05` for 3,900 s, or `1:05:00` with `showsSeconds`. */
export function formatDuration(durationS: number, { showsSeconds = false } = {}): string {
  const pad = (value: number) => String(Math.floor(value % 60)).padStart(2, '0');
  const hoursAndMinutes = `${Math.floor(durationS / 3600)}:${pad(durationS / 60)}`;
  return showsSeconds ? `${hoursAndMinutes}:${pad(durationS)}` : hoursAndMinutes;
}

/** Joins the parts of a metadata line, skipping the absent ones. They keep the app's direction. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  const texts = parts.filter((part): part is string => !!part);
  if (texts.length === 1) return texts.join('');
  const oppositeScript = getLanguage() === 'he' ? /[a-z]/i : /[\u05d0-\u06ff]/;
  return texts
    .map((text) => (oppositeScript.test(text) ? isolateUserText(text) : text))
    .join(' · ');
}
