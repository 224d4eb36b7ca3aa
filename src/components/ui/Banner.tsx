import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { TONE_COLORS, type Tone } from './tones';

interface Props {
  message: string;
  icon: IconName;
  tone: Tone;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({ message, icon, tone, action, style }: Props) {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon} size={16} color={foreground} />
      <Text variant="smallStrong" color={foreground} style={styles.message}>
        {message}
      </Text>
      {action && <TextButton {...action} color={foreground} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 40,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
});
