import { StyleSheet, View } from 'react-native';
import { CAPTION_FONT_SIZE, fitText } from '../layout/scene';
import { TITLE_HEIGHT } from '../panels/arrangePanels';
import type { SizedPicture } from '../planDiagrams';
import { DiagramBox } from './DiagramBox';
import { DiagramEdges } from './DiagramEdges';
import { DiagramLabel } from './DiagramLabel';
import { DiagramText } from './DiagramText';

interface Props {
  picture: SizedPicture;
  scale: number;
}

export function DiagramPicture({ picture, scale }: Props) {
  const { title, description, scene, width, height } = picture;
  // A constant order keeps React from reinserting a view in the middle of its animation.
  const boxes = scene.boxes.slice().sort((first, second) => (first.key < second.key ? -1 : 1));
  return (
    <View accessible role="img" aria-label={description} style={{ width: width * scale }}>
      <DiagramText
        text={fitText(title, width)}
        fontSize={CAPTION_FONT_SIZE * scale}
        color="textMuted"
        style={[styles.title, { height: TITLE_HEIGHT * scale }]}
      />
      <View style={{ height: height * scale }}>
        {scene.edges.length > 0 && (
          <DiagramEdges edges={scene.edges} width={width} height={height} scale={scale} />
        )}
        {boxes.map(({ key, ...box }) => (
          <DiagramBox key={key} {...box} scale={scale} />
        ))}
        {scene.labels.map(label => (
          <DiagramLabel key={`${label.x}:${label.y}:${label.text}`} {...label} scale={scale} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { textAlign: 'left' },
});
