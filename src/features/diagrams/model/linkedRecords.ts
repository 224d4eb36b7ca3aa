import {
  getChildValues,
  hasKind,
  isObjectValue,
  type RecordValue,
  type Value,
} from '@/lib/pseudocode';

import {
  isChainField,
  isChainNode,
  isTreeField,
  isTreeNode,
  listDataFields,
} from '../analysis/linkFields';
import { listVisibleBindings } from '../analysis/scopeStates';
import type { StepContext } from '../analysis/stepContext';
import { getAccessMark, listEntries } from './elements';
import { MAX_TREE_NODE_COUNT } from './limits';
import { formatLabel, joinTitle } from './labels';
import type { DiagramEdge, DiagramNode, Mark, NodeDiagram } from './types';

type LinkedKind = 'chain' | 'tree';

const MAX_CHAIN_LENGTH = 14;

interface Link {
  target: RecordValue;
  fieldName: string;
  /** The record or its `children` collection, and the link's key in it. */
  container: Value;
  key: Value;
}

function listLinks(record: RecordValue, kind: LinkedKind): Link[] {
  return record.fields.filter(kind === 'tree' ? isTreeField : isChainField).flatMap(field => {
    const { name: fieldName, value } = field;
    if (hasKind(value, 'record'))
      return [{ target: value, fieldName, container: record, key: fieldName }];
    return listEntries(value).flatMap(({ key, value: target }): Link[] =>
      hasKind(target, 'record') ? [{ target, fieldName, container: value, key }] : []
    );
  });
}

/** The records reachable from `roots`, breadth first from each, stopping one past `maxCount`. */
function collectRecords(roots: readonly Value[], kind: LinkedKind, maxCount: number) {
  const isNode = kind === 'tree' ? isTreeNode : isChainNode;
  const records: RecordValue[] = [];
  const visitedIds = new Set<number>();
  for (const root of roots) {
    const queue = [{ value: root, depth: 0 }];
    for (const { value, depth } of queue) {
      if (records.length > maxCount) return records;
      if (!isObjectValue(value) || visitedIds.has(value.id)) continue;
      visitedIds.add(value.id);
      if (value.kind === 'record' && isNode(value)) {
        records.push(value);
        queue.push(...listLinks(value, kind).map(link => ({ value: link.target, depth })));
      } else if (depth < 2) {
        // Finds the nodes in a map, or in a heap of (priority, node) tuples.
        const children = getChildValues(value).slice(0, maxCount);
        queue.push(...children.map(child => ({ value: child, depth: depth + 1 })));
      }
    }
  }
  return records;
}

function listShownFields(record: RecordValue) {
  return listDataFields(record).filter(
    ({ value }) => typeof value !== 'boolean' && typeof value !== 'object' && value !== ''
  );
}

/** A node without data of its own, as in a trie, shows its key in its parent's `children`. */
function buildNode(
  record: RecordValue,
  incomingKey: Value | undefined,
  context: StepContext
): DiagramNode {
  const bindings = listVisibleBindings(context.scopes).filter(({ value }) => value === record);
  const pointerNames = bindings.map(binding => binding.name);
  const dataFields = listDataFields(record);
  const [labelField, badgeField] = listShownFields(record);
  const getFieldMark = (name: string) => getAccessMark(context, record, name);
  const isReferencedByCall = context.scopes.some(
    scope => scope.frameId !== null && scope.bindings.some(({ value }) => value === record)
  );
  const hasTrueFlag = dataFields.some(field => field.value === true);
  const marks: (Mark | null | false)[] = [
    ...dataFields.filter(field => field !== badgeField).map(field => getFieldMark(field.name)),
    context.variableWrites.some(write => pointerNames.includes(write.name)) && 'current',
    hasTrueFlag && 'completed',
    (pointerNames.length > 0 || isReferencedByCall) && 'referenced',
  ];
  const labelValue = labelField?.value ?? incomingKey;
  const flagLabel = hasTrueFlag ? '✓' : '';
  return {
    id: String(record.id),
    key: String(record.id),
    label: `${labelValue === undefined ? '' : formatLabel(labelValue)}${flagLabel}`,
    mark: marks.find(Boolean) || 'none',
    pointerNames,
    badge: badgeField && {
      label: formatLabel(badgeField.value),
      mark: getFieldMark(badgeField.name) ?? 'none',
    },
  };
}

/** Names the record type, and the fields behind its badges and check marks. */
function createTitle(records: readonly RecordValue[]): string {
  const badgeName = records.map(record => listShownFields(record)[1]?.name).find(Boolean);
  const flag = records.flatMap(listDataFields).find(field => typeof field.value === 'boolean');
  return joinTitle(
    `${records[0]?.typeName} records`,
    badgeName ? `■ ${badgeName}` : '',
    flag ? `✓ ${flag.name}` : ''
  );
}

/** Every chain or tree record that any frame can reach, or null if there is none. */
export function buildLinkedRecords(context: StepContext, kind: LinkedKind): NodeDiagram | null {
  const maxCount = kind === 'tree' ? MAX_TREE_NODE_COUNT : MAX_CHAIN_LENGTH;
  const values = context.scopes
    .slice()
    .reverse()
    .flatMap(scope => scope.bindings.map(binding => binding.value));
  const allRecords = collectRecords(values, kind, maxCount);
  if (allRecords.length === 0) return null;
  // Of a structure too large to draw, the part at the newest variable is the part in use.
  const isPartial = allRecords.length > maxCount;
  const records = isPartial
    ? collectRecords(values.reverse(), kind, maxCount).slice(0, maxCount)
    : allRecords;

  const mapLinks = records
    .flatMap(record => listLinks(record, kind))
    .filter(link => hasKind(link.container, 'map'));
  const edges = records.flatMap(record =>
    listLinks(record, kind)
      .filter(link => records.includes(link.target))
      .map(({ target, fieldName, container, key }) => ({
        sourceId: String(record.id),
        targetId: String(target.id),
        label: '',
        mark: getAccessMark(context, container, key) ?? 'none',
        side: getSide(fieldName),
      }))
  );
  return {
    kind,
    title: joinTitle(createTitle(records), isPartial ? `only ${maxCount} shown` : ''),
    nodes: records.map(record => ({
      ...buildNode(record, mapLinks.find(link => link.target === record)?.key, context),
      isTail: record.fields.some(({ name, value }) => name.startsWith('next') && value === null),
    })),
    edges,
    isDirected: kind === 'chain',
  };
}

function getSide(fieldName: string): DiagramEdge['side'] {
  if (fieldName.startsWith('prev')) return 'previous';
  return (['left', 'right', 'next'] as const).find(side => fieldName.startsWith(side));
}
