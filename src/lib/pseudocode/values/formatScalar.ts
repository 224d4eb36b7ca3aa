import type { Scalar } from '../parser/ast';

const ESCAPE_SEQUENCES: Partial<Record<string, string>> = {
  ' ': ' ',
  '\\': '\\\\',
  '\n': '\\n',
  '\r': '\\r',
  '\t': '\\t',
};

function escapeCharacter(character: string): string {
  const sequence = ESCAPE_SEQUENCES[character];
  if (sequence) return sequence;
  const digits = (character.codePointAt(0) ?? 0).toString(16);
  if (digits.length <= 2) return `\\x${digits.padStart(2, '0')}`;
  return digits.length <= 4 ? `\\u${digits.padStart(4, '0')}` : `\\U${digits.padStart(8, '0')}`;
}

function formatString(text: string): string {
  const escaped = text.replace(/[\\\p{C}\p{Z}]/gu, escapeCharacter);
  if (text.includes("'") && !text.includes('"')) return `"${escaped}"`;
  return `'${escaped.replace(/'/g, "\\'")}'`;
}

function formatReal(real: number): string {
  if (Number.isNaN(real)) return 'nan';
  if (!Number.isFinite(real)) return real > 0 ? 'inf' : '-inf';
  if (real === 0) return Object.is(real, -0) ? '-0.0' : '0.0';
  const magnitude = Math.abs(real);
  if (magnitude < 1e-4 || magnitude >= 1e16) {
    return real.toExponential().replace(/\d+$/, exponent => exponent.padStart(2, '0'));
  }
  return Number.isInteger(real) ? `${real}.0` : String(real);
}

/** Python's `repr`. */
export function formatScalar(value: Scalar): string {
  switch (typeof value) {
    case 'bigint':
      return value.toString();
    case 'number':
      return formatReal(value);
    case 'string':
      return formatString(value);
    case 'boolean':
      return value ? 'True' : 'False';
    default:
      return 'None';
  }
}
