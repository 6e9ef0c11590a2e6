import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, radius, spacing } from '../../theme';
import { AppText } from '../AppText';

export interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing for zero. The control that holds it states the count in its label. */
export function CountBadge({
  count,
  style,
}: CountBadgeProps): ReactElement | null {
  const styles = useStyles();
  return count > 0 ? (
    <View style={[styles.badge, style]}>
      <AppText
        variant="tab"
        weight="bold"
        color="white"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  ) : null;
}

const useStyles = createStyles(colors => ({
  badge: {
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.danger,
  },
}));
