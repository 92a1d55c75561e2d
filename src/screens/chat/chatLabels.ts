import type {
  ConversationDetail,
  InboxItem,
  ProposalSummary,
  UserSummary,
} from '../../api/generated/endpoints';
import { i18n } from '../../i18n';
import { countDaysFromToday, formatDate, formatDay } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { getRouteTitle } from '../routes/routeLabels';

export function getUserName(user: UserSummary | null): string {
  return user?.displayName ?? i18n.t('common.deletedUser');
}

export function getConversationTitle({ group, peer }: ConversationDetail): string {
  return group?.name ?? getUserName(peer);
}

/** `author` is absent where the row's title already names the sender. */
export function describeLastMessage(
  { lastMessage, group }: InboxItem,
  myId?: string,
): { author?: string; content: string } {
  if (!lastMessage) return { content: i18n.t('chat.inbox.noMessages') };
  const { deletedAt, proposalId, text, sender, senderId } = lastMessage;
  if (deletedAt) return { content: i18n.t('chat.deleted') };
  const content = proposalId ? i18n.t('chat.proposal.title') : text || i18n.t('common.media.photo');
  if (senderId === myId) return { author: i18n.t('chat.inbox.me'), content };
  return { author: group ? getUserName(sender) : undefined, content };
}

export function formatMessageTime(sentAt: string): string {
  return countDaysFromToday(sentAt) === 0 ? formatDate(sentAt, 'time') : formatDay(sentAt);
}

export function formatRideStart(startsAt: string): string {
  return joinDetails(formatDate(startsAt, 'weekdayDayMonth'), formatDate(startsAt, 'time'));
}

export function getProposalTitle({ route }: ProposalSummary): string {
  return route ? getRouteTitle(route) : i18n.t('chat.proposal.untitled');
}
