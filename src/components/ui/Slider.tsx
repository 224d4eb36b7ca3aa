import NativeSlider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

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
  return (
    <NativeSlider
      accessibilityLabel={label}
      aria-valuenow={value}
      aria-valuemin={minimumValue}
      aria-valuemax={maximumValue}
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
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
