import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '@/constants/layout';
import { DataDiagrams } from '@/features/diagrams/components/DataDiagrams';
import type { PanelProps } from './panelProps';

const PADDING = SPACING.md;

export function DataPanel({ run, stepIndex, width, height }: PanelProps) {
  return (
    <ScrollView nestedScrollEnabled contentContainerStyle={styles.content}>
      <DataDiagrams
        run={run}
        stepIndex={stepIndex}
        width={width - 2 * PADDING}
        height={height - 2 * PADDING}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: PADDING },
});
