import type { Area } from '../../navigation/types';

export type InviteRoutes = { Invite: { courseId: string } };

export const inviteArea: Area = { screens: {} };
