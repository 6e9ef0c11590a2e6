import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Settings from 'lucide-react-native/icons/settings';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { FloatingTabBar } from '../components/FloatingTabBar';
import { useUnreadMessageCount } from '../hooks/queries/chat';
import { ChatsScreen } from '../screens/chat/ChatsScreen';
import { CoursesScreen } from '../screens/courses/CoursesScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { MainTabRoutes } from './types';

const Tabs = createBottomTabNavigator<MainTabRoutes>();
const ICONS = {
  Courses: BookOpen,
  Chats: MessageCircle,
  Profile: User,
  Settings,
};

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <FloatingTabBar {...props} icons={ICONS} />;
}

export function MainTabs(): ReactElement {
  const unreadCount = useUnreadMessageCount();
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Courses" component={CoursesScreen} />
      <Tabs.Screen
        name="Chats"
        component={ChatsScreen}
        options={{ tabBarBadge: unreadCount }}
      />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
