import { LaunchBranding } from '../../components/institutions/LaunchBranding';
import type { Area } from '../../navigation/types';
import { InstitutionPickerScreen } from './InstitutionPickerScreen';

export type InstitutionRoutes = { InstitutionPicker: undefined };

export const institutionArea: Area = {
  screens: { InstitutionPicker: InstitutionPickerScreen },
  sessionComponents: [LaunchBranding],
};
