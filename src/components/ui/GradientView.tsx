import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';
import type { Gradient } from '@/constants/colors';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

interface Props extends ViewProps {
  gradient: Gradient;
}

export function GradientView({ gradient, ...viewProps }: Props) {
  return <LinearGradient colors={gradient} start={TOP_LEFT} end={BOTTOM_RIGHT} {...viewProps} />;
}
