import Svg, { Path } from 'react-native-svg';
import type { ColorRole } from '@/constants/colors';
import { useTheme } from '@/context/ThemeContext';

const PATHS = {
  bookmark: 'M7 3h10q2 0 2 2v16l-7-5-7 5V5q0-2 2-2z',
  play: 'M8 5v14l11-7z',
  pause: 'M7 5h2.5v14H7zM14.5 5H17v14h-2.5z',
  'skip-back': 'M19 5v14l-9-7zM5 5v14',
  'skip-forward': 'M5 5v14l9-7zM19 5v14',
};

export type SolidIconName = keyof typeof PATHS;

interface Props {
  name: SolidIconName;
  size?: number;
  color?: ColorRole;
}

/** Filled counterparts of Feather's outline icons. */
export function SolidIcon({ name, size = 20, color = 'text' }: Props) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={PATHS[name]}
        fill={colors[color]}
        stroke={colors[color]}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
