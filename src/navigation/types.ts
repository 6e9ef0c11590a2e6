import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { SignInContact } from '../hooks/queries/auth';
import type { CallRoutes } from '../screens/calls';
import type { ChatRoutes } from '../screens/chat';
import type { CourseRoutes } from '../screens/courses';
import type { GradingRoutes } from '../screens/grading';
import type { InstitutionRoutes } from '../screens/institutions';
import type { InviteRoutes } from '../screens/invites';
import type { LessonRoutes } from '../screens/lessons';
import type { MaterialRoutes } from '../screens/materials';
import type { NotificationRoutes } from '../screens/notifications';
import type { ProfileRoutes } from '../screens/profile';
import type { SettingsRoutes } from '../screens/settings';
import type { TestRoutes } from '../screens/tests';

export type MainTabRoutes = Record<
  'Courses' | 'Chats' | 'Profile' | 'Settings',
  undefined
>;

export type CourseTabName =
  'Plan' | 'Materials' | 'Students' | 'Tests' | 'Rating';
export type CourseTabRoutes = Record<CourseTabName, { courseId: string }>;

export type TabName = keyof MainTabRoutes | CourseTabName;

export type RootRoutes = {
  Welcome: undefined;
  CodeEntry: {
    contact: SignInContact;
    waitSec: number;
    status: 'sent' | 'delayed' | 'locked';
  };
  Main: NavigatorScreenParams<MainTabRoutes> | undefined;
  CourseDetail: { courseId: string; tab?: CourseTabName };
} & CallRoutes &
  ChatRoutes &
  CourseRoutes &
  GradingRoutes &
  InstitutionRoutes &
  InviteRoutes &
  LessonRoutes &
  MaterialRoutes &
  NotificationRoutes &
  ProfileRoutes &
  SettingsRoutes &
  TestRoutes;

export type RootScreenProps<Name extends keyof RootRoutes> =
  NativeStackScreenProps<RootRoutes, Name>;

export type CourseTabProps<Name extends CourseTabName> = CompositeScreenProps<
  BottomTabScreenProps<CourseTabRoutes, Name>,
  RootScreenProps<'CourseDetail'>
>;

/** What one area of the app adds to a signed-in session. */
export interface Area {
  screens: {
    [Name in keyof RootRoutes]?: ComponentType<RootScreenProps<Name>>;
  };
  /** Mounted above all screens for the whole session: subscriptions, queues and overlays. */
  sessionComponents?: ComponentType[];
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
