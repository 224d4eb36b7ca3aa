import Feather from '@expo/vector-icons/Feather';
import type { ColorRole } from '@/constants/colors';
import { useTheme } from '@/context/ThemeContext';

export type IconName = keyof typeof Feather.glyphMap;

export function isIconName(name: string): name is IconName {
  return Object.hasOwn(Feather.glyphMap, name);
}

interface Props {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the enclosing control carries the accessibility label. */
export function Icon({ name, size = 20, color = 'text' }: Props) {
  const { colors } = useTheme();
  return <Feather name={name} size={size} color={colors[color]} aria-hidden />;
}
