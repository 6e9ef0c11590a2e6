import type { Area } from '../../navigation/types';

export type SettingsRoutes = {
  Help: undefined;
  SupportTicket: { subject?: string; text?: string } | undefined;
  PrivacyPolicy: undefined;
};

export const settingsArea: Area = { screens: {} };
