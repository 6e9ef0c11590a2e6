import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Recording } from '../../hooks/chat/useVoiceRecorder';
import { formatDuration } from '../../i18n/format';
import { createStyles, radius, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Waveform } from './Waveform';

const BAR_COUNT = 22;

export interface RecordingBarProps {
  recording: Recording;
  isHeld: boolean;
  onCancel(): void;
}

/** Covers the text input, which stays mounted so that the keyboard does not move. */
export function RecordingBar({
  recording,
  isHeld,
  onCancel,
}: RecordingBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { durationMs, levels, isStopped } = recording;
  const recentLevels = Array.from(
    { length: BAR_COUNT },
    (_, index) => levels.at(index - BAR_COUNT) ?? 0,
  );
  const hint = isStopped
    ? t('chat.voice.stopped')
    : isHeld && t('chat.voice.slideToCancel');

  return (
    <View style={styles.bar}>
      {!isHeld && (
        <IconButton
          icon={Trash}
          variant="plain"
          color="error"
          label={t('chat.voice.delete')}
          onPress={onCancel}
        />
      )}
      <View style={styles.status}>
        {!isStopped && (
          <View
            accessible
            role="img"
            aria-label={t('chat.voice.recording')}
            style={styles.dot}
          />
        )}
        <AppText role="timer" weight="medium" style={styles.time}>
          {formatDuration(durationMs / 1000)}
        </AppText>
        {hint ? (
          <View aria-live="polite" style={styles.hint}>
            {!isStopped && (
              <Icon icon={ChevronLeft} size={16} color="textSecondary" />
            )}
            <AppText
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={1.2}
              style={styles.hintText}
            >
              {hint}
            </AppText>
          </View>
        ) : (
          <View style={styles.waveform}>
            <Waveform
              levels={recentLevels}
              progress={1}
              color="text"
              playedColor="text"
            />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  bar: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.card,
  },
  status: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.round,
    backgroundColor: colors.fill,
  },
  dot: {
    width: 10,
    height: 10,
    borderRadius: radius.round,
    backgroundColor: colors.danger,
  },
  time: { minWidth: 34 },
  hint: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  hintText: { flexShrink: 1 },
  waveform: { flex: 1, height: sizes.touchTarget },
}));
