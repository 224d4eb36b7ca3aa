import NativeSlider from '@react-native-community/slider';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  label: string;
  value: number;
  minimumValue: number;
  maximumValue: number;
  onChange: (value: number) => void;
}

/** An integer slider that fills the free width of its row. */
export function Slider({ label, value, minimumValue, maximumValue, onChange }: Props) {
  const { colors } = useTheme();

  const adjustValue = ({ nativeEvent }: AccessibilityActionEvent) => {
    const nextValue = nativeEvent.actionName === 'increment' ? value + 1 : value - 1;
    if (nextValue >= minimumValue && nextValue <= maximumValue) onChange(nextValue);
  };

  // The native slider is not adjustable with VoiceOver, so the wrapper is the accessible element.
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={String(value)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={adjustValue}
      style={styles.container}
    >
      <View aria-hidden>
        <NativeSlider
          value={value}
          minimumValue={minimumValue}
          maximumValue={maximumValue}
          step={1}
          tapToSeek
          onValueChange={onChange}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  slider: { height: MIN_TOUCH_SIZE },
});
