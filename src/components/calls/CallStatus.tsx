import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { translateErrorCode } from '../../i18n/errors';
import { formatDuration } from '../../i18n/format';
import type { CallState } from '../../services/calls/types';
import { AppText } from '../AppText';

const CLOCK_INTERVAL_MS = 250;

function CallTimer({
  answeredAt,
  endedAt,
}: {
  answeredAt: number;
  endedAt: number | null;
}): ReactElement {
  const [, setClockSec] = useState(0);
  useEffect(() => {
    const timer = setInterval(
      () => setClockSec(Math.floor((Date.now() - answeredAt) / 1000)),
      CLOCK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [answeredAt]);
  return (
    <AppText
      role="timer"
      variant="input"
      color="textSecondary"
      style={styles.timer}
    >
      {formatDuration(((endedAt ?? Date.now()) - answeredAt) / 1000)}
    </AppText>
  );
}

/** The phase or the ending in words, and the call's duration. */
export function CallStatus({ state }: { state: CallState }): ReactElement {
  const { t } = useTranslation();
  const { phase, ending, errorCode, answeredAt, endedAt } = state;
  const hasTimer = phase === 'active' || ending === 'completed';
  return (
    <>
      {phase !== 'active' && (
        <AppText
          aria-live="polite"
          variant="input"
          color="textSecondary"
          align="center"
        >
          {phase === 'ended'
            ? t(`calls.endings.${ending ?? 'completed'}`)
            : t(`calls.phases.${phase}`)}
        </AppText>
      )}
      {errorCode && (
        <AppText color="error" align="center">
          {translateErrorCode(errorCode)}
        </AppText>
      )}
      {hasTimer && answeredAt !== null && (
        <CallTimer answeredAt={answeredAt} endedAt={endedAt} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ timer: { fontVariant: ['tabular-nums'] } });
