import { describeMarkedStep, drawAllSteps, drawMarkedStep, getBox } from './fixtures/drawProgram';

const CHAIN = 'RECORD Node(value, next)\nhead ← NEW Node(1, NEW Node(2, NULL))\n';

describe('chains', () => {
  test('a cycle has each node once', () => {
    expect(describeMarkedStep(`${CHAIN}head.next.next ← head\nOUTPUT 0`)).toBe(
      'Node records: 1 (in use, head) links to 2 (next), 2 links to 1 (next)'
    );
  });

  test('nodes stay still while a list is reversed', () => {
    const steps = drawAllSteps(`${CHAIN}previous ← NULL
      WHILE head ≠ NULL DO
        following ← head.next
        head.next ← previous
        previous, head ← head, following
      ENDWHILE`);
    expect(new Set(steps.map(({ picture }) => getBox(picture, '1').x)).size).toBe(1);
  });

  test('a doubly linked list has an arrow in each direction', () => {
    const { picture } = drawMarkedStep(`RECORD Node(value, previous, next)
      head ← NEW Node(1, NULL, NULL)
      head.next ← NEW Node(2, head, NULL)`);
    expect(new Set(picture.scene.edges.map(edge => edge.arrowheadPath)).size).toBe(2);
  });

  test('a chain of 200 nodes shows a part', () => {
    const { picture } = drawMarkedStep(
      `${CHAIN}FOR i ← 3 TO 200 DO\nhead ← NEW Node(i, head)\nENDFOR`
    );
    expect(picture.title).toContain(`only ${picture.scene.boxes.length} shown`);
  });
});

describe('trees', () => {
  const TREE = `RECORD Node(value, left, right)
    PROCEDURE Visit(node)
      IF node.right ≠ NULL THEN // here
        Visit(node.right)
      ENDIF
    END
    Visit(NEW Node(1, NULL, NEW Node(2, NULL, NULL)))`;

  test('a recursive call shows the whole tree and points at its own node', () => {
    expect(describeMarkedStep(TREE)).toBe(
      'Node records: 1 (in use) links to 2 (right), 2 (in use, node)'
    );
  });

  test('an only child lies on its own side', () => {
    const { picture } = drawMarkedStep(TREE);
    expect(getBox(picture, '2').x).toBeGreaterThan(getBox(picture, '1').x);
  });

  test('a trie node shows its key and its flag', () => {
    const { picture } = drawMarkedStep(
      'RECORD Node(children, is_word)\nroot ← NEW Node({"a": NEW Node({}, TRUE)}, FALSE)'
    );
    expect(getBox(picture, 'a✓').mark).toBe('completed');
  });

  test('a heap is also a tree', () => {
    expect(describeMarkedStep('heap ← [2, 3]\nHEAP_PUSH(heap, 1)\nOUTPUT 0')).toBe(
      'heap · as a tree: 1 links to 3 (left) and 2 (right), 3, 2'
    );
  });

  test('children at 2 * i and 2 * i + 1 put the root at index 1', () => {
    const { picture } = drawMarkedStep(
      'tree ← [0, 9, 4, 5]\ni ← 1\ntree[i] ← tree[2 * i] + tree[2 * i + 1]'
    );
    expect(picture.scene.boxes.map(box => box.label)).toEqual(['9', '4', '5']);
  });

  test('a parent list is a forest', () => {
    expect(describeMarkedStep('parent ← [0, 0, 2]')).toBe('parent · as trees: 0 links to 1, 1, 2');
  });

  test('a parent list with a cycle keeps every node', () => {
    expect(drawMarkedStep('parent ← [1, 2, 0]').picture.scene.boxes).toHaveLength(3);
  });
});
