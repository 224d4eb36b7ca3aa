export { ProgramError } from './errors';
export { runProgram, type RunOptions } from './runProgram';

export type * from './parser/ast';
export { formatExpression } from './parser/formatExpression';
export { parseProgram } from './parser/parseProgram';
export * from './parser/walk';

export * from './values/value';
export { formatValue, summarizeValue, truncateText } from './values/formatValue';

export { listCalls, type Call } from './trace/calls';
export * from './trace/describeStep';
export * from './trace/effects';
export * from './trace/state';
export type { Run, Step, StepEvent, VariableWrite } from './trace/step';
export * from './trace/traceTable';

export { listInputs, parseLiteral, type ProgramInput } from './inputs/programInputs';
export * from './inputs/validateInput';
