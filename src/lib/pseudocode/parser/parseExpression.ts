import type { ComparisonLink, ComparisonOperator, Expression, ExpressionOf, Target } from './ast';
import { parseScalar } from './parseScalar';
import { parseBracketed, parseCommaSeparated } from './parseSequence';
import type { TokenStream } from './TokenStream';

type ExpressionParser = (stream: TokenStream) => Expression;

const COMPARISON_OPERATORS = ['=', '≠', '<', '≤', '>', '≥', 'IN'] as const;
const SIGNS = ['-', '+'] as const;

function createLeftAssociativeParser(
  operators: ExpressionOf<'binary' | 'logical'>['operator'][],
  parseOperand: ExpressionParser
): ExpressionParser {
  return stream => {
    let left = parseOperand(stream);
    for (;;) {
      const operator = stream.acceptOneOf(operators);
      if (!operator) return left;
      stream.countOperator();
      const right = parseOperand(stream);
      left =
        operator === 'AND' || operator === 'OR'
          ? { kind: 'logical', operator, left, right }
          : { kind: 'binary', operator, left, right };
    }
  };
}

// Python's precedence, loosest first: OR, AND, NOT, comparison, sum, product, sign, power, postfix.
const parseProduct = createLeftAssociativeParser(['*', '/', 'DIV', 'MOD'], parseSign);
const parseSum = createLeftAssociativeParser(['+', '-'], parseProduct);
const parseAnd = createLeftAssociativeParser(['AND'], parseNot);
const parseOr = createLeftAssociativeParser(['OR'], parseAnd);

function parseNested(stream: TokenStream, parse: ExpressionParser): Expression {
  return stream.parseNested('expressionDepth', () => parse(stream));
}

export function parseExpression(stream: TokenStream): Expression {
  return parseNested(stream, parseOr);
}

/** Parses `a` as itself and `a, b` as a tuple. */
export function parseExpressionOrTuple(stream: TokenStream): Expression {
  const elements = parseCommaSeparated(stream, parseExpression);
  return elements.length === 1 ? elements[0] : { kind: 'tuple', elements };
}

export function parseTarget(stream: TokenStream): Target {
  if (!stream.isAtName()) stream.throwExpected('a variable');
  return requireTarget(stream, parsePostfix(stream));
}

export function requireTarget(stream: TokenStream, expression: Expression): Target {
  const { kind } = expression;
  if (kind === 'variable' || kind === 'index' || kind === 'field') return expression;
  return stream.throwError('Only a variable, an item or a field can be given a value.');
}

function parseNot(stream: TokenStream): Expression {
  if (!stream.accept('NOT')) return parseComparison(stream);
  return { kind: 'unary', operator: 'NOT', operand: parseNested(stream, parseNot) };
}

function acceptComparisonOperator(stream: TokenStream): ComparisonOperator | undefined {
  switch (stream.peek().text) {
    case '<-':
      // Inside an expression, `x <-1` is `x < -1`.
      stream.replaceText('-');
      return '<';
    case 'NOT':
      stream.advance();
      stream.expect('IN');
      return 'NOT IN';
    case '==':
      return stream.throwError('Use a single = to compare two values.');
    case '%':
      return stream.throwError('Use MOD for a remainder.');
    default:
      return stream.acceptOneOf(COMPARISON_OPERATORS);
  }
}

function parseComparison(stream: TokenStream): Expression {
  const left = parseSum(stream);
  const links: ComparisonLink[] = [];
  for (;;) {
    const operator = acceptComparisonOperator(stream);
    if (!operator) return links.length === 0 ? left : { kind: 'comparison', left, links };
    links.push({ operator, right: parseSum(stream) });
  }
}

function parseSign(stream: TokenStream): Expression {
  const operator = stream.acceptOneOf(SIGNS);
  if (!operator) return parsePower(stream);
  return { kind: 'unary', operator, operand: parseNested(stream, parseSign) };
}

function parsePower(stream: TokenStream): Expression {
  const left = parsePostfix(stream);
  if (!stream.accept('^')) return left;
  return { kind: 'binary', operator: '^', left, right: parseNested(stream, parseSign) };
}

export function parsePostfix(stream: TokenStream): Expression {
  let object = parsePrimary(stream);
  for (;;) {
    if (stream.accept('.')) {
      object = { kind: 'field', object, name: stream.expectName() };
    } else if (stream.accept('[')) {
      const { lineNumber } = stream.peek(-1);
      object = { kind: 'index', object, index: parseExpression(stream) };
      if (!stream.accept(']')) stream.throwError('This index needs a closing ].', lineNumber);
    } else {
      return object;
    }
    stream.countOperator();
  }
}

export function parseArguments(stream: TokenStream): Expression[] {
  return stream.isAt('(') ? parseBracketed(stream, 'call', ')', parseExpression) : [];
}

function parsePrimary(stream: TokenStream): Expression {
  if (stream.isAtName()) {
    const name = stream.advance().text;
    if (!stream.isAt('(')) return { kind: 'variable', name };
    return { kind: 'call', name, args: parseArguments(stream) };
  }
  switch (stream.peek().text) {
    case 'NEW':
      stream.advance();
      return { kind: 'new', name: stream.expectName(), args: parseArguments(stream) };
    case '[':
      return { kind: 'list', elements: parseBracketed(stream, 'list', ']', parseExpression) };
    case '(':
      return parseGroupOrTuple(stream);
    case '{':
      return parseMapOrSet(stream);
    default:
      return parseScalar(stream);
  }
}

function parseGroupOrTuple(stream: TokenStream): Expression {
  const elements = parseBracketed(stream, 'bracket', ')', parseExpression);
  const [first] = elements;
  const hasTrailingComma = stream.peek(-2).text === ',';
  if (!first || elements.length > 1 || hasTrailingComma) return { kind: 'tuple', elements };
  return { ...first, isParenthesized: true };
}

function parseMapOrSet(stream: TokenStream): Expression {
  const { lineNumber } = stream.peek();
  const entries: ExpressionOf<'map'>['entries'] = [];
  const elements: Expression[] = [];
  parseBracketed(stream, 'map or set', '}', () => {
    const key = parseExpression(stream);
    if (stream.accept(':')) entries.push({ key, value: parseExpression(stream) });
    else elements.push(key);
  });
  if (elements.length === 0) return { kind: 'map', entries };
  if (entries.length === 0) return { kind: 'set', elements };
  return stream.throwError('Every key in this map needs a colon and a value.', lineNumber);
}
