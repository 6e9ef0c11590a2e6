import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../theme';

export const HasFooterContext = createContext(false);

/** The padding that keeps a screen's content clear of the gutters, tab bar and home indicator. */
export function useContentPadding(): Pick<
  ViewStyle,
  'paddingTop' | 'paddingHorizontal' | 'paddingBottom'
> {
  const safeBottom = useSafeAreaInsets().bottom;
  const hasFooter = useContext(HasFooterContext);
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const coveredHeight = safeBottom + (isInTabs ? sizes.tabBar + spacing.xl : 0);
  return {
    paddingTop: spacing.xs,
    paddingHorizontal: sizes.gutter,
    paddingBottom: spacing.lg + (hasFooter ? 0 : coveredHeight),
  };
}
