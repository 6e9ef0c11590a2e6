import { Image as ExpoImage } from 'expo-image';
import type { ReactElement } from 'react';
import type { ImageViewProps } from '../../views';

export function Image({
  uri,
  fit,
  style,
  accessibilityLabel,
  onError,
}: ImageViewProps): ReactElement {
  const cacheKey = uri.replace(/\?.*/, '');
  return (
    <ExpoImage
      source={{ uri, cacheKey }}
      recyclingKey={cacheKey}
      cachePolicy="memory-disk"
      contentFit={fit}
      style={style}
      accessible={accessibilityLabel !== undefined}
      accessibilityLabel={accessibilityLabel}
      onError={() => onError?.()}
    />
  );
}
