import { MembershipSync } from '../../components/students/MembershipSync';
import type { InviteTemplate } from '../../hooks/queries/invites';
import type { Area } from '../../navigation/types';
import { InviteContactsScreen } from './InviteContactsScreen';
import { InviteScreen } from './InviteScreen';
import { InviteTemplateEditorScreen } from './InviteTemplateEditorScreen';

export type InviteRoutes = {
  Invite: { courseId: string };
  InviteContacts: { courseId: string; inviteCode: string };
  InviteTemplateEditor: { inviteCode: string; template?: InviteTemplate };
};

export const inviteArea: Area = {
  screens: {
    Invite: InviteScreen,
    InviteContacts: InviteContactsScreen,
    InviteTemplateEditor: InviteTemplateEditorScreen,
  },
  sessionComponents: [MembershipSync],
};
