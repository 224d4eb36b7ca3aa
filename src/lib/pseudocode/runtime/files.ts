import { LINE_BREAK } from '../../syntax/token';
import { throwRuntimeError } from '../errors';
import { checkLimit, LIMITS } from '../limits';
import type { FileMode, FileStatement } from '../parser/ast';
import { convertToText, describeValue, formatBriefly } from '../values/formatValue';
import { copyValue } from './elements';
import type { Memory } from './Memory';
import { requireInteger } from './numbers';
import type { RuntimeFile, RuntimeValue } from './objects';

type Transfer = Exclude<FileStatement['kind'], 'openFile' | 'closeFile'>;

const REQUIRED_MODES: Record<Transfer, FileMode[]> = {
  readFile: ['READ'],
  writeFile: ['WRITE', 'APPEND'],
  seek: ['RANDOM'],
  getRecord: ['RANDOM'],
  putRecord: ['RANDOM'],
};

export function requireFileName(value: RuntimeValue): string {
  if (typeof value === 'string') return value;
  return throwRuntimeError(`A file name must be a string, not ${describeValue(value)}.`);
}

function throwFileError(name: string, problem: string): never {
  return throwRuntimeError(`The file ${formatBriefly(name)} ${problem}.`);
}

function findFileIndex({ files, budget }: Memory, name: string): number {
  budget.countOperations(files.items.length);
  return files.items.findIndex(file => file.name === name);
}

function saveFile(memory: Memory, file: RuntimeFile): void {
  const index = findFileIndex(memory, file.name);
  if (index < 0) memory.insertIntoStore(memory.files, file);
  else memory.files.setItem(index, file);
}

export function getOpenFile(memory: Memory, name: string, modes?: FileMode[]): RuntimeFile {
  const file = memory.files.items[findFileIndex(memory, name)];
  if (!file?.mode) return throwFileError(name, 'is not open');
  if (modes && !modes.includes(file.mode)) {
    throwFileError(name, `is open for ${file.mode}, but this needs ${modes.join(' or ')}`);
  }
  return file;
}

function openFile(memory: Memory, name: string, mode: FileMode): void {
  const existing = memory.files.items[findFileIndex(memory, name)];
  if (existing?.mode) throwFileError(name, 'is already open');
  if (!existing && mode === 'READ') throwFileError(name, "doesn't exist");
  const contents =
    existing && mode !== 'WRITE' ? existing.contents : memory.createStore<RuntimeValue>([]);
  const position = mode === 'APPEND' ? contents.items.length : 0;
  saveFile(memory, { name, mode, position, contents });
}

/** Returns the file's next position, and the value that was read or written. */
function transferValue(
  memory: Memory,
  transfer: Transfer,
  { name, contents, position }: RuntimeFile,
  value: RuntimeValue
): { position: number; value: RuntimeValue } {
  const stored = contents.items[position];
  switch (transfer) {
    case 'readFile':
      if (stored === undefined) throwFileError(name, 'has no more lines');
      if (typeof stored !== 'string') throwFileError(name, 'holds records, so open it for RANDOM');
      return { position: position + 1, value: stored };
    case 'writeFile': {
      const text = memory.budget.countString(convertToText(value));
      const lines = `${text}\n`.split(LINE_BREAK).slice(0, -1);
      for (const line of lines) memory.insertIntoStore(contents, line);
      return { position: contents.items.length, value };
    }
    case 'seek': {
      const recordIndex = Number(requireInteger(value, 'A record index'));
      if (recordIndex < 0) throwFileError(name, `has no record ${formatBriefly(value)}`);
      checkLimit(LIMITS.collectionLength, recordIndex);
      return { position: recordIndex, value };
    }
    case 'getRecord':
      if (stored === undefined) return { position, value: null };
      return { position: position + 1, value: copyValue(memory, stored) };
    case 'putRecord':
      while (contents.items.length <= position) memory.insertIntoStore(contents, null);
      contents.setItem(position, copyValue(memory, value));
      return { position: position + 1, value };
  }
}

/** `operand` is the statement's evaluated `value`. Returns the value that was read or written. */
export function applyFileStatement(
  memory: Memory,
  statement: FileStatement,
  name: string,
  operand: RuntimeValue
): RuntimeValue {
  if (statement.kind === 'openFile') {
    openFile(memory, name, statement.mode);
    return null;
  }
  if (statement.kind === 'closeFile') {
    saveFile(memory, { ...getOpenFile(memory, name), mode: null, position: 0 });
    return null;
  }
  const file = getOpenFile(memory, name, REQUIRED_MODES[statement.kind]);
  const { position, value } = transferValue(memory, statement.kind, file, operand);
  saveFile(memory, { ...file, position });
  return value;
}
