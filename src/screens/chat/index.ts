import type { Area } from '../../navigation/types';

export type ChatRoutes = {
  Conversation: { conversationId: string } | { studentId: string };
};

export const chatArea: Area = { screens: {} };
