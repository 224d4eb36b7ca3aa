import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { VideoPlayerProps } from '@/context/ServicesContext';

const LOAD_DURATION_MS = 800;
const REMOVED_VIDEO_ID = 'removed';
const CRASHING_VIDEO_ID = 'crash';

/** Makes no request. The `videoId` "removed" reports a player error, and "crash" throws. */
export function FakeVideoPlayer({ videoId, width, height, onReady, onError }: VideoPlayerProps) {
  const finishLoading = useEffectEvent(videoId === REMOVED_VIDEO_ID ? onError : onReady);

  useEffect(() => {
    const timer = setTimeout(() => finishLoading(), LOAD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  if (videoId === CRASHING_VIDEO_ID)
    throw new Error(`Simulated render error for videoId "${videoId}"`);
  return (
    <View style={[styles.player, { width, height }]}>
      <Text variant="small" color="onAccent">
        Fake player: {videoId}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  player: { alignItems: 'center', justifyContent: 'center', backgroundColor: 'black' },
});
