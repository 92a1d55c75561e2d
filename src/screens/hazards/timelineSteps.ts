import type { HazardReportDetail, HazardStatusChange } from '../../api/generated/endpoints';
import { i18n } from '../../i18n';
import { getErrorMessage } from '../../i18n/errorMessages';
import { getAuthorityName, isOpenStatus } from './presentation';
import type { ReportOperation } from './reportForm';

export interface TimelineStep {
  state: 'done' | 'current' | 'future' | 'stopped';
  title: string;
  message?: string;
  time?: string;
}

function getChangeTitle(change: HazardStatusChange): string {
  const authority = getAuthorityName({
    nameHe: change.authorityNameHe,
    nameEn: change.authorityNameEn,
  });
  if (change.status === 'resolved') return i18n.t(`hazards.timeline.resolved.${change.actor}`);
  if (change.status === 'submitted' && change.actor === 'editor') {
    return i18n.t('hazards.timeline.reassigned', { authority });
  }
  return i18n.t(`hazards.timeline.${change.status}`, { authority });
}

/** Never implies that an authority has the report before it does. */
function buildForwardingStep({ authority, isDeliveryDelayed }: HazardReportDetail): TimelineStep {
  const values = { authority: getAuthorityName(authority) };
  if (!authority.hasAddress) {
    const cause = authority.kind === 'editors' ? 'noAuthorityMessage' : 'noAddressMessage';
    return {
      state: 'current',
      title: i18n.t('hazards.timeline.withEditors'),
      message: i18n.t(`hazards.timeline.${cause}`, values),
    };
  }
  const progress = isDeliveryDelayed ? 'delayedMessage' : 'forwardingMessage';
  return {
    state: 'current',
    title: i18n.t('hazards.timeline.forwarding', values),
    message: i18n.t(`hazards.timeline.${progress}`),
  };
}

export function buildReportSteps(report: HazardReportDetail): TimelineStep[] {
  const steps = report.history.map<TimelineStep>((change) => ({
    state: change.status === 'rejected' ? 'stopped' : 'done',
    title: getChangeTitle(change),
    message: change.note,
    time: change.changedAt,
  }));
  if (report.status === 'submitted' && !report.hiddenAt) steps.push(buildForwardingStep(report));
  if (isOpenStatus(report.status)) {
    steps.push({
      state: report.status === 'forwarded' ? 'current' : 'future',
      title: i18n.t('hazards.timeline.clearing'),
      message: report.hiddenAt ? undefined : i18n.t('hazards.timeline.clearingMessage'),
    });
  }
  return steps;
}

export function buildQueuedSteps({ createdAt, error }: ReportOperation): TimelineStep[] {
  return [
    { state: 'done', title: i18n.t('hazards.timeline.saved'), time: createdAt },
    {
      state: error ? 'stopped' : 'current',
      title: i18n.t(error ? 'hazards.timeline.refused' : 'hazards.timeline.queued'),
      message: error ? getErrorMessage(error) : i18n.t('hazards.timeline.queuedMessage'),
    },
    { state: 'future', title: i18n.t('hazards.timeline.forwardingLater') },
    { state: 'future', title: i18n.t('hazards.timeline.clearing') },
  ];
}
