import { Image } from 'expo-image';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GradientView } from '@/components/ui/GradientView';
import { SolidIcon } from '@/components/ui/SolidIcon';
import type { Gradient } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

interface Props {
  videoId: string;
  gradient: Gradient;
  onPress: () => void;
}

export function VideoThumbnail({ videoId, gradient, onPress }: Props) {
  const { colors } = useTheme();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <Pressable
      role="button"
      aria-label="Watch explanation"
      onPress={onPress}
      style={({ pressed }) => [styles.thumbnail, pressed && styles.pressed]}
    >
      <GradientView gradient={gradient} style={StyleSheet.absoluteFill} />
      {!hasFailed && (
        <Image
          testID="video-thumbnail"
          source={`https://i.ytimg.com/vi/${videoId}/hqdefault.jpg`}
          // A disk cache would record which lessons were opened.
          cachePolicy="memory"
          onError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[styles.playButton, { backgroundColor: colors.scrim }]}>
        <SolidIcon name="play" size={26} color="onAccent" />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.85 },
  playButton: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
