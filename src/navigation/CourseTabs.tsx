import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Folder from 'lucide-react-native/icons/folder';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { FloatingTabBar } from '../components/FloatingTabBar';
import { StudentsScreen } from '../screens/invites/StudentsScreen';
import { PlanScreen } from '../screens/lessons/PlanScreen';
import { MaterialsScreen } from '../screens/materials/MaterialsScreen';
import { RatingScreen } from '../screens/rating/RatingScreen';
import { TestsScreen } from '../screens/tests/TestsScreen';
import type { CourseTabRoutes, RootScreenProps } from './types';

const Tabs = createBottomTabNavigator<CourseTabRoutes>();
const ICONS = {
  Plan: ListOrdered,
  Materials: Folder,
  Students: Users,
  Tests: ClipboardCheck,
  Rating: Trophy,
};

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <FloatingTabBar {...props} icons={ICONS} />;
}

export function CourseTabs({
  route,
}: RootScreenProps<'CourseDetail'>): ReactElement {
  const { courseId, tab } = route.params;
  return (
    <Tabs.Navigator
      initialRouteName={tab}
      backBehavior="none"
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen
        name="Plan"
        component={PlanScreen}
        initialParams={{ courseId }}
      />
      <Tabs.Screen
        name="Materials"
        component={MaterialsScreen}
        initialParams={{ courseId }}
      />
      <Tabs.Screen
        name="Students"
        component={StudentsScreen}
        initialParams={{ courseId }}
      />
      <Tabs.Screen
        name="Tests"
        component={TestsScreen}
        initialParams={{ courseId }}
      />
      <Tabs.Screen
        name="Rating"
        component={RatingScreen}
        initialParams={{ courseId }}
      />
    </Tabs.Navigator>
  );
}
