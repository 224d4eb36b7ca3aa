import type { NodeDiagram } from '../model/types';
import type { Sample } from './scene';

/** Node IDs in the order of the `next` links, one array for each fragment. */
function listFragments({ nodes, edges }: NodeDiagram): string[][] {
  const nextEdges = edges.filter(edge => edge.side === 'next');
  const nextIds = new Map(nextEdges.map(edge => [edge.sourceId, edge.targetId]));
  const heads = nodes.filter(node => !nextEdges.some(edge => edge.targetId === node.id));
  const visitedIds = new Set<string>();
  return [...heads, ...nodes].flatMap(node => {
    const fragment: string[] = [];
    for (let id: string | undefined = node.id; id && !visitedIds.has(id); id = nextIds.get(id)) {
      visitedIds.add(id);
      fragment.push(id);
    }
    return fragment.length > 0 ? [fragment] : [];
  });
}

function isContiguousIn(part: readonly string[], whole: readonly string[]): boolean {
  return `,${whole.join()},`.includes(`,${part.join()},`);
}

/**
 * Returns a function that gives the left-to-right order of node IDs at a step. The order comes from
 * a step at which the list is in one piece, so nodes stay still while their links are rewired.
 */
export function createChainOrdering(samples: readonly Sample<NodeDiagram>[]) {
  const orders: { stepIndex: number; ids: string[] }[] = [];
  for (const { stepIndex, diagram } of samples) {
    const [ids, ...otherFragments] = listFragments(diagram);
    if (!ids || otherFragments.length > 0) continue;
    const latest = orders.at(-1);
    const isKnown =
      latest && [ids, ids.slice().reverse()].some(part => isContiguousIn(part, latest.ids));
    if (isKnown) continue;
    if (latest && isContiguousIn(latest.ids, ids)) latest.ids = ids;
    else orders.push({ stepIndex, ids });
  }
  return (diagram: NodeDiagram, stepIndex: number): string[] => {
    const candidates = orders.filter(({ ids }) =>
      diagram.nodes.every(node => ids.includes(node.id))
    );
    const order =
      candidates.findLast(candidate => candidate.stepIndex <= stepIndex) ?? candidates[0];
    return order?.ids ?? listFragments(diagram).flat();
  };
}
