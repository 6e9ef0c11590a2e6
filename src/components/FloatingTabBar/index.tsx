import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { TabName } from '../../navigation/types';
import { createStyles, radius, shadows, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { CountBadge } from '../CountBadge';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const NARROW_WIDTH = 350;

export interface FloatingTabBarProps extends BottomTabBarProps {
  icons: Record<string, LucideIcon>;
}

/** A tab's `tabBarBadge` option is its unread count. */
export function FloatingTabBar({
  state,
  descriptors,
  navigation,
  insets,
  icons,
}: FloatingTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  const bottom = Math.max(insets.bottom, spacing.md);
  return (
    <>
      <View style={[styles.backing, { height: bottom + sizes.tabBar / 2 }]} />
      <View
        role="tablist"
        style={[styles.bar, isNarrow && styles.narrowBar, { bottom }]}
      >
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const label = t(`common.tabs.${route.name as TabName}`);
          const unreadCount = Number(
            descriptors[route.key]?.options.tabBarBadge ?? 0,
          );
          const icon = icons[route.name];
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              aria-label={
                unreadCount > 0
                  ? t('common.unreadCount', { label, total: unreadCount })
                  : label
              }
              onPress={() => navigation.navigate(route.name, route.params)}
              style={styles.tab}
            >
              <View style={isSelected ? styles.raisedIcon : styles.icon}>
                {icon && (
                  <Icon
                    icon={icon}
                    size={22}
                    color={isSelected ? 'onPrimary' : 'textSecondary'}
                  />
                )}
                <CountBadge
                  count={unreadCount}
                  style={isSelected ? styles.raisedBadge : styles.badge}
                />
              </View>
              <AppText
                variant="tab"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'text' : 'textSecondary'}
                maxFontSizeMultiplier={1.1}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createStyles(colors => ({
  // Hides the rows that scroll into the gap beneath the bar.
  backing: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.background,
  },
  bar: {
    position: 'absolute',
    left: sizes.gutter,
    right: sizes.gutter,
    height: sizes.tabBar,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.tabBar,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  narrowBar: { left: spacing.sm, right: spacing.sm },
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 10,
  },
  icon: { width: 44, height: 28, alignItems: 'center' },
  raisedIcon: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -6,
    marginBottom: 1,
    borderWidth: 4,
    borderColor: colors.card,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
  badge: { position: 'absolute', top: -8, left: 25 },
  raisedBadge: { position: 'absolute', top: -4, left: 32 },
}));
