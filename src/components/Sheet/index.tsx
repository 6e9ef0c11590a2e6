import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCall } from '../../store/call';
import { createStyles, radius, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

const ANIMATION_MS = 220;

export interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose(): void;
  /** Called once the modal is dismissed. iOS can present another modal or a picker only then. */
  onHidden?: () => void;
  /** Other sheets are hidden during a call, because a modal would cover the call screen. */
  isAboveCall?: boolean;
  children: ReactNode;
}

export function Sheet({
  isVisible,
  title,
  onClose,
  onHidden,
  isAboveCall = false,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const animationMs = useReducedMotion() ? 1 : ANIMATION_MS;
  const isSuspended = useCall(state => state.isScreenFocused && !isAboveCall);

  function handleHidden(): void {
    if (!isVisible) {
      onHidden?.();
    }
  }
  // `onModalHide` precedes the native dismissal, which only iOS reports and has to wait for.
  const hiddenProps =
    Platform.OS === 'ios'
      ? { onDismiss: handleHidden }
      : { onModalHide: handleHidden };

  return (
    <Modal
      isVisible={isVisible && !isSuspended}
      aria-label={title}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      {...hiddenProps}
      animationInTiming={animationMs}
      animationOutTiming={animationMs}
      backdropTransitionInTiming={animationMs}
      backdropTransitionOutTiming={animationMs}
      backdropOpacity={0.45}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.sheet, { marginTop: insets.top + spacing.lg }]}
      >
        <View style={styles.header}>
          <AppText
            variant="header"
            role="heading"
            numberOfLines={3}
            style={styles.title}
          >
            {title}
          </AppText>
          <IconButton
            icon={X}
            variant="plain"
            label={t('common.actions.close')}
            onPress={onClose}
          />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(colors => ({
  modal: { margin: 0, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingLeft: sizes.gutter,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: sizes.gutter },
}));
