import { describeMarkedStep, drawAllSteps, drawMarkedStep, getBox } from './fixtures/drawProgram';
import { areCrossing, getCenter } from './layout/geometry';

const WEIGHTED_GRAPH = 'graph ← {"A": {"B": 4, "C": 1}, "B": {}, "C": {"B": 2}}\n';

const listArrowheads = (source: string) =>
  drawMarkedStep(source).picture.scene.edges.map(edge => edge.arrowheadPath !== '');

test('a symmetric adjacency map has one plain edge for each pair', () => {
  expect(listArrowheads('graph ← {"A": ["B"], "B": ["A"]}')).toEqual([false]);
});

test('an asymmetric adjacency map has arrows', () => {
  expect(listArrowheads(WEIGHTED_GRAPH)).toEqual([true, true, true]);
});

test('a transition table has arrows even if it is symmetric', () => {
  expect(listArrowheads('table ← {"on": {"x": "off"}, "off": {"x": "on"}}')).toEqual([true, true]);
});

test('the input string of a state machine keeps its cells', () => {
  const { pictures } = drawMarkedStep(`table ← {"on": {"x": "off"}, "off": {"x": "on"}}
    text, state ← "xx", "on"
    FOR EACH symbol IN text DO
      state ← table[state][symbol] // here
    ENDFOR`);
  expect(pictures[1]?.description).toBe('text: x, x (symbol)');
});

test('an edge list is a graph with weights', () => {
  expect(describeMarkedStep('edges ← [("A", "B", 4), ("B", "C", 2)]')).toBe(
    'edges: A links to B (4), B links to C (2), C'
  );
});

test('the current node, its neighbour and their edge are marked', () => {
  const source = `${WEIGHTED_GRAPH}node ← "C"
    FOR EACH neighbor IN graph[node] DO
      OUTPUT neighbor // here
    ENDFOR`;
  expect(describeMarkedStep(source)).toContain(
    'B (in use, neighbor), C (current, node) links to B (2, current)'
  );
});

test('visited nodes are marked', () => {
  expect(getBox(drawMarkedStep(`${WEIGHTED_GRAPH}visited ← {"B"}`).picture, 'B').mark).toBe(
    'completed'
  );
});

test('distances are badges instead of a chip', () => {
  const { picture, chips } = drawMarkedStep(`${WEIGHTED_GRAPH}distance ← {"B": INFINITY}`);
  expect(getBox(picture, '∞').mark).toBe('badge');
  expect(chips).toEqual([]);
});

test('a node stays still while the graph grows', () => {
  const steps = drawAllSteps('graph ← {"A": []}\ngraph["B"] ← ["A"]\ngraph["C"] ← ["A", "B"]');
  const positions = steps.map(({ picture }) => JSON.stringify(getCenter(getBox(picture, 'A'))));
  expect(new Set(positions).size).toBe(1);
});

test('a ladder graph has no crossing edges', () => {
  const pairs = ['AB', 'AC', 'BD', 'BE', 'CE', 'DF', 'EF'];
  const { picture } = drawMarkedStep(
    `edges ← [${pairs.map(pair => `("${pair[0]}", "${pair[1]}")`)}]`
  );
  const getPoint = (label: string) => getCenter(getBox(picture, label));
  const segments = pairs.map(pair => [getPoint(pair.charAt(0)), getPoint(pair.charAt(1))] as const);
  expect(segments.filter(first => segments.some(second => areCrossing(first, second)))).toEqual([]);
});

test('a graph that is too large to draw shows some of its rows', () => {
  const { picture } = drawMarkedStep(
    'graph ← {}\nFOR i ← 0 TO 99 DO\ngraph[i] ← [(i + 1) MOD 100]\nENDFOR'
  );
  expect(picture.title).toBe('graph · 12 of 100 rows');
});
