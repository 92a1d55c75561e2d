import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { ShouldStartLoadRequest } from 'react-native-webview/lib/WebViewTypes';

import { colors } from '../../../theme';
import type { EmbeddedPlayerProps } from '../../views';

export default function EmbeddedPlayer(props: EmbeddedPlayerProps) {
  const { url, referrerUrl, onLinkPress, style } = props;

  function handleLoadRequest(request: ShouldStartLoadRequest): boolean {
    // `isTopFrame` is undefined on Android.
    if (request.url === url || request.isTopFrame === false) return true;
    onLinkPress(request.url);
    return false;
  }

  return (
    <WebView
      source={{ uri: url, headers: { Referer: referrerUrl } }}
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={handleLoadRequest}
      onOpenWindow={(event) => onLinkPress(event.nativeEvent.targetUrl)}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      scrollEnabled={false}
      containerStyle={[styles.container, style]}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 0 },
  page: { backgroundColor: colors.dark },
});
