import Mic from 'lucide-react-native/icons/mic';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import type { VoiceRecorder } from '../../hooks/chat/useVoiceRecorder';
import { createStyles, radius, sizes } from '../../theme';
import { Icon } from '../Icon';

const CANCEL_DISTANCE = 100;
const MAX_TAP_DURATION_MS = 350;

export interface RecordButtonProps {
  recorder: VoiceRecorder;
  isHeld: boolean;
  onHeldChange(isHeld: boolean): void;
}

/** Holding records until release, and sliding left cancels. A tap records until Send or Delete. */
export function RecordButton({
  recorder,
  isHeld,
  onHeldChange,
}: RecordButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const touchStart = useRef<{ pageX: number; timestamp: number } | null>(null);

  function startHold({
    nativeEvent: { pageX, timestamp },
  }: GestureResponderEvent): void {
    touchStart.current = { pageX, timestamp };
    onHeldChange(true);
    recorder.startRecording();
  }

  function endHold(): void {
    touchStart.current = null;
    onHeldChange(false);
  }

  function cancelIfSlid({ nativeEvent }: GestureResponderEvent): void {
    if (
      touchStart.current &&
      touchStart.current.pageX - nativeEvent.pageX > CANCEL_DISTANCE
    ) {
      endHold();
      void recorder.cancelRecording();
    }
  }

  function sendIfHeld({ nativeEvent }: GestureResponderEvent): void {
    if (
      touchStart.current &&
      nativeEvent.timestamp - touchStart.current.timestamp > MAX_TAP_DURATION_MS
    ) {
      void recorder.sendRecording();
    }
    endHold();
  }

  return (
    <View
      accessible
      role="button"
      aria-label={t('chat.voice.record')}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={recorder.startRecording}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startHold}
      onResponderMove={cancelIfSlid}
      onResponderRelease={sendIfHeld}
      onResponderTerminate={endHold}
      style={[styles.button, isHeld && styles.held]}
    >
      <Icon icon={Mic} size={22} color={isHeld ? 'white' : 'onPrimary'} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
  held: { backgroundColor: colors.danger, transform: [{ scale: 1.35 }] },
}));
