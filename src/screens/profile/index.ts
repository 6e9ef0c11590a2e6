import type { Area } from '../../navigation/types';
import { ProfileEditorScreen } from './ProfileEditorScreen';
import { ProfileSetupScreen } from './ProfileSetupScreen';

export type ProfileRoutes = {
  ProfileSetup: undefined;
  ProfileEditor: undefined;
};

export const profileArea: Area = {
  screens: {
    ProfileSetup: ProfileSetupScreen,
    ProfileEditor: ProfileEditorScreen,
  },
};
