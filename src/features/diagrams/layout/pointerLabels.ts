import { getOverlapArea, type Point } from './geometry';
import { CAPTION_HEIGHT, createCenteredLabel, measureText, type SceneLabel } from './scene';

const LABEL_MARGIN = 3;

export interface PointerAnchor extends Point {
  arrow: '↑' | '←' | '→';
  name: string;
}

/** A label wider than `slotWidth` has its arrow, not its centre, at the anchor. */
function createPointerLabel(
  { arrow, name, x, y }: PointerAnchor,
  slotWidth: number,
  sceneWidth: number
): SceneLabel {
  const overflowWidth =
    arrow === '↑' && measureText(name.length + 1) <= slotWidth ? 0 : measureText(name.length);
  const isNameFirst = arrow === '→' || x + overflowWidth + LABEL_MARGIN > sceneWidth;
  const center = { x: x + (isNameFirst ? -overflowWidth : overflowWidth) / 2, y };
  return createCenteredLabel(
    isNameFirst ? name + arrow : arrow + name,
    'pointer',
    center,
    sceneWidth
  );
}

/** Moves each label down a row while it overlaps an earlier one. */
export function stackPointerLabels(
  anchors: readonly PointerAnchor[],
  slotWidth: number,
  sceneWidth: number
): SceneLabel[] {
  const labels: SceneLabel[] = [];
  for (const anchor of anchors) {
    const label = createPointerLabel(anchor, slotWidth, sceneWidth);
    while (labels.some(other => areLabelsOverlapping(label, other))) label.y += CAPTION_HEIGHT;
    labels.push(label);
  }
  return labels;
}

export function areLabelsOverlapping(label: SceneLabel, other: SceneLabel): boolean {
  const padded = { ...label, x: label.x - LABEL_MARGIN, width: label.width + 2 * LABEL_MARGIN };
  return getOverlapArea(padded, other) > 1;
}
