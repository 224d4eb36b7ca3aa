import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { TRANSITION_DURATION_MS } from '@/constants/motion';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';
import { playSelectionHaptic } from '@/lib/haptics';
import { Icon, type IconName } from './Icon';
import { TAB_LIST_ROLE } from './tabListRole';
import { Text } from './Text';

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface Props<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
}: Props<Value>) {
  const { colors } = useTheme();
  const selectedIndex = segments.findIndex(segment => segment.value === value);
  const animatedIndex = useDerivedValue(() =>
    withTiming(selectedIndex, { duration: TRANSITION_DURATION_MS })
  );
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${animatedIndex.get() * 100}%` }],
  }));

  const selectValue = (nextValue: Value) => {
    if (nextValue === value) return;
    playSelectionHaptic();
    onChange(nextValue);
  };

  return (
    <View
      accessibilityRole={TAB_LIST_ROLE}
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      <Animated.View
        style={[styles.indicatorSlot, { width: `${100 / segments.length}%` }, slideStyle]}
      >
        <View
          style={[
            styles.indicator,
            { backgroundColor: colors.surfaceRaised, boxShadow: `0 1px 3px ${colors.shadow}` },
          ]}
        />
      </Animated.View>
      {segments.map(segment => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'text' : 'textMuted';
        return (
          <Pressable
            key={segment.value}
            role="tab"
            aria-label={segment.label}
            aria-selected={isSelected}
            onPress={() => selectValue(segment.value)}
            style={({ pressed }) => [styles.segment, pressed && styles.pressed]}
          >
            {segment.icon && <Icon name={segment.icon} size={15} color={color} />}
            <Text
              variant="smallStrong"
              color={color}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              style={styles.label}
            >
              {segment.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const INDICATOR_INSET = 3;

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.control },
  indicatorSlot: { position: 'absolute', top: 0, bottom: 0, left: 0, padding: INDICATOR_INSET },
  indicator: { flex: 1, borderRadius: RADIUS.control - INDICATOR_INSET },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
  },
  pressed: { opacity: 0.6 },
  label: { flexShrink: 1, textAlign: 'center' },
});
