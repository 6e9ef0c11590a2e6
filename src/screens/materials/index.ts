import type { Area } from '../../navigation/types';

export type MaterialRoutes = { MediaViewer: { title: string; uri: string } };

export const materialArea: Area = { screens: {} };
