import type { NotificationItem, NotificationKind } from '../../../api/generated/endpoints';
import { zHazardStatus } from '../../../api/generated/schemas/zod.gen';
import type { IconName } from '../../../components/Icon';
import { i18n } from '../../../i18n';
import type { RootParams } from '../../../navigation/types';
import type { Tone } from '../../../theme';

type Destination = {
  [Name in keyof RootParams]: { name: Name; params: RootParams[Name] };
}[keyof RootParams];

interface KindDefinition {
  icon: IconName;
  tone: Tone;
  getDestination: (targetId: string) => Destination;
}

const getProfile = (userId: string): Destination => ({ name: 'RiderProfile', params: { userId } });
const getProposal = (proposalId: string): Destination => ({
  name: 'ProposalDetail',
  params: { proposalId },
});
const getBusiness = (businessId: string): Destination => ({
  name: 'BusinessDetail',
  params: { businessId },
});

export const NOTIFICATION_KINDS: Record<NotificationKind, KindDefinition> = {
  friend_request: { icon: 'person-add', tone: 'blue', getDestination: getProfile },
  friend_accepted: { icon: 'checkmark-circle', tone: 'green', getDestination: getProfile },
  join_request: {
    icon: 'people',
    tone: 'blue',
    getDestination: (groupId) => ({ name: 'GroupMembers', params: { groupId, status: 'pending' } }),
  },
  join_approved: {
    icon: 'people',
    tone: 'green',
    getDestination: (groupId) => ({ name: 'GroupDetail', params: { groupId } }),
  },
  ride_proposal: { icon: 'calendar', tone: 'amber', getDestination: getProposal },
  ride_cancelled: { icon: 'close-circle', tone: 'red', getDestination: getProposal },
  trip_participant: {
    icon: 'rider',
    tone: 'amber',
    getDestination: (tripId) => ({ name: 'TripDetail', params: { tripId } }),
  },
  report_status: {
    icon: 'warning',
    tone: 'red',
    getDestination: (reportId) => ({ name: 'HazardDetail', params: { reportId } }),
  },
  ad_expiring: {
    icon: 'pricetag',
    tone: 'amber',
    getDestination: (adId) => ({ name: 'AdDetail', params: { adId } }),
  },
  claim_approved: { icon: 'storefront', tone: 'green', getDestination: getBusiness },
  claim_rejected: { icon: 'storefront', tone: 'slate', getDestination: getBusiness },
};

export function describeNotification({ kind, actor, subject }: NotificationItem): string {
  const status = kind === 'report_status' ? zHazardStatus.safeParse(subject).data : undefined;
  return i18n.t(`community.notifications.kinds.${kind}`, {
    name: actor?.displayName ?? i18n.t('common.deletedUser'),
    subject: status ? i18n.t(`hazards.statuses.${status}`) : subject,
  });
}
