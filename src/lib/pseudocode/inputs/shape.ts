import type { Expression } from '../parser/ast';
import { formatExpression } from '../parser/formatExpression';
import { getChildExpressions } from '../parser/walk';
import { truncateText } from '../values/formatValue';

export type CollectionKind = 'list' | 'tuple' | 'set' | 'map';
export type LiteralKind = CollectionKind | 'number' | 'string' | 'boolean' | 'null';

/** The literals that the default value has at one position, such as all items of a list. */
export type Shape = readonly Expression[];

const COLLECTION_KINDS: readonly CollectionKind[] = ['list', 'tuple', 'set', 'map'];
const MAX_EXAMPLE_LENGTH = 24;

function getLiteralKind(literal: Expression): LiteralKind {
  if (literal.kind === 'call') return 'set';
  if (literal.kind === 'map' || 'elements' in literal) return literal.kind;
  if (literal.kind !== 'literal') return 'number';
  if (literal.value === null) return 'null';
  const type = typeof literal.value;
  return type === 'string' || type === 'boolean' ? type : 'number';
}

function findExample(shape: Shape): Expression | undefined {
  return shape.find(literal => getLiteralKind(literal) !== 'null');
}

export function includesKind(shape: Shape, kind: LiteralKind): boolean {
  return shape.some(literal => getLiteralKind(literal) === kind);
}

/** A default that is NULL, or an empty collection's items, says nothing and so allows anything. */
export function allowsKind(shape: Shape, kind: LiteralKind): boolean {
  return !findExample(shape) || includesKind(shape, kind);
}

export function findCollectionKind(shape: Shape): CollectionKind | undefined {
  return COLLECTION_KINDS.find(kind => includesKind(shape, kind));
}

/** A tuple's items have a shape for each position; those of a list or set share one. */
export function getItemShape(shape: Shape, index: number): Shape {
  return shape.flatMap(literal => {
    if (!('elements' in literal)) return [];
    return literal.kind === 'tuple' ? literal.elements.slice(index, index + 1) : literal.elements;
  });
}

export function getEntryShape(shape: Shape, part: 'key' | 'value'): Shape {
  return shape.flatMap(literal =>
    literal.kind === 'map' ? literal.entries.map(entry => entry[part]) : []
  );
}

export function allowsTupleLength(shape: Shape, length: number): boolean {
  const tuples = shape.filter(literal => literal.kind === 'tuple');
  return tuples.length === 0 || tuples.some(tuple => getChildExpressions(tuple).length === length);
}

/** Completes "Enter …" for the learner: "a number, like 5". */
export function describeShape(shape: Shape): string {
  const example = findExample(shape);
  if (!example) return 'a value';
  const kind = getLiteralKind(example);
  if (kind === 'boolean') return 'true or false';
  const exampleText = truncateText(formatExpression(example), MAX_EXAMPLE_LENGTH);
  const noun = kind === 'tuple' ? `group of ${getChildExpressions(example).length}` : kind;
  return `${kind === 'string' ? 'text' : `a ${noun}`}, like ${exampleText}`;
}
