import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { useContentPadding } from '../Screen/contentInsets';
import { useRefreshControl } from '../Screen/useRefreshControl';

export interface ScreenListProps<Item> extends Omit<
  FlashListProps<Item>,
  'onRefresh'
> {
  onRefresh?: () => Promise<unknown>;
  /** Separates rows that are cards of their own. Omit it for `CardSegment` rows. */
  isSpaced?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

function RowGap(): ReactElement {
  return <View style={styles.gap} />;
}

/** The virtualised body of a screen. Rows are recycled, so they must not keep item state. */
export function ScreenList<Item>({
  onRefresh,
  isSpaced,
  ...props
}: ScreenListProps<Item>): ReactElement {
  return (
    <FlashList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={useContentPadding()}
      ItemSeparatorComponent={isSpaced ? RowGap : undefined}
      ListHeaderComponentStyle={styles.header}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  gap: { height: spacing.md },
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
