import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import NativePdf from 'react-native-pdf';
import type { ContentViewProps } from '../../views';

export function Pdf({
  uri,
  style,
  accessibilityLabel,
  onLoad,
  onError,
}: ContentViewProps): ReactElement {
  return (
    <View style={style} accessibilityLabel={accessibilityLabel}>
      <NativePdf
        source={{ uri }}
        // The library's default skips TLS certificate verification.
        trustAllCerts={false}
        style={StyleSheet.absoluteFill}
        onLoadComplete={() => onLoad?.()}
        onError={() => onError?.()}
      />
    </View>
  );
}
