import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/context/ThemeContext';
import type { SceneEdge } from '../layout/scene';
import { EDGE_STYLES } from './markStyles';

interface Props {
  edges: readonly SceneEdge[];
  width: number;
  height: number;
  scale: number;
}

export function DiagramEdges({ edges, width, height, scale }: Props) {
  const { colors } = useTheme();
  return (
    <Svg
      width={width * scale}
      height={height * scale}
      viewBox={`0 0 ${width} ${height}`}
      style={styles.layer}
    >
      {edges.map(({ path, arrowheadPath, mark }, index) => {
        const style = EDGE_STYLES[mark];
        const color = colors[style.color];
        // On iOS, a mounted Path keeps its dashes after `strokeDasharray` is unset.
        const key = `${index}:${style.dashes ? 'dashed' : 'solid'}`;
        return (
          <Fragment key={key}>
            <Path
              d={path}
              fill="none"
              stroke={color}
              strokeWidth={style.width}
              strokeDasharray={style.dashes}
            />
            {arrowheadPath !== '' && <Path d={arrowheadPath} fill={color} />}
          </Fragment>
        );
      })}
    </Svg>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
});
