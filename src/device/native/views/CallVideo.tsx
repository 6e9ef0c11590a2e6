import type { ReactElement } from 'react';
import { RTCView, type MediaStream } from 'react-native-webrtc';
import type { CallVideoProps } from '../../views';

export function CallVideo({
  stream,
  isMirrored = false,
  isOverlay = false,
  style,
  accessibilityLabel,
}: CallVideoProps): ReactElement {
  return (
    <RTCView
      accessible
      accessibilityLabel={accessibilityLabel}
      streamURL={(stream as MediaStream).toURL()}
      objectFit="cover"
      mirror={isMirrored}
      zOrder={isOverlay ? 1 : 0}
      style={style}
    />
  );
}
