import type { Area } from '../../navigation/types';

export type ProfileRoutes = {
  ProfileSetup: undefined;
  ProfileEditor: undefined;
};

export const profileArea: Area = { screens: {} };
