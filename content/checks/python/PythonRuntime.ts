import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const STARTUP_TIMEOUT_MS = 120_000;
const CALL_TIMEOUT_MS = 60_000;

export interface ProgramInput {
  /** Pseudocode literals by input name. */
  inputs?: Record<string, string>;
  stdinLines?: string[];
}

export interface TestCase extends ProgramInput {
  /** Absent if several outputs are correct; `isValidOutput` then decides. */
  expectedOutput?: string;
}

export interface PythonRun {
  output: string;
  error: string | null;
  /** The first line of each executed statement and of each called `def`, in order. */
  lineNumbers: number[];
}

/**
 * CPython (Pyodide) in a child process, which is replaced if a call times out. Calls must not
 * overlap.
 */
export class PythonRuntime {
  private child: ChildProcess | undefined;

  constructor(private readonly callTimeoutMs = CALL_TIMEOUT_MS) {}

  runProgram(source: string, { inputs = {}, stdinLines = [] }: ProgramInput = {}) {
    return this.callFunction<PythonRun>('run_program', source, inputs, stdinLines);
  }

  findSyntaxError(source: string) {
    return this.callFunction<string | null>('find_syntax_error', source);
  }

  generateCase(oracleSource: string, seed: number) {
    return this.callFunction<TestCase>('generate_case', oracleSource, seed);
  }

  isValidOutput(oracleSource: string, seed: number, output: string) {
    return this.callFunction<boolean>('is_valid_output', oracleSource, seed, output);
  }

  close(): void {
    this.child?.kill('SIGKILL');
    this.child = undefined;
  }

  private async startProcess(): Promise<ChildProcess> {
    const child = fork(path.join(__dirname, 'pyodideProcess.ts'), { execArgv: ['--import=tsx'] });
    this.child = child;
    await this.receiveMessage(child, STARTUP_TIMEOUT_MS);
    return child;
  }

  private async receiveMessage(child: ChildProcess, timeoutMs: number): Promise<string> {
    try {
      const [message] = await once(child, 'message', { signal: AbortSignal.timeout(timeoutMs) });
      return message;
    } catch (cause) {
      this.close();
      throw new Error(`Python did not respond within ${timeoutMs} ms`, { cause });
    }
  }

  private async callFunction<Result>(functionName: string, ...args: unknown[]): Promise<Result> {
    const child = this.child ?? (await this.startProcess());
    child.send(JSON.stringify({ functionName, args }));
    const response: { result: Result } | { error: string } = JSON.parse(
      await this.receiveMessage(child, this.callTimeoutMs)
    );
    if ('error' in response) throw new Error(`${functionName} raised ${response.error}`);
    return response.result;
  }
}
