import { CallHost } from '../../components/calls/CallHost';
import type { Area } from '../../navigation/types';
import { CallScreen } from './CallScreen';

export type CallRoutes = {
  /** Opening the route starts a call, unless `isIncoming` is set. */
  Call: { conversationId: string; isIncoming?: boolean };
};

export const callArea: Area = {
  screens: { Call: CallScreen },
  sessionComponents: [CallHost],
};
