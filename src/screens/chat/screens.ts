import type { ScreenDefinitions } from '../../navigation/screenDefinitions';

export type ChatParams = {
  Conversation: { conversationId: string };
  DirectChat: { userId: string; adId?: string };
};

export const chatScreens: ScreenDefinitions<ChatParams> = {};
