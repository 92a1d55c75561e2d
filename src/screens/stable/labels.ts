import type { CareInterval, CareType, HorseDetail } from '../../api/generated/endpoints';
import type { IconName } from '../../components/Icon';
import { i18n } from '../../i18n';
import { countDaysFromToday, toIsraelDate } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import type { CareKind } from './dueDates';

const MAX_DAYS_SHOWN = 60;
const DAYS_PER_MONTH = 365 / 12;

export const CARE_ICONS: Record<CareType, IconName> = {
  shoeing: 'horseshoe',
  deworming: 'flask-outline',
  vaccination: 'needle',
  vet: 'stethoscope',
  dental: 'tooth',
  other: 'clipboard-outline',
};

export function getCareLabel({ type, vaccine }: CareKind): string {
  return vaccine && vaccine !== 'other'
    ? i18n.t('stable.namedVaccination', { vaccine: i18n.t(`stable.vaccines.${vaccine}`) })
    : i18n.t(`stable.careTypes.${type}`);
}

/** Overdue care is said in words, never by colour alone. */
export function describeDue(nextDue: string): string {
  const count = countDaysFromToday(nextDue);
  if (count < 0) return i18n.t('stable.due.overdue', { count: -count });
  if (count === 0) return i18n.t('common.days.today');
  if (count <= MAX_DAYS_SHOWN) return i18n.t('stable.due.inDays', { count });
  return i18n.t('stable.due.inMonths', { count: Math.round(count / DAYS_PER_MONTH) });
}

export function describeInterval({ weeks, months }: CareInterval): string {
  return months > 0
    ? i18n.t('stable.intervals.months', { count: months })
    : i18n.t('stable.intervals.weeks', { count: weeks });
}

export function getCurrentYear(): number {
  return Number(toIsraelDate().slice(0, 4));
}

export function describeAge(count: number, sex: HorseDetail['sex'] | null): string {
  if (count < 1) return i18n.t('stable.age.foal');
  return i18n.t(sex === 'mare' ? 'stable.age.female' : 'stable.age.male', { count });
}

export function describeHorse({ breed, sex, birthYear, color }: HorseDetail): string {
  const age = birthYear !== null && describeAge(getCurrentYear() - birthYear, sex);
  return joinDetails(breed, i18n.t(`stable.sexes.${sex}`), age, color);
}
