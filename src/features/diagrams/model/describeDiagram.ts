import type { Cell, Diagram, GridDiagram, Mark, NodeDiagram } from './types';

const MARK_PHRASES: Record<Mark, string> = {
  none: '',
  read: 'read',
  written: 'changed',
  current: 'current',
  referenced: 'in use',
  filled: '',
  completed: 'done',
  excluded: 'out of range',
};

function appendNotes(text: string, notes: (string | undefined)[]): string {
  const shownNotes = notes.filter(Boolean);
  return shownNotes.length > 0 ? `${text} (${shownNotes.join(', ')})` : text;
}

function describeCell({ label, mark, pointerNames }: Cell, detail?: string): string {
  return appendNotes(label.trim() || 'blank', [detail, MARK_PHRASES[mark], ...pointerNames]);
}

function describeRows({ rows }: GridDiagram): string[] {
  return rows.map(({ header, cells }) => {
    const texts = cells.flatMap(cell => (cell ? describeCell(cell) : []));
    return `${appendNotes(`row ${header.label}`, header.pointerNames)}: ${texts.join(' ') || 'empty'}`;
  });
}

function describeNodes({ nodes, edges }: NodeDiagram): string[] {
  const shownNodes = nodes.filter(node => node.mark !== 'excluded');
  return shownNodes.map(node => {
    const links = edges.flatMap(({ sourceId, targetId, side, label, mark }) => {
      const target = sourceId === node.id && shownNodes.find(({ id }) => id === targetId);
      return target ? appendNotes(target.label || 'node', [side, label, MARK_PHRASES[mark]]) : [];
    });
    const text = describeCell({ ...node, label: node.label || 'node' }, node.badge?.label);
    return links.length > 0 ? `${text} links to ${links.join(' and ')}` : text;
  });
}

function listPhrases(diagram: Diagram): string[] {
  switch (diagram.kind) {
    case 'sequence':
      return diagram.cells.map(
        cell => `${diagram.captionKind === 'key' ? `${cell.caption} is ` : ''}${describeCell(cell)}`
      );
    case 'intervals':
      return diagram.intervals.map(interval => describeCell(interval));
    case 'grid':
      return describeRows(diagram);
    case 'rows':
      return diagram.rows.map(row =>
        describeCell(row.mark === 'excluded' ? { ...row, mark: 'none' } : row, row.detail)
      );
    case 'variables':
      return diagram.scopes.flatMap(({ heading, variables }) => [
        ...(heading ? [heading] : []),
        ...variables.map(variable => `${variable.name} is ${describeCell(variable)}`),
      ]);
    default:
      return describeNodes(diagram);
  }
}

/** The diagram in words, for screen readers. */
export function describeDiagram(diagram: Diagram): string {
  return `${diagram.title}: ${listPhrases(diagram).join(', ') || 'empty'}`;
}
