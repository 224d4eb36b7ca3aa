import { StyleSheet, View } from 'react-native';
import { CodeListing } from '@/components/code/CodeListing';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Separator } from '@/components/ui/Separator';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import {
  MAX_CODE_FONT_SIZE,
  MIN_CODE_FONT_SIZE,
  setPreference,
  usePreference,
} from '@/features/preferences/preferencesStore';
import { highlightLines } from '@/lib/syntax/highlightLines';

const PREVIEW_LINES = highlightLines('for item in items:\n    total = total + item', 'python');

export function FontSizeSetting() {
  const { colors } = useTheme();
  const fontSize = usePreference('codeFontSize');
  return (
    <Card>
      <View style={styles.controls}>
        <Text aria-hidden allowFontScaling={false} style={{ fontSize: MIN_CODE_FONT_SIZE }}>
          A
        </Text>
        <Slider
          label="Code font size"
          value={fontSize}
          minimumValue={MIN_CODE_FONT_SIZE}
          maximumValue={MAX_CODE_FONT_SIZE}
          onChange={value => setPreference('codeFontSize', value)}
        />
        <Text aria-hidden allowFontScaling={false} style={{ fontSize: MAX_CODE_FONT_SIZE }}>
          A
        </Text>
        <Badge label={String(fontSize)} />
      </View>
      <Separator />
      <View aria-hidden style={{ backgroundColor: colors.codeBackground }}>
        <CodeListing lines={PREVIEW_LINES} fontSize={fontSize} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
});
