import { useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { formatCount } from '@/lib/format/formatCount';
import { getProgramState, listCalls, type Call } from '@/lib/pseudocode';
import { useCenterRow } from '../hooks/useCenterRow';
import { CallRow, type CallStatus } from './CallRow';
import { PanelMessage } from './PanelMessage';
import type { PanelProps } from './panelProps';

/** How many calls are listed on each side of the running one. */
const WINDOW_RADIUS = 60;

export function CallsPanel({ run, stepIndex, height }: PanelProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const centerRow = useCenterRow(scrollViewRef, height);
  const allCalls = useMemo(() => listCalls(run), [run]);
  const calls = allCalls.filter(call => call.startStepIndex <= stepIndex);

  if (calls.length === 0) {
    const message =
      allCalls.length === 0 ? 'This program makes no calls.' : 'Nothing has been called yet.';
    return <PanelMessage icon="layers" message={message} />;
  }

  const runningCallId = getProgramState(run, stepIndex).callStack.at(-1)?.id;
  const centeredCallId = runningCallId ?? calls.findLastIndex(call => call.depth === 0);
  const startIndex = Math.max(0, centeredCallId - WINDOW_RADIUS);
  const endIndex = Math.min(calls.length, centeredCallId + WINDOW_RADIUS);

  const getStatus = ({ id, endStepIndex }: Call): CallStatus => {
    if (endStepIndex !== null && endStepIndex <= stepIndex) return 'ended';
    return id === runningCallId ? 'running' : 'waiting';
  };

  const renderOmission = (count: number, noun: string) =>
    count > 0 && (
      <Text variant="caption" color="textMuted" style={styles.omission}>
        {formatCount(count, noun)}
      </Text>
    );

  return (
    <ScrollView ref={scrollViewRef} nestedScrollEnabled contentContainerStyle={styles.content}>
      {renderOmission(startIndex, 'earlier call')}
      {calls.slice(startIndex, endIndex).map(call => {
        const row = (
          <CallRow
            key={call.id}
            call={call}
            status={getStatus(call)}
            isActive={call.id === runningCallId}
          />
        );
        if (call.id !== centeredCallId) return row;
        return (
          <View key={call.id} onLayout={event => centerRow(event.nativeEvent.layout)}>
            {row}
          </View>
        );
      })}
      {renderOmission(calls.length - endIndex, 'later call')}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACING.sm },
  omission: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
