import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { CallSession } from '../../services/calls/CallSession';
import { requireOnline } from '../../services/requireOnline';
import { showToast } from '../../store/toast';
import { CallButton } from './CallButton';

export interface IdleControlsProps {
  onCall(): unknown;
  onClose(): void;
}

/** The controls before a call has started and after it has ended. */
export function IdleControls({
  onCall,
  onClose,
}: IdleControlsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <CallButton
        icon={X}
        label={t('common.actions.close')}
        onPress={onClose}
      />
      <CallButton
        icon={Video}
        variant="accept"
        label={t('calls.actions.call')}
        onPress={requireOnline(onCall)}
      />
    </>
  );
}

export interface CallControlsProps extends IdleControlsProps {
  session: CallSession;
  onAnswer(): unknown;
}

export function CallControls({
  session,
  onAnswer,
  ...idleProps
}: CallControlsProps): ReactElement {
  const { t } = useTranslation();
  const { phase, isMicrophoneOn, isCameraOn } = useStore(session.store);

  if (phase === 'ended') {
    return <IdleControls {...idleProps} />;
  }
  if (phase === 'incoming') {
    return (
      <>
        <CallButton
          icon={PhoneOff}
          variant="end"
          label={t('calls.actions.decline')}
          onPress={() => session.hangUp()}
        />
        <CallButton
          icon={Video}
          variant="accept"
          label={t('calls.actions.answer')}
          onPress={onAnswer}
        />
      </>
    );
  }
  return (
    <>
      <CallButton
        icon={isMicrophoneOn ? Mic : MicOff}
        label={t('calls.actions.microphone')}
        isOn={isMicrophoneOn}
        onPress={() => session.toggleMicrophone()}
      />
      <CallButton
        icon={isCameraOn ? Video : VideoOff}
        label={t('calls.actions.camera')}
        isOn={isCameraOn}
        onPress={() => session.toggleCamera()}
      />
      <CallButton
        icon={SwitchCamera}
        label={t('calls.actions.switchCamera')}
        isDisabled={!isCameraOn}
        onPress={() =>
          session
            .switchCamera()
            .catch(() => showToast(t('calls.switchFailed'), 'error'))
        }
      />
      <CallButton
        icon={PhoneOff}
        variant="end"
        label={t('calls.actions.hangUp')}
        onPress={() => session.hangUp()}
      />
    </>
  );
}
