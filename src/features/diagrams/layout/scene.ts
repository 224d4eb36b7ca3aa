import { truncateText } from '@/lib/pseudocode';

import { clamp } from '../collections';
import type { Mark } from '../model/types';
import type { Point, Rectangle } from './geometry';

/** The advance width of the code font, as a fraction of its size. */
const CHARACTER_WIDTH_RATIO = 0.6;
const MIN_FONT_SIZE = 9;
export const CAPTION_FONT_SIZE = 11;
export const CAPTION_HEIGHT = 14;
export const VALUE_FONT_SIZE = 14;

export interface SceneBox extends Rectangle {
  key: string;
  label: string;
  fontSize: number;
  radius: number;
  mark: Mark | 'badge';
  labelPosition?: 'bottom' | 'left';
  /** True if the box slides when its position changes. */
  isAnimated?: boolean;
}

export interface SceneLabel extends Rectangle {
  text: string;
  role: 'caption' | 'key' | 'pointer' | 'edge' | 'previous';
}

export interface SceneEdge {
  /** SVG path data. */
  path: string;
  arrowheadPath: string;
  mark: Mark;
}

/** A diagram as shapes, in points from its top left corner. */
export interface Scene {
  boxes: SceneBox[];
  labels: SceneLabel[];
  edges: SceneEdge[];
}

/** Sized for every sampled step of a run, so that elements keep their positions between steps. */
export interface Layout<Model> {
  /** The least width at which the diagram needs no wrapping or shrinking. */
  minWidth: number;
  minHeight: number;
  maxHeight: number;
  createScene: (diagram: Model, height: number, stepIndex: number) => Scene;
}

export interface Sample<Model> {
  stepIndex: number;
  diagram: Model;
}

export type LayoutFactory<Model> = (
  samples: readonly Sample<Model>[],
  width: number
) => Layout<Model>;

export function measureText(length: number, fontSize = CAPTION_FONT_SIZE): number {
  return Math.ceil(length * fontSize * CHARACTER_WIDTH_RATIO);
}

export function fitFontSize(length: number, width: number, maxFontSize = VALUE_FONT_SIZE): number {
  return clamp(Math.floor(width / (length * CHARACTER_WIDTH_RATIO)), MIN_FONT_SIZE, maxFontSize);
}

export function fitText(text: string, width: number, fontSize = CAPTION_FONT_SIZE): string {
  return truncateText(
    text,
    Math.max(1, Math.floor((width + 0.01) / (fontSize * CHARACTER_WIDTH_RATIO)))
  );
}

export function createLabel(text: string, role: SceneLabel['role'], { x, y }: Point): SceneLabel {
  return { text, role, x, y, width: measureText(text.length), height: CAPTION_HEIGHT };
}

export const EMPTY_LABEL = createLabel('empty', 'caption', { x: 0, y: 0 });

/** A label centred on `x`, then moved and cut as needed to lie within `sceneWidth`. */
export function createCenteredLabel(
  text: string,
  role: SceneLabel['role'],
  { x, y }: Point,
  sceneWidth: number
): SceneLabel {
  const label = createLabel(fitText(text, sceneWidth - 1), role, { x, y });
  return { ...label, x: clamp(x - label.width / 2, 0, sceneWidth - label.width) };
}

/** The empty outline of `scene`, which holds the position of a variable that has no value. */
export function createOutline({ boxes, edges }: Scene): Scene {
  return {
    boxes: boxes
      .filter(box => box.mark !== 'badge')
      .map(box => ({ ...box, label: '', mark: 'excluded', isAnimated: false })),
    edges: edges.map(edge => ({ ...edge, arrowheadPath: '', mark: 'excluded' })),
    labels: [],
  };
}
