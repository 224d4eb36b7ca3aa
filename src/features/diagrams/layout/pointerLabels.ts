import { getOverlapArea, type Point } from './geometry';
import { CAPTION_HEIGHT, createCenteredLabel, type SceneLabel } from './scene';

const LABEL_MARGIN = 3;

/** Centres each pointer on its anchor, moving it down a row while it overlaps an earlier one. */
export function stackPointerLabels(
  anchors: readonly (Point & { text: string })[],
  sceneWidth: number
): SceneLabel[] {
  const labels: SceneLabel[] = [];
  for (const anchor of anchors) {
    const label = createCenteredLabel(anchor.text, 'pointer', anchor, sceneWidth);
    while (labels.some(other => areLabelsTouching(label, other))) label.y += CAPTION_HEIGHT;
    labels.push(label);
  }
  return labels;
}

export function areLabelsTouching(label: SceneLabel, other: SceneLabel): boolean {
  const padded = { ...label, x: label.x - LABEL_MARGIN, width: label.width + 2 * LABEL_MARGIN };
  return getOverlapArea(padded, other) > 1;
}
