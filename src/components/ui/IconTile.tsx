import { View, type ViewStyle } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { Icon, type IconName } from './Icon';
import { TONE_COLORS, type Tone } from './tones';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'info', size = 40 }: Props) {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View style={[getTileStyle(size), { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

export function getTileStyle(size: number): ViewStyle {
  return {
    width: size,
    height: size,
    borderRadius: size * 0.29,
    alignItems: 'center',
    justifyContent: 'center',
  };
}
