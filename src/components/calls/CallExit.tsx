import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { CallSession } from '../../services/calls/CallSession';
import type { CallEnding } from '../../services/calls/types';
import { Button } from '../Button';
import { Sheet } from '../Sheet';

const CLOSE_DELAY_MS = 1500;

/** After any other ending the screen stays, to explain it and offer another call. */
const SELF_CLOSING_ENDINGS: (CallEnding | null)[] = [
  'completed',
  'cancelled',
  'missed',
  'answeredElsewhere',
];

/** Asks before the back button or swipe ends a call, and closes the screen after the call. */
export function CallExit({ session }: { session: CallSession }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const ending = useStore(session.store, state => state.ending);
  const [promptedSession, setPromptedSession] = useState<CallSession | null>(
    null,
  );
  const dismissPrompt = (): void => setPromptedSession(null);

  usePreventRemove(ending === null, () => setPromptedSession(session));

  useEffect(() => {
    if (!isFocused || !SELF_CLOSING_ENDINGS.includes(ending)) {
      return undefined;
    }
    const timer = setTimeout(() => navigation.goBack(), CLOSE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [ending, isFocused, navigation]);

  return (
    <Sheet
      isAboveCall
      isVisible={promptedSession === session && ending === null}
      title={t('calls.leave.title')}
      onClose={dismissPrompt}
    >
      <Button
        variant="danger"
        label={t('calls.leave.confirm')}
        onPress={() => session.hangUp()}
      />
      <Button
        variant="secondary"
        label={t('calls.leave.cancel')}
        onPress={dismissPrompt}
      />
    </Sheet>
  );
}
