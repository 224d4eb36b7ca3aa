import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ColorRole } from '@/constants/colors';
import { useTheme } from '@/context/ThemeContext';

const END_TOLERANCE = 12;
const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_ENDS = { x: { x: 1, y: 0 }, y: { x: 0, y: 1 } };

interface Props {
  axis?: 'x' | 'y';
  backgroundColor: ColorRole;
  children: ReactNode;
}

/** A scroll view whose trailing edge fades while more content lies beyond it. */
export function FadingScrollView({ axis = 'x', backgroundColor, children }: Props) {
  const fadeColor = useTheme().colors[backgroundColor];
  const [hasMoreContent, setHasMoreContent] = useState(false);
  const metricsRef = useRef({ offset: 0, viewportSize: Infinity, contentSize: 0 });
  const dimension = axis === 'x' ? 'width' : 'height';

  const updateMetrics = (changes: Partial<typeof metricsRef.current>) => {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { offset, viewportSize, contentSize } = metricsRef.current;
    setHasMoreContent(offset + viewportSize < contentSize - END_TOLERANCE);
  };

  return (
    <View style={styles.container}>
      <ScrollView
        horizontal={axis === 'x'}
        nestedScrollEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={event => updateMetrics({ offset: event.nativeEvent.contentOffset[axis] })}
        onLayout={event => updateMetrics({ viewportSize: event.nativeEvent.layout[dimension] })}
        onContentSizeChange={(width, height) =>
          updateMetrics({ contentSize: axis === 'x' ? width : height })
        }
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {hasMoreContent && (
        <LinearGradient
          colors={[`${fadeColor}00`, fadeColor]}
          start={GRADIENT_START}
          end={GRADIENT_ENDS[axis]}
          style={[styles.fade, axis === 'x' ? styles.rightFade : styles.bottomFade]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1 },
  content: { flexGrow: 1 },
  fade: { position: 'absolute', right: 0, bottom: 0, pointerEvents: 'none' },
  rightFade: { top: 0, width: 28 },
  bottomFade: { left: 0, height: 14 },
});
