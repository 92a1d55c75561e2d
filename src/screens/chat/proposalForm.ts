import { z } from 'zod';

import type { MessageCreate } from '../../api/generated/endpoints';
import { zMessageCreate, zRideProposalInput } from '../../api/generated/schemas/zod.gen';
import { i18n } from '../../i18n';
import { formatDate, fromIsraelTime, toIsraelDate } from '../../utils/dates';

const DEFAULT_TIME = '07:30';

export const proposalFormSchema = zRideProposalInput
  .omit({ startsAt: true })
  .extend({ date: z.iso.date(), time: z.iso.time(), text: zMessageCreate.shape.text })
  .refine(({ date, time }) => !date || fromIsraelTime(date, time).getTime() > Date.now(), {
    path: ['time'],
    error: () => i18n.t('chat.form.pastTime'),
  });

export function getProposalFormValues(message?: MessageCreate): z.input<typeof proposalFormSchema> {
  const proposal = message?.rideProposal;
  return {
    date: proposal ? toIsraelDate(proposal.startsAt) : '',
    time: proposal ? formatDate(proposal.startsAt, 'time') : DEFAULT_TIME,
    meetingPoint: proposal?.meetingPoint ?? '',
    routeId: proposal?.routeId ?? null,
    text: message?.text ?? '',
  };
}

export function buildProposalMessage(
  id: string,
  { date, time, text, ...fields }: z.output<typeof proposalFormSchema>,
): MessageCreate {
  const startsAt = fromIsraelTime(date, time).toISOString();
  return { id, text, rideProposal: { ...fields, startsAt } };
}
