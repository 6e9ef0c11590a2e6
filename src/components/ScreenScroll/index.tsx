import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '../../theme';
import { useContentPadding } from '../Screen/contentInsets';
import { useRefreshControl } from '../Screen/useRefreshControl';

// The focused input stays clear of a footer that sits on the keyboard.
export const FOCUSED_INPUT_OFFSET = 140;

export interface ScreenScrollProps {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The scrolling body of a screen. It spaces its children evenly. */
export function ScreenScroll({
  children,
  onRefresh,
  contentStyle,
}: ScreenScrollProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      bottomOffset={FOCUSED_INPUT_OFFSET}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[
        styles.content,
        useContentPadding(),
        contentStyle,
      ]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.md } });
