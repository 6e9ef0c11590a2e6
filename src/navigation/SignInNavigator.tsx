import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { CodeEntryScreen } from '../screens/auth/CodeEntryScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { PrivacyPolicyScreen } from '../screens/settings/PrivacyPolicyScreen';
import type { RootRoutes } from './types';

const Stack = createNativeStackNavigator<RootRoutes>();

export function SignInNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
      <Stack.Screen name="PrivacyPolicy" component={PrivacyPolicyScreen} />
    </Stack.Navigator>
  );
}
