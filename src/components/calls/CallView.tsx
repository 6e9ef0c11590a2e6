import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useDevice } from '../../device/DeviceContext';
import { PermissionNotice } from '../PermissionNotice';
import { CallBanners } from './CallBanners';
import { CallControls, type CallControlsProps } from './CallControls';
import { CallExit } from './CallExit';
import { CallFrame } from './CallFrame';
import { CallPeer } from './CallPeer';
import type { CallSetupProps } from './CallSetup';
import { CallStatus } from './CallStatus';

export type CallViewProps = CallSetupProps & CallControlsProps;

export function CallView({
  conversationId,
  deniedPermission,
  ...controlProps
}: CallViewProps): ReactElement {
  const { t } = useTranslation();
  const { CallVideo } = useDevice().views;
  const { session } = controlProps;
  const state = useStore(session.store);

  const localStream = state.isCameraOn ? state.localStream : null;
  const remoteStream =
    state.phase === 'active' && state.peerMedia.isVideoOn
      ? state.remoteStream
      : null;
  return (
    <CallFrame
      backdrop={
        remoteStream && (
          <CallVideo
            stream={remoteStream}
            accessibilityLabel={t('calls.peerVideo')}
            style={StyleSheet.absoluteFill}
          />
        )
      }
      inset={
        localStream && (
          <CallVideo
            isOverlay
            stream={localStream}
            isMirrored={state.cameraFacing === 'user'}
            accessibilityLabel={t('calls.ownVideo')}
            style={StyleSheet.absoluteFill}
          />
        )
      }
      header={<CallBanners session={session} />}
      controls={<CallControls {...controlProps} />}
    >
      {deniedPermission ? (
        <PermissionNotice permission={deniedPermission} />
      ) : (
        <CallPeer
          conversationId={conversationId}
          isCompact={remoteStream !== null}
        >
          <CallStatus state={state} />
        </CallPeer>
      )}
      <CallExit session={session} />
    </CallFrame>
  );
}
