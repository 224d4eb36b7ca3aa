/**
 * The state of one element: `read` or `written` by this step, the `current` node or call,
 * `referenced` by a variable, `filled` by an earlier step or TRUE, `completed` (visited, returned),
 * or `excluded` from the active range.
 */
export type Mark =
  'none' | 'read' | 'written' | 'current' | 'referenced' | 'filled' | 'completed' | 'excluded';

export interface Cell {
  /** Follows an item through swaps. */
  key: string;
  label: string;
  mark: Mark;
  pointerNames: string[];
}

export interface SequenceCell extends Cell {
  /** An index, a key or a field name. */
  caption: string;
  magnitude: number | null;
}

export interface SequenceDiagram {
  kind: 'sequence';
  title: string;
  cells: SequenceCell[];
  captionKind: 'index' | 'key' | 'none';
  /** True if the run swaps two of these cells at any step. */
  hasSwaps: boolean;
  /** For a text and the pattern under it: the first cell's column, and the columns that both span. */
  alignment?: { offset: number; columnCount: number };
  pointerNamesBefore: string[];
  pointerNamesAfter: string[];
}

export interface GridHeader {
  label: string;
  pointerNames: string[];
}

export interface GridDiagram {
  kind: 'grid';
  title: string;
  columnHeaders: GridHeader[];
  /** A cell is null where its row lacks that column. */
  rows: { header: GridHeader; cells: (Cell | null)[] }[];
}

export interface DiagramNode extends Cell {
  id: string;
  /** A second value beside the node, such as its distance. */
  badge?: { label: string; mark: Mark };
  /** True for a chain node whose `next` is NULL. */
  isTail?: boolean;
}

export interface DiagramEdge {
  sourceId: string;
  targetId: string;
  label: string;
  mark: Mark;
  /** Which link of a binary tree or a chain this is. */
  side?: 'left' | 'right' | 'previous' | 'next';
}

export interface NodeDiagram {
  kind: 'chain' | 'tree' | 'graph';
  title: string;
  nodes: DiagramNode[];
  /** In a tree, from parent to child. */
  edges: DiagramEdge[];
  isDirected: boolean;
}

export interface Row extends Cell {
  caption: string;
  detail: string;
}

/** The lines of a file or the frames of the call stack. */
export interface RowsDiagram {
  kind: 'rows';
  title: string;
  rows: Row[];
  /** The row to keep in view when not all fit. */
  focusIndex: number;
}

export interface VariableCell extends Cell {
  name: string;
  /** Newest first. */
  previousLabels: string[];
}

export interface VariablesDiagram {
  kind: 'variables';
  title: string;
  scopes: { heading: string; variables: VariableCell[] }[];
}

export interface IntervalsDiagram {
  kind: 'intervals';
  title: string;
  intervals: (Cell & { start: number; end: number })[];
  /** The least and greatest endpoint in the whole run. */
  domain: readonly [number, number];
}

export type Diagram =
  SequenceDiagram | IntervalsDiagram | GridDiagram | NodeDiagram | RowsDiagram | VariablesDiagram;
