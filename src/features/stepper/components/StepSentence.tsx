import { StyleSheet, Text } from 'react-native';
import { FONTS } from '@/constants/typography';
import type { SentenceSegment } from '@/lib/pseudocode';

interface Props {
  segments: readonly SentenceSegment[];
}

/** Spans for an enclosing Text. */
export function StepSentence({ segments }: Props) {
  return segments.map(({ kind, text }, segmentIndex) =>
    kind === 'code' ? (
      <Text key={segmentIndex} style={styles.code}>
        {text}
      </Text>
    ) : (
      text
    )
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: FONTS.code },
});
