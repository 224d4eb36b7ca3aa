import type { Gradient } from '@/constants/colors';
import { GradientView } from './GradientView';
import { Icon, type IconName } from './Icon';
import { getTileStyle } from './IconTile';

interface Props {
  icon: IconName;
  gradient: Gradient;
  size?: number;
}

export function GradientTile({ icon, gradient, size = 40 }: Props) {
  return (
    <GradientView gradient={gradient} style={getTileStyle(size)}>
      <Icon name={icon} size={size / 2} color="onAccent" />
    </GradientView>
  );
}
