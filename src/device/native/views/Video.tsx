import type { ReactElement } from 'react';
import NativeVideo from 'react-native-video';
import type { ContentViewProps } from '../../views';

export function Video({
  uri,
  style,
  accessibilityLabel,
  onLoad,
  onError,
}: ContentViewProps): ReactElement {
  return (
    <NativeVideo
      controls
      source={{ uri }}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      style={style}
      accessibilityLabel={accessibilityLabel}
      onLoad={() => onLoad?.()}
      onError={() => onError?.()}
    />
  );
}
