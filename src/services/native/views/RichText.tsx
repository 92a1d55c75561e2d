import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView, type WebViewMessageEvent, type WebViewNavigation } from 'react-native-webview';

import { colors } from '../../../theme';
import type { RichTextProps } from '../../views';

// The policy blocks script elements, event attributes, javascript: URLs, frames and forms. It
// precedes the content, which can only tighten it. An injected script is outside the policy.
const DOCUMENT_PREFIX = `<!DOCTYPE html><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src https: http: data:; font-src https: http: data:; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">`;

// Taps are cancelled in the page: Android allows a navigation if the app takes 250 ms to refuse.
const BRIDGE_SCRIPT = `(function () {
  function postToApp(message) {
    window.ReactNativeWebView.postMessage(JSON.stringify(message));
  }
  new ResizeObserver(function () {
    postToApp({ height: Math.ceil(document.documentElement.getBoundingClientRect().height) });
  }).observe(document.documentElement);
  document.addEventListener('click', function (event) {
    var anchor = event.target.closest('a[href]');
    if (!anchor) return;
    event.preventDefault();
    postToApp({ url: anchor.href });
  });
})(); true;`;

type BridgeMessage = { height: number } | { url: string };

/** A web view of height 0 does not lay out its page. */
const INITIAL_HEIGHT = 1;

export default function RichText({ html, baseUrl, onLinkPress }: RichTextProps) {
  const [height, setHeight] = useState(INITIAL_HEIGHT);

  function handleMessage(event: WebViewMessageEvent) {
    const message: BridgeMessage = JSON.parse(event.nativeEvent.data);
    if ('url' in message) onLinkPress(message.url);
    else setHeight(message.height);
  }

  // iOS asks about the load of `html` itself, under the base URL.
  function isInitialLoad({ url, navigationType }: WebViewNavigation) {
    return navigationType !== 'click' && ['about:blank', baseUrl, `${baseUrl}/`].includes(url);
  }

  return (
    <WebView
      source={{ html: DOCUMENT_PREFIX + html, baseUrl }}
      // The library itself opens a URL that is outside this list, without asking the handler.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={isInitialLoad}
      injectedJavaScript={BRIDGE_SCRIPT}
      onMessage={handleMessage}
      scrollEnabled={false}
      allowsLinkPreview={false}
      containerStyle={[styles.container, { height }]}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 0 },
  page: { backgroundColor: colors.transparent },
});
