import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { CAPTION_FONT_SIZE, type SceneLabel } from '../layout/scene';
import { DiagramText } from './DiagramText';
import { LABEL_COLORS } from './markStyles';

interface Props extends SceneLabel {
  scale: number;
}

export const DiagramLabel = memo(function DiagramLabel(props: Props) {
  const { text, role, x, y, width, height, scale } = props;
  const { colors } = useTheme();
  return (
    <DiagramText
      text={text}
      fontSize={CAPTION_FONT_SIZE * scale}
      color={LABEL_COLORS[role]}
      style={[
        styles.label,
        { left: x * scale, top: y * scale, width: width * scale, lineHeight: height * scale },
        (role === 'edge' || role === 'pointer') && { backgroundColor: colors.surface },
        role === 'previous' && styles.previous,
      ]}
    />
  );
});

const styles = StyleSheet.create({
  label: { position: 'absolute', borderRadius: 4 },
  previous: { textDecorationLine: 'line-through' },
});
