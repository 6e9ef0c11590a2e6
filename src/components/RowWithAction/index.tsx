import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { IconButton, type IconButtonProps } from '../IconButton';

export interface RowWithActionProps extends Pick<
  IconButtonProps,
  'icon' | 'label' | 'onPress'
> {
  /** The pressable row. */
  children: ReactNode;
}

/** Puts an icon button beside a pressable row, because one control cannot hold another. */
export function RowWithAction({
  children,
  ...buttonProps
}: RowWithActionProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.row}>{children}</View>
      <IconButton variant="plain" {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
  },
  // The button's own padding replaces that of the row.
  row: { flex: 1, marginRight: -spacing.md },
});
