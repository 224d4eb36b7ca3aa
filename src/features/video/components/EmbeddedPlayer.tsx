import Constants from 'expo-constants';
import { useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import YoutubeIframe, { type YoutubeIframeRef } from 'react-native-youtube-iframe';
import type { VideoPlayerProps } from '@/context/ServicesContext';

/** YouTube requires a player 200 CSS pixels high, and the library's page is always 16:9. */
const MIN_VIEWPORT_WIDTH = 356;

/** YouTube requires a Referer that identifies the app. */
function getRefererUrl(): string {
  const applicationId = Platform.select({
    ios: Constants.expoConfig?.ios?.bundleIdentifier,
    android: Constants.expoConfig?.android?.package,
  });
  return `https://${applicationId}`.toLowerCase();
}

export function EmbeddedPlayer({ videoId, width, height, onReady, onError }: VideoPlayerProps) {
  const playerRef = useRef<YoutubeIframeRef>(null);

  const startPlayback = () => {
    // The `play` prop has no effect on Android; seeking starts playback on both platforms.
    playerRef.current?.seekTo(0, true);
    onReady();
  };

  return (
    <YoutubeIframe
      ref={playerRef}
      videoId={videoId}
      width={width}
      height={height}
      play
      // The default page is hosted by the library's author, who would receive `videoId`.
      useLocalHTML
      baseUrlOverride={getRefererUrl()}
      contentScale={Math.min(1, width / MIN_VIEWPORT_WIDTH)}
      onReady={startPlayback}
      onError={onError}
      webViewStyle={styles.webView}
      webViewProps={{
        incognito: true,
        thirdPartyCookiesEnabled: false,
        onError,
        onRenderProcessGone: onError,
        onContentProcessDidTerminate: onError,
      }}
    />
  );
}

const styles = StyleSheet.create({
  // A fully opaque WebView can crash Android during screen transitions.
  webView: { opacity: 0.99 },
});
