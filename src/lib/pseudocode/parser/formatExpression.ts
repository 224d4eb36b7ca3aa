import type { Expression } from './ast';

/** Returns the text to show in place of `expression`, or undefined to keep it as written. */
export type Substitution = (expression: Expression) => string | undefined;

function formatNode(node: Expression, format: (child: Expression) => string): string {
  const formatAll = (children: Expression[]) => children.map(format).join(', ');
  switch (node.kind) {
    case 'literal':
      return node.text;
    case 'variable':
      return node.name;
    case 'list':
      return `[${formatAll(node.elements)}]`;
    case 'tuple':
      return `(${formatAll(node.elements)}${node.elements.length === 1 ? ',' : ''})`;
    case 'set':
      return node.elements.length === 0 ? 'SET()' : `{${formatAll(node.elements)}}`;
    case 'map': {
      const entries = node.entries.map(({ key, value }) => `${format(key)}: ${format(value)}`);
      return `{${entries.join(', ')}}`;
    }
    case 'index':
      return `${format(node.object)}[${format(node.index)}]`;
    case 'field':
      return `${format(node.object)}.${node.name}`;
    case 'call':
      return `${node.name}(${formatAll(node.args)})`;
    case 'new':
      return `NEW ${node.name}(${formatAll(node.args)})`;
    case 'unary':
      return `${node.operator === 'NOT' ? 'NOT ' : node.operator}${format(node.operand)}`;
    case 'binary':
    case 'logical':
      return `${format(node.left)} ${node.operator} ${format(node.right)}`;
    case 'comparison': {
      const links = node.links.map(({ operator, right }) => ` ${operator} ${format(right)}`);
      return format(node.left) + links.join('');
    }
  }
}

/** Writes `expression` as one line of pseudocode. */
export function formatExpression(expression: Expression, substitute?: Substitution): string {
  const replacement = substitute?.(expression);
  if (replacement !== undefined) return replacement;
  const text = formatNode(expression, child => formatExpression(child, substitute));
  return expression.isParenthesized ? `(${text})` : text;
}
