import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FadingScrollView } from '@/components/ui/FadingScrollView';
import { SPACING } from '@/constants/layout';
import { DataDiagrams } from '@/features/diagrams/components/DataDiagrams';
import type { PanelProps } from './panelProps';

const PADDING = SPACING.md;
/** A smaller change, such as a caption that takes another line, does not redraw the diagrams. */
const MIN_HEIGHT_CHANGE = 64;

export function DataPanel({ run, stepIndex, width, height }: PanelProps) {
  const [drawnHeight, setDrawnHeight] = useState(height);
  if (Math.abs(height - drawnHeight) >= MIN_HEIGHT_CHANGE) setDrawnHeight(height);

  return (
    <FadingScrollView axis="y" backgroundColor="surface">
      <View style={styles.content}>
        <DataDiagrams
          run={run}
          stepIndex={stepIndex}
          width={width - 2 * PADDING}
          height={drawnHeight - 2 * PADDING}
        />
      </View>
    </FadingScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: PADDING },
});
