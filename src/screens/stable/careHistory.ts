import type { HorseDetail, Stable } from '../../api/generated/endpoints';
import { i18n } from '../../i18n';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { listDueItems, listHorseRecords } from './dueDates';
import { describeHorse, getCareLabel } from './labels';

function formatBlock(heading: string, lines: string[]): string {
  return lines.length > 0 ? [heading, ...lines].join('\n') : '';
}

/** Plain text for a vet or a buyer. Dates are absolute, because it may be read much later. */
export function formatCareHistory(stable: Stable, horse: HorseDetail): string {
  const dueLines = listDueItems(stable)
    .filter(({ horseId }) => horseId === horse.id)
    .map((item) => `• ${getCareLabel(item)}: ${formatDate(item.nextDue, 'dayMonthYear')}`);
  const recordLines = listHorseRecords(stable, horse.id).map((record) => {
    const date = formatDate(record.date, 'dayMonthYear');
    const summary = joinDetails(date, getCareLabel(record), record.performedBy);
    return record.notes ? `• ${summary}\n${record.notes.replace(/^/gm, '   ')}` : `• ${summary}`;
  });
  return [
    formatBlock(i18n.t('stable.history.title', { name: horse.name }), [describeHorse(horse)]),
    formatBlock(i18n.t('stable.due.title'), dueLines),
    formatBlock(i18n.t('stable.log.title'), recordLines),
  ]
    .filter(Boolean)
    .join('\n\n');
}
