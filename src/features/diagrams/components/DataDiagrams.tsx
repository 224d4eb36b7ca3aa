import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Run } from '@/lib/pseudocode';
import { clamp } from '../collections';
import { PANEL_ROW_GAP } from '../panels/arrangePanels';
import { OVERFLOW_MARGIN, planDiagrams, type SizedPicture } from '../planDiagrams';
import { DiagramPicture } from './DiagramPicture';
import { VariableChips } from './VariableChips';

/** A larger area, or a larger system font, magnifies the diagrams. */
const UNSCALED_AREA = { width: 440, height: 300 };
const MIN_LAYOUT_WIDTH = 240;

interface Props {
  run: Run;
  stepIndex: number;
  /** The visible area. Content that does not fit extends below it. */
  width: number;
  height: number;
}

export function DataDiagrams({ run, stepIndex, width, height }: Props) {
  const { fontScale } = useWindowDimensions();
  const areaScale = Math.min(width / UNSCALED_AREA.width, height / UNSCALED_AREA.height);
  const scale = clamp(Math.max(fontScale, areaScale), 1, width / MIN_LAYOUT_WIDTH);
  const drawStep = useMemo(
    () =>
      planDiagrams(run, { width: Math.floor(width / scale), height: Math.floor(height / scale) }),
    [run, width, height, scale]
  );
  const { visibleRows, chips, chipRowCount, overflowRows } = useMemo(
    () => drawStep(stepIndex),
    [drawStep, stepIndex]
  );

  const renderRow = (pictures: SizedPicture[], rowIndex: number) => (
    <View key={rowIndex} style={styles.row}>
      {pictures.map((picture, index) => (
        <DiagramPicture key={index} picture={picture} scale={scale} />
      ))}
    </View>
  );
  return (
    <View testID="data-diagrams" style={[styles.container, { width }]}>
      {visibleRows.map(renderRow)}
      <VariableChips
        chips={chips}
        rowCount={overflowRows.length > 0 ? chipRowCount : 0}
        scale={scale}
      />
      {overflowRows.length > 0 && (
        <View style={styles.overflow}>{overflowRows.map(renderRow)}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: PANEL_ROW_GAP },
  overflow: { marginTop: OVERFLOW_MARGIN, gap: OVERFLOW_MARGIN },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
