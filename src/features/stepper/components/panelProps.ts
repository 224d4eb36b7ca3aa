import type { Run } from '@/lib/pseudocode';

export interface PanelProps {
  run: Run;
  stepIndex: number;
  /** The size of the visible area. */
  width: number;
  height: number;
}
