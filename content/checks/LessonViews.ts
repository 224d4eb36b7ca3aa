import { runProgram } from '@/lib/pseudocode';
import { alignLines, type LineLink } from '@/lib/pseudocode/alignment/alignLines';

import { findTraceMismatch } from './compareTraces';
import type { LessonSources } from './lessonFiles';
import type { ProgramInput, PythonRuntime, TestCase } from './python/PythonRuntime';

export interface CaseResult {
  /** The pseudocode's output. */
  output: string;
  stepCount: number;
  failure?: string;
}

export function formatInput({ inputs = {}, stdinLines = [] }: ProgramInput): string {
  const parts = Object.entries(inputs).map(([name, literal]) => `${name} ← ${literal}`);
  if (stdinLines.length > 0) parts.push(`stdinLines ${JSON.stringify(stdinLines)}`);
  return parts.join('; ') || 'default';
}

function trimFinalNewline(output: string): string {
  return output.replace(/\n$/, '');
}

/** Runs a lesson's two views side by side. */
export class LessonViews {
  readonly links: LineLink[];
  /** The pseudocode lines that any case so far has executed. */
  readonly executedLineNumbers = new Set<number>();

  constructor(
    readonly sources: LessonSources,
    private readonly python: PythonRuntime
  ) {
    this.links = alignLines(sources.algorithm, sources.python);
  }

  /** Both views must complete, print the same and reach linked lines in the same order. */
  async runCase(testCase: TestCase): Promise<CaseResult> {
    const { inputs, stdinLines, expectedOutput } = testCase;
    const algorithmRun = runProgram(this.sources.algorithm, { inputs, stdinLines });
    const pythonRun = await this.python.runProgram(this.sources.python, testCase);
    const { status, output, error, steps } = algorithmRun;
    // CPython has no line event for the return to a calling line.
    const lineNumbers = steps.filter(step => !step.isContinuation).map(step => step.lineNumber);
    for (const lineNumber of lineNumbers) this.executedLineNumbers.add(lineNumber);

    const findCause = () => {
      if (error) return `the pseudocode failed: line ${error.lineNumber}: ${error.message}`;
      if (status === 'awaitingInput') return 'INPUT needs more lines than stdinLines has';
      if (pythonRun.error) return `the Python failed: ${pythonRun.error}`;
      if (output !== pythonRun.output) return 'the views print different output';
      if (trimFinalNewline(output) !== trimFinalNewline(expectedOutput ?? output)) {
        return 'the output is not the expected one';
      }
      return findTraceMismatch(this.sources, this.links, lineNumbers, pythonRun.lineNumbers);
    };
    const cause = findCause();
    const failure =
      cause &&
      [
        cause,
        `input:      ${formatInput(testCase)}`,
        ...(expectedOutput === undefined ? [] : [`expected:   ${JSON.stringify(expectedOutput)}`]),
        `pseudocode: ${JSON.stringify(output)}`,
        `Python:     ${JSON.stringify(pythonRun.output)}`,
      ].join('\n');
    return { output, stepCount: steps.length, failure };
  }
}
