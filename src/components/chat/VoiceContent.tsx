import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import { useMessageFileUri } from '../../hooks/chat/useMessageFileUri';
import { formatDuration } from '../../i18n/format';
import type { DisplayMessage } from '../../services/chat/timeline';
import { resampleLevels } from '../../services/chat/waveform';
import {
  pauseVoiceNote,
  playVoiceNote,
  useVoicePlayer,
} from '../../store/voicePlayer';
import { sizes, spacing, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Waveform } from './Waveform';

const BAR_COUNT = 26;
const WAVEFORM_WIDTH = 120;
const SEEK_STEP_MS = 5000;
const SEEK_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function VoiceContent({
  message,
}: {
  message: DisplayMessage;
}): ReactElement {
  const { t } = useTranslation();
  const { audio } = useDevice();
  const { colors, isDark } = useTheme();
  const uri = useMessageFileUri(message);
  const player = useVoicePlayer(state =>
    state.messageId === message.id ? state : null,
  );
  const [draggedMs, setDraggedMs] = useState<number | null>(null);

  const durationMs = (message.durationSec ?? 1) * 1000;
  const positionMs = draggedMs ?? player?.positionMs ?? 0;
  const isOwn = message.status !== null;
  const textColor = isOwn ? 'onPrimary' : 'text';
  // The teacher's bubble is gold in the dark theme, and the student's is white in the light one.
  const isOnLightBubble = isOwn === isDark;
  const accentColor = isOnLightBubble ? 'ink' : 'gold';

  const clampPosition = (value: number): number =>
    Math.round(Math.min(Math.max(value, 0), durationMs));
  const getTouchPosition = ({ nativeEvent }: GestureResponderEvent): number =>
    clampPosition((nativeEvent.locationX / WAVEFORM_WIDTH) * durationMs);

  function playFrom(startMs?: number): void {
    if (uri) {
      void playVoiceNote(audio, message.id, uri, startMs);
    }
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon={player?.isPlaying ? Pause : Play}
        label={t(player?.isPlaying ? 'chat.voice.pause' : 'chat.voice.play')}
        variant="primary"
        color={isOnLightBubble ? 'white' : 'ink'}
        style={{ backgroundColor: colors[accentColor] }}
        onPress={() => (player?.isPlaying ? pauseVoiceNote(audio) : playFrom())}
      />
      <View
        accessible
        role="slider"
        aria-label={t('chat.voice.title')}
        aria-valuemin={0}
        aria-valuemax={durationMs / 1000}
        aria-valuenow={Math.floor(positionMs / 1000)}
        aria-valuetext={`${formatDuration(positionMs / 1000)} / ${formatDuration(durationMs / 1000)}`}
        accessibilityActions={SEEK_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          playFrom(
            clampPosition(
              positionMs +
                (nativeEvent.actionName === 'increment'
                  ? SEEK_STEP_MS
                  : -SEEK_STEP_MS),
            ),
          )
        }
        onStartShouldSetResponder={() => true}
        onResponderMove={event => setDraggedMs(getTouchPosition(event))}
        onResponderTerminate={() => setDraggedMs(null)}
        onResponderRelease={event => {
          setDraggedMs(null);
          playFrom(getTouchPosition(event));
        }}
        style={styles.slider}
      >
        <Waveform
          levels={resampleLevels(message.waveform ?? [], BAR_COUNT).map(
            level => level / 100,
          )}
          progress={positionMs / durationMs}
          color={textColor}
          playedColor={accentColor}
        />
      </View>
      <AppText
        variant="label"
        color={textColor}
        maxFontSizeMultiplier={1.3}
        style={styles.time}
      >
        {formatDuration(
          (player || draggedMs !== null ? positionMs : durationMs) / 1000,
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  slider: { width: WAVEFORM_WIDTH, height: sizes.touchTarget },
  time: { minWidth: 32, textAlign: 'right' },
});
