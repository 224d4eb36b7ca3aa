import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { VideoPlayerProps } from '@/context/ServicesContext';

const LOAD_DURATION_MS = 800;
const REMOVED_VIDEO_ID = 'removed';

/** Makes no request. It reports an error if `videoId` is "removed", and is ready otherwise. */
export function FakeVideoPlayer({ videoId, width, height, onReady, onError }: VideoPlayerProps) {
  const finishLoading = useEffectEvent(videoId === REMOVED_VIDEO_ID ? onError : onReady);

  useEffect(() => {
    const timer = setTimeout(() => finishLoading(), LOAD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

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
