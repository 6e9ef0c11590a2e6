import { ChatSync } from '../../components/chat/ChatSync';
import type { ConversationTarget } from '../../hooks/queries/chat';
import type { Area } from '../../navigation/types';
import { ConversationScreen } from './ConversationScreen';
import { NewChatScreen } from './NewChatScreen';

export type ChatRoutes = {
  Conversation: ConversationTarget;
  NewChat: undefined;
};

export const chatArea: Area = {
  screens: { Conversation: ConversationScreen, NewChat: NewChatScreen },
  sessionComponents: [ChatSync],
};
