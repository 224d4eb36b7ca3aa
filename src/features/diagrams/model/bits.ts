import type { StepContext } from '../analysis/stepContext';
import { createRange } from '../collections';
import type { Cell, GridDiagram } from './types';

const BIT_COUNT = 8;
const BYTE_LIMIT = 1n << BigInt(BIT_COUNT);

/** The byte-sized integers of the scope named `scopeName`, in binary; null if it has none. */
export function buildBits(scopeName: string, context: StepContext): GridDiagram | null {
  const scope = context.scopes.find(({ analysis }) => analysis.name === scopeName);
  const rows = (scope?.bindings ?? []).flatMap(({ name, value }) => {
    if (typeof value !== 'bigint' || value < 0n || value >= BYTE_LIMIT) return [];
    const isWritten = context.variableWrites.some(
      write => write.name === name && write.frameId === scope?.frameId
    );
    const setBitMark = isWritten ? 'written' : 'filled';
    const cells = Array.from(
      value.toString(2).padStart(BIT_COUNT, '0'),
      (label, index) =>
        ({
          key: String(index),
          label,
          mark: label === '1' ? setBitMark : 'none',
          pointerNames: [],
        }) satisfies Cell
    );
    return { header: { label: name, pointerNames: [] }, cells };
  });
  const columnHeaders = createRange(BIT_COUNT)
    .reverse()
    .map(index => ({ label: String(index), pointerNames: [] }));
  return rows.length > 0 ? { kind: 'grid', title: 'In binary', columnHeaders, rows } : null;
}
