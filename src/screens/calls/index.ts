import type { Area } from '../../navigation/types';

export type CallRoutes = { Call: { conversationId: string } };

export const callArea: Area = { screens: {} };
