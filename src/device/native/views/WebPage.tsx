import type { ReactElement } from 'react';
import { View } from 'react-native';
import DeviceInfo from 'react-native-device-info';
import { WebView } from 'react-native-webview';
import type { ContentViewProps } from '../../views';
import { isHttpUrl } from '../uris';

function isAllowedRequest({ url }: { url: string }): boolean {
  // Players create blank frames.
  return isHttpUrl(url) || url.startsWith('about:');
}

export function WebPage({
  uri,
  style,
  accessibilityLabel,
  onLoad,
  onError,
}: ContentViewProps): ReactElement {
  // YouTube's embedded player refuses to play unless the referrer identifies the app.
  const headers = { Referer: `https://${DeviceInfo.getBundleId()}` };
  // The library's container has `flex: 1`, which would override a height in `style`.
  return (
    <View style={style}>
      <WebView
        source={{ uri: isHttpUrl(uri) ? uri : 'about:blank', headers }}
        // The library opens a URL outside this list in another app, without asking the handler below.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={isAllowedRequest}
        // Cookies would outlive the teacher's session.
        incognito
        allowsFullscreenVideo
        allowsInlineMediaPlayback
        accessibilityLabel={accessibilityLabel}
        onLoad={() => onLoad?.()}
        onError={() => onError?.()}
        onHttpError={() => onError?.()}
      />
    </View>
  );
}
