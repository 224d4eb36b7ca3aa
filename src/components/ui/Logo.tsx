import Svg, { G, Path } from 'react-native-svg';
import { GRADIENTS, LOGO_COLORS } from '@/constants/colors';
import { GradientView } from './GradientView';

interface Props {
  size: number;
}

export function Logo({ size }: Props) {
  return (
    <GradientView
      gradient={GRADIENTS.brand}
      style={{ width: size, height: size, borderRadius: size * 0.24 }}
    >
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <G fill="none" strokeWidth={8} strokeLinecap="round" strokeLinejoin="round">
          <Path d="M72 38H25m13-13L25 38l13 13" stroke={LOGO_COLORS.arrow} />
          <Path d="M25 69h47" stroke={LOGO_COLORS.underline} />
        </G>
      </Svg>
    </GradientView>
  );
}
