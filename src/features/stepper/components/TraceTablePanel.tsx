import { useMemo, useRef } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { FadingScrollView } from '@/components/ui/FadingScrollView';
import { TEXT_STYLES } from '@/constants/typography';
import { buildTraceTable } from '@/lib/pseudocode';
import { createTableColumns } from '../traceColumns';
import { PanelMessage } from './PanelMessage';
import type { PanelProps } from './panelProps';
import { TraceTableHeader, TraceTableRow } from './TraceTableRow';

const ROW_PADDING = 9;

export function TraceTablePanel({ run, stepIndex, height }: PanelProps) {
  const listRef = useRef<FlatList<number>>(null);
  const rowHeight =
    Math.ceil(TEXT_STYLES.codeSmall.lineHeight * useWindowDimensions().fontScale) + ROW_PADDING;
  const table = useMemo(() => buildTraceTable(run), [run]);
  const columns = useMemo(() => createTableColumns(run, table), [run, table]);
  const rowStepIndexes = table.stepIndexes.filter(rowStepIndex => rowStepIndex <= stepIndex);

  if (rowStepIndexes.length === 0) {
    return <PanelMessage icon="grid" message="A row appears each time a value changes." />;
  }
  return (
    <FadingScrollView backgroundColor="surface">
      <View style={[styles.table, { height }]}>
        <TraceTableHeader columns={columns} />
        <FlatList
          ref={listRef}
          nestedScrollEnabled
          data={rowStepIndexes}
          keyExtractor={String}
          windowSize={5}
          getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
          onContentSizeChange={() => listRef.current?.scrollToEnd({ animated: false })}
          renderItem={({ item }) => (
            <TraceTableRow
              run={run}
              stepIndex={item}
              columns={columns}
              height={rowHeight}
              isActive={item === stepIndex}
            />
          )}
        />
      </View>
    </FadingScrollView>
  );
}

const styles = StyleSheet.create({
  table: { flexGrow: 1 },
});
