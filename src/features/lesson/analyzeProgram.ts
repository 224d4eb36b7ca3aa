import type { LessonView } from '@/features/preferences/preferencesStore';
import { runProgram, type Run } from '@/lib/pseudocode';
import { alignLines, hasLinksForAllOutput } from '@/lib/pseudocode/alignment/alignLines';

export type OutputPreview = { kind: 'output' | 'message'; text: string };

export interface ViewAnalysis {
  /** Maps a line number of this view to its counterpart in the other view. */
  counterpartLineNumbers: ReadonlyMap<number, number>;
  outputPreview: OutputPreview | null;
}

function createOutputPreview({ status, output, error }: Run): OutputPreview | null {
  if (status === 'awaitingInput') return { kind: 'message', text: 'Step through to enter input' };
  if (error) {
    return {
      kind: 'message',
      text: `The pseudocode stops at line ${error.lineNumber}. ${error.message}`,
    };
  }
  return output === '' ? null : { kind: 'output', text: output.trimEnd() };
}

/** Runs and aligns a lesson's views. Returns null if `algorithm` is not an executable program. */
export function analyzeProgram(
  algorithm: string,
  python: string
): Record<LessonView, ViewAnalysis> | null {
  const run = runProgram(algorithm);
  if (run.steps.length === 0) return null;

  const links = alignLines(algorithm, python, run.program);
  const outputPreview = createOutputPreview(run);
  // Only the pseudocode runs, so its result applies to Python only if Python prints the same way.
  const appliesToPython =
    run.status !== 'failed' && hasLinksForAllOutput(algorithm, links, run.program);
  return {
    algorithm: {
      counterpartLineNumbers: new Map(
        links.map(link => [link.algorithmLineNumber, link.pythonLineNumber])
      ),
      outputPreview,
    },
    python: {
      // Reversed, so that a Python line with several links maps to the first.
      counterpartLineNumbers: new Map(
        links.map(link => [link.pythonLineNumber, link.algorithmLineNumber] as const).reverse()
      ),
      outputPreview: appliesToPython ? outputPreview : null,
    },
  };
}
