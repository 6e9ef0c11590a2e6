import type { Area } from '../../navigation/types';

export type InstitutionRoutes = { InstitutionPicker: undefined };

export const institutionArea: Area = { screens: {} };
