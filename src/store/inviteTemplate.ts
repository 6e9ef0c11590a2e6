import { createAccountStore } from './accountStore';

/** The template that the teacher last chose for invitations. */
export const useTemplateChoice = createAccountStore<{
  templateId: string | null;
}>('inviteTemplate', { templateId: null });
