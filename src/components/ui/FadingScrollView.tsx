import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ColorRole } from '@/constants/colors';
import { useTheme } from '@/context/ThemeContext';

const END_TOLERANCE = 8;

interface Props {
  backgroundColor: ColorRole;
  children: ReactNode;
}

/** A horizontal scroll view whose right edge fades while more content lies beyond it. */
export function FadingScrollView({ backgroundColor, children }: Props) {
  const fadeColor = useTheme().colors[backgroundColor];
  const [hasMoreContent, setHasMoreContent] = useState(false);
  const metricsRef = useRef({ offset: 0, viewportWidth: Infinity, contentWidth: 0 });

  const updateMetrics = (changes: Partial<typeof metricsRef.current>) => {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { offset, viewportWidth, contentWidth } = metricsRef.current;
    setHasMoreContent(offset + viewportWidth < contentWidth - END_TOLERANCE);
  };

  return (
    <View style={styles.container}>
      <ScrollView
        horizontal
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={event => updateMetrics({ offset: event.nativeEvent.contentOffset.x })}
        onLayout={event => updateMetrics({ viewportWidth: event.nativeEvent.layout.width })}
        onContentSizeChange={contentWidth => updateMetrics({ contentWidth })}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {hasMoreContent && (
        <LinearGradient
          colors={[`${fadeColor}00`, fadeColor]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.fade}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1 },
  content: { flexGrow: 1 },
  fade: { position: 'absolute', top: 0, right: 0, bottom: 0, width: 28, pointerEvents: 'none' },
});
