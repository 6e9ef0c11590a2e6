import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { useSession } from '../store/session';
import { useTheme } from '../theme';
import { navigationRef } from './navigationRef';
import { SessionNavigator } from './SessionNavigator';
import { SignInNavigator } from './SignInNavigator';

export function RootNavigator(): ReactElement {
  const isSignedIn = useSession(state => state.token !== null);
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.background },
    };
  }, [colors.background, isDark]);

  // The key discards the navigation state of the previous session.
  return (
    <NavigationContainer
      key={String(isSignedIn)}
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {isSignedIn ? <SessionNavigator /> : <SignInNavigator />}
    </NavigationContainer>
  );
}
