import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, radius, shadows, spacing } from '../../theme';
import { Touchable } from '../Touchable';

export interface CardProps {
  children: ReactNode;
  onPress?: () => unknown;
  accessibilityLabel?: string;
  /** Removes the padding and clips the content, for rows and covers. */
  isFlush?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  accessibilityLabel,
  isFlush,
  style,
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    isFlush ? styles.flush : styles.padded,
    style,
  ];
  return onPress ? (
    <Touchable
      onPress={onPress}
      aria-label={accessibilityLabel}
      style={cardStyle}
    >
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

export interface CardSegmentProps {
  index: number;
  count: number;
  children: ReactNode;
}

/** One row of a virtualised list whose rows together look like one card. */
export function CardSegment({
  index,
  count,
  children,
}: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.segment,
        index === 0 && styles.firstSegment,
        index === count - 1 && styles.lastSegment,
      ]}
    >
      {children}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles(colors => ({
  card: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.lg },
  flush: { overflow: 'hidden' },
  segment: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  firstSegment: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastSegment: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  divider: { height: 1, backgroundColor: colors.border },
}));
