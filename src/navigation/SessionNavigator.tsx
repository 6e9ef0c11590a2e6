import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import { useLocaleSync } from '../hooks/useLocaleSync';
import { useSocketConnection } from '../hooks/useSocketConnection';
import { callArea } from '../screens/calls';
import { chatArea } from '../screens/chat';
import { courseArea } from '../screens/courses';
import { gradingArea } from '../screens/grading';
import { institutionArea } from '../screens/institutions';
import { inviteArea } from '../screens/invites';
import { lessonArea } from '../screens/lessons';
import { materialArea } from '../screens/materials';
import { notificationArea } from '../screens/notifications';
import { profileArea } from '../screens/profile';
import { settingsArea } from '../screens/settings';
import { testArea } from '../screens/tests';
import { cancelConfirmation } from '../store/confirmation';
import { useSession } from '../store/session';
import { CourseTabs } from './CourseTabs';
import { MainTabs } from './MainTabs';
import type { RootRoutes } from './types';

const Stack = createNativeStackNavigator<RootRoutes>();

// The session components of later areas are drawn above those of earlier ones.
const AREAS = [
  chatArea,
  courseArea,
  gradingArea,
  institutionArea,
  inviteArea,
  lessonArea,
  materialArea,
  notificationArea,
  profileArea,
  settingsArea,
  testArea,
  callArea,
];
const SCREENS = AREAS.flatMap(area => Object.entries(area.screens)) as [
  keyof RootRoutes,
  ComponentType,
][];
const SESSION_COMPONENTS = AREAS.flatMap(area => area.sessionComponents ?? []);

function SessionServices(): null {
  useSocketConnection();
  useLocaleSync();
  // The dialog is mounted outside the session, and the token can expire while it is open.
  useEffect(() => cancelConfirmation, []);
  return null;
}

/** Everything that a signed-in teacher sees. */
export function SessionNavigator(): ReactElement {
  const isNewUser = useSession(state => state.isNewUser);
  return (
    <>
      <Stack.Navigator
        initialRouteName={isNewUser ? 'ProfileSetup' : 'Main'}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Main" component={MainTabs} />
        <Stack.Screen
          name="CourseDetail"
          component={CourseTabs}
          getId={({ params }) => params.courseId}
        />
        {SCREENS.map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      <SessionServices />
      {SESSION_COMPONENTS.map((SessionComponent, index) => (
        <SessionComponent key={index} />
      ))}
    </>
  );
}
