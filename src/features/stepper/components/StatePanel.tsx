import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { Card } from '@/components/ui/Card';
import { SegmentedControl, type Segment } from '@/components/ui/SegmentedControl';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { Run } from '@/lib/pseudocode';
import { CallsPanel } from './CallsPanel';
import { DataPanel } from './DataPanel';
import { OutputPanel } from './OutputPanel';
import { TraceTablePanel } from './TraceTablePanel';

const PANELS = { data: DataPanel, trace: TraceTablePanel, calls: CallsPanel, output: OutputPanel };
const MIN_HEIGHT = { regularText: 128, largeText: 220 };
const MIN_WIDTH_FOR_FULL_LABEL = 385;

type PanelName = keyof typeof PANELS;

interface Props {
  run: Run;
  stepIndex: number;
}

export function StatePanel({ run, stepIndex }: Props) {
  const [panelName, setPanelName] = useState<PanelName>('data');
  const [size, setSize] = useState<LayoutRectangle | null>(null);
  const minHeight = useHasLargeText() ? MIN_HEIGHT.largeText : MIN_HEIGHT.regularText;
  const { width, fontScale } = useWindowDimensions();
  const fitsFullLabel = width / fontScale >= MIN_WIDTH_FOR_FULL_LABEL;
  const segments: Segment<PanelName>[] = [
    { value: 'data', label: 'Data' },
    { value: 'trace', label: fitsFullLabel ? 'Trace table' : 'Trace' },
    { value: 'calls', label: 'Calls' },
    { value: 'output', label: 'Output' },
  ];
  const Panel = PANELS[panelName];

  return (
    <>
      <SegmentedControl
        label="Panel"
        segments={segments}
        value={panelName}
        onChange={setPanelName}
      />
      <Card style={[styles.card, { minHeight }]}>
        {/* Absolute, so that the card takes the free height whatever its content is. */}
        <View
          testID="state-panel"
          onLayout={event => setSize(event.nativeEvent.layout)}
          style={StyleSheet.absoluteFill}
        >
          {size && (
            <Panel run={run} stepIndex={stepIndex} width={size.width} height={size.height} />
          )}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
