import type { Area } from '../../navigation/types';
import { HelpScreen } from './HelpScreen';
import { PrivacyPolicyScreen } from './PrivacyPolicyScreen';
import { SupportTicketScreen } from './SupportTicketScreen';

export type SettingsRoutes = {
  Help: undefined;
  SupportTicket: { subject?: string; text?: string } | undefined;
  PrivacyPolicy: undefined;
};

export const settingsArea: Area = {
  screens: {
    Help: HelpScreen,
    SupportTicket: SupportTicketScreen,
    PrivacyPolicy: PrivacyPolicyScreen,
  },
};
