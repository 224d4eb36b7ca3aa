import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Gradient } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePlayerStatus } from '../hooks/usePlayerStatus';
import { VideoNotice } from './VideoNotice';
import { VideoThumbnail } from './VideoThumbnail';

const ASPECT_RATIO = 16 / 9;
const UNAVAILABLE_MESSAGE = 'Video unavailable.';

interface Props {
  videoId: string;
  gradient: Gradient;
}

export function OnlineVideoCard({ videoId, gradient }: Props) {
  const { colors } = useTheme();
  const { VideoPlayer } = useServices();
  const [status, setStatus] = usePlayerStatus();
  const [width, setWidth] = useState(0);
  useAnnouncement(status === 'unavailable' ? UNAVAILABLE_MESSAGE : undefined);

  if (status === 'unavailable') {
    return <VideoNotice message={UNAVAILABLE_MESSAGE} onRetry={() => setStatus('loading')} />;
  }
  return (
    <Card>
      <View
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={[styles.media, { backgroundColor: colors.surfaceMuted }]}
      >
        {/* Behind the player, because YouTube forbids overlays. */}
        {status === 'loading' && (
          <ActivityIndicator
            aria-label="Loading video"
            size="large"
            color={colors.textMuted}
            style={StyleSheet.absoluteFill}
          />
        )}
        {status === 'idle' ? (
          <VideoThumbnail
            videoId={videoId}
            gradient={gradient}
            onPress={() => setStatus('loading')}
          />
        ) : (
          <VideoPlayer
            videoId={videoId}
            width={width}
            height={width / ASPECT_RATIO}
            onReady={() => setStatus('playing')}
            onError={() => setStatus('unavailable')}
          />
        )}
      </View>
      <View style={styles.footer}>
        <Text variant="bodyStrong">Watch explanation</Text>
        <Text variant="small" color="textMuted">
          YouTube
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  media: { aspectRatio: ASPECT_RATIO },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACING.lg,
  },
});
