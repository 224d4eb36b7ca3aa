import { memo } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import type { SceneBox } from '../layout/scene';
import { DiagramText } from './DiagramText';
import { BOX_STYLES } from './markStyles';
import { SlidingView } from './SlidingView';

const BOTTOM_INSET = 3;
const LEFT_INSET = 8;

interface Props extends Omit<SceneBox, 'key'> {
  scale: number;
}

export const DiagramBox = memo(function DiagramBox(props: Props) {
  const { x, y, width, height, radius, label, labelPosition, fontSize, mark, isAnimated, scale } =
    props;
  const { colors } = useTheme();
  const { background, foreground, border } = BOX_STYLES[mark];
  const borderWidth = border?.width ?? 0;
  const appearance: ViewStyle = {
    width: width * scale,
    height: height * scale,
    borderRadius: radius * scale,
    backgroundColor: colors[background],
    borderWidth,
    borderColor: colors[border?.color ?? background],
    borderStyle: border?.isDashed ? 'dashed' : 'solid',
  };
  const style = [
    styles.box,
    appearance,
    labelPosition === 'bottom' && [
      styles.bottomLabel,
      { paddingBottom: BOTTOM_INSET - borderWidth },
    ],
    labelPosition === 'left' && [styles.leftLabel, { paddingLeft: LEFT_INSET - borderWidth }],
  ];
  const text = <DiagramText text={label} fontSize={fontSize * scale} color={foreground} />;
  return isAnimated ? (
    <SlidingView x={x * scale} y={y * scale} style={style}>
      {text}
    </SlidingView>
  ) : (
    <View style={[style, { left: x * scale, top: y * scale }]}>{text}</View>
  );
});

const styles = StyleSheet.create({
  box: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  bottomLabel: { justifyContent: 'flex-end' },
  leftLabel: { alignItems: 'flex-start' },
});
