export { ProgramError } from './errors';
export type * from './parser/ast';
export { formatExpression } from './parser/formatExpression';
export { parseProgram } from './parser/parseProgram';
export * from './parser/walk';
