import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, radius, sizes, spacing } from '../../theme';
import { callColors } from '../../theme/calls';
import { Wash } from '../Screen/Wash';

export interface CallFrameProps {
  /** A video that fills the screen. */
  backdrop?: ReactNode;
  header?: ReactNode;
  /** A video in the corner above the controls. */
  inset?: ReactNode;
  controls: ReactNode;
  children: ReactNode;
}

export function CallFrame({
  backdrop,
  header,
  inset,
  controls,
  children,
}: CallFrameProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.frame,
        { paddingTop: top + spacing.md, paddingBottom: bottom + spacing.lg },
      ]}
    >
      <Wash />
      {backdrop}
      {backdrop ? (
        <View style={[styles.statusBarScrim, { height: top }]} />
      ) : null}
      <View style={styles.header}>{header}</View>
      <View style={styles.body}>
        <ScrollView contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {inset ? <View style={styles.inset}>{inset}</View> : null}
      </View>
      <View style={styles.controls}>{controls}</View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  frame: { flex: 1, backgroundColor: colors.background },
  statusBarScrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: callColors.scrim,
  },
  header: { gap: spacing.sm, paddingHorizontal: sizes.gutter },
  body: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: sizes.gutter },
  inset: {
    position: 'absolute',
    right: sizes.gutter,
    bottom: spacing.md,
    height: '24%',
    aspectRatio: 3 / 4,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  controls: {
    flexDirection: 'row',
    marginHorizontal: sizes.gutter,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.lg,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
