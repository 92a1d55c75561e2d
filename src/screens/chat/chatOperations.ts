import type { MessageCreate } from '../../api/generated/endpoints';
import { zMessageCreate } from '../../api/generated/schemas/zod.gen';
import { i18n } from '../../i18n';
import type { OperationRequest } from '../../outbox/operations';

export const MAX_TEXT_LENGTH = zMessageCreate.shape.text.unwrap().unwrap().maxLength ?? Infinity;

export function buildSendRequest(
  conversationId: string,
  messageCreate: MessageCreate,
): OperationRequest<'sendMessage'> {
  const { id, text, mediaUrl, rideProposal } = messageCreate;
  return {
    endpoint: 'sendMessage',
    args: { conversationId, messageCreate },
    entityId: id,
    queueKey: `conversation:${conversationId}`,
    title: rideProposal
      ? i18n.t('chat.proposal.title')
      : i18n.t('chat.operations.send', { text: text || i18n.t('common.media.photo') }),
    mediaUrls: mediaUrl ? [mediaUrl] : [],
    invalidates: rideProposal ? ['proposals'] : [],
  };
}

/** Also withdraws an unsent message, which the server may have received without answering. */
export function buildDeleteRequest(messageId: string): OperationRequest<'deleteMessage'> {
  return {
    endpoint: 'deleteMessage',
    args: { messageId },
    entityId: messageId,
    title: i18n.t('chat.operations.delete'),
    isDeletion: true,
  };
}

export function buildAnswerRequest(
  proposalId: string,
  isGoing: boolean,
): OperationRequest<'answerProposal'> {
  return {
    endpoint: 'answerProposal',
    args: { proposalId, proposalAnswerInput: { isGoing } },
    entityId: proposalId,
    title: i18n.t('chat.operations.answer'),
  };
}
