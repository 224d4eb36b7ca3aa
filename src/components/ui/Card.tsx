import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS } from '@/constants/layout';
import { PRESSED_SCALE } from '@/constants/motion';
import { useTheme } from '@/context/ThemeContext';
import { ScalePressable } from './ScalePressable';

interface Props extends ViewProps {
  onPress?: () => void;
}

export function Card({ onPress, style, ...viewProps }: Props) {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.surface, borderColor: colors.border },
    style,
  ];
  if (!onPress) return <View style={cardStyle} {...viewProps} />;
  return (
    <ScalePressable
      pressedScale={PRESSED_SCALE.card}
      onPress={onPress}
      style={cardStyle}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, overflow: 'hidden' },
});
