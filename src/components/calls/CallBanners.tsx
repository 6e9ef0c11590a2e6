import MicOff from 'lucide-react-native/icons/mic-off';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { CallSession } from '../../services/calls/CallSession';
import { Banner } from '../Banner';

export function CallBanners({
  session,
}: {
  session: CallSession;
}): ReactElement | null {
  const { t } = useTranslation();
  const { phase, quality, isCameraOn, peerMedia } = useStore(session.store);
  if (phase !== 'active') {
    return null;
  }
  return (
    <>
      {quality === 'poor' && (
        <Banner
          icon={WifiOff}
          text={t(
            isCameraOn ? 'calls.banners.poor' : 'calls.banners.audioOnly',
          )}
        />
      )}
      {quality === 'recovered' && (
        <Banner
          icon={Wifi}
          tone="success"
          text={t('calls.banners.recovered')}
          action={{
            label: t('calls.actions.resumeVideo'),
            onPress: () => session.toggleCamera(),
          }}
        />
      )}
      {!peerMedia.isMicrophoneOn && (
        <Banner
          icon={MicOff}
          tone="neutral"
          text={t('calls.banners.peerMuted')}
        />
      )}
    </>
  );
}
