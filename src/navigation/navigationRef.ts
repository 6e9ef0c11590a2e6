import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootRoutes } from './types';

/** Navigation for session components, which are outside every screen. */
export const navigationRef = createNavigationContainerRef<RootRoutes>();
