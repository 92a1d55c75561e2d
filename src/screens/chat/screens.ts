import type { ScreenDefinitions } from '../../navigation/screenDefinitions';
import ConversationScreen from './ConversationScreen';
import DirectChatScreen from './DirectChatScreen';
import ProposalFormScreen from './ProposalFormScreen';
import ProposalDetailScreen from './ProposalDetailScreen';

export type ChatParams = {
  Conversation: { conversationId: string };
  DirectChat: { userId: string; adId?: string };
  ProposalDetail: { proposalId: string };
  /** `operationId` is a refused proposal to correct. */
  ProposalForm: { conversationId: string; operationId?: string };
};

export const chatScreens: ScreenDefinitions<ChatParams> = {
  Conversation: { getComponent: () => ConversationScreen, path: 'conversations/:conversationId' },
  DirectChat: { getComponent: () => DirectChatScreen },
  ProposalDetail: { getComponent: () => ProposalDetailScreen, path: 'proposals/:proposalId' },
  ProposalForm: { getComponent: () => ProposalFormScreen },
};
