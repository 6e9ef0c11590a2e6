import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

export interface MaterialRowLayoutProps {
  tile: ReactNode;
  title: string;
  caption: string;
  isCaptionError?: boolean;
  onPress?: () => unknown;
  /** An icon after the text. */
  badge?: ReactNode;
  /** A control of its own, beside the pressable part. */
  action: ReactNode;
  /** A progress bar or a button, under the row. */
  footer?: ReactNode;
}

export function MaterialRowLayout({
  tile,
  title,
  caption,
  isCaptionError,
  onPress,
  badge,
  action,
  footer,
}: MaterialRowLayoutProps): ReactElement {
  const content = (
    <>
      {tile}
      <View style={styles.text}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {title}
        </AppText>
        <AppText
          variant="caption"
          color={isCaptionError ? 'error' : 'textSecondary'}
          numberOfLines={isCaptionError ? undefined : 2}
        >
          {caption}
        </AppText>
      </View>
      {badge}
    </>
  );
  return (
    <View>
      <View style={styles.row}>
        {onPress ? (
          <Touchable onPress={onPress} style={styles.content}>
            {content}
          </Touchable>
        ) : (
          <View style={styles.content}>{content}</View>
        )}
        {action}
      </View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  footer: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
