import { describeMarkedStep, drawMarkedStep, getBox } from './fixtures/drawProgram';

const listLabels = (source: string) =>
  drawMarkedStep(source).picture.scene.labels.map(label => label.text);

const GRID_SOURCE = 'grid ← [[1, 2], [3, 4]]\nrow, col ← 1, 0\ngrid[row][col] ← grid[0][1]';

test('a grid marks the cells that are read and written', () => {
  expect(describeMarkedStep(GRID_SOURCE)).toBe(
    'grid: row 0: 1 2 (read), row 1 (row): 2 (changed) 4'
  );
});

test('a grid has row and column pointers', () => {
  expect(listLabels(GRID_SOURCE)).toEqual(expect.arrayContaining(['row→', '↓col']));
});

test('strings that share the indexes of a table label its axes', () => {
  const source = `a, b ← "X", "YZ"
    table ← [[0, 0, 0], [0, 0, 0]]
    i, j ← 1, 2
    table[i][j] ← INT(a[i - 1] = b[j - 1])`;
  expect(listLabels(source)).toEqual(expect.arrayContaining(['1 X', '1 Y', '2 Z']));
});

test('a list of records has a column for each field', () => {
  const source = 'RECORD Player(name, score)\nplayers ← [NEW Player("Ada", 3)]';
  expect(listLabels(source)).toEqual(expect.arrayContaining(['name', 'score']));
});

test('a computed list of triples has a column for each loop variable', () => {
  const source = `ranked ← []
    APPEND(ranked, (9, "tea", 4))
    FOR EACH ratio, name, weight IN ranked DO
      OUTPUT name
    ENDFOR`;
  expect(listLabels(source)).toEqual(expect.arrayContaining(['ratio', 'name', 'weight']));
});

test('a map of decreasing lists is drawn as stacked discs', () => {
  const { picture } = drawMarkedStep('pegs ← {"A": [2, 1], "B": [], "C": []}');
  expect(getBox(picture, '1').y).toBeLessThan(getBox(picture, '2').y);
  expect(getBox(picture, '1').width).toBeLessThan(getBox(picture, '2').width);
});

test('the operands of a bitwise operation are shown in binary', () => {
  expect(describeMarkedStep('mask ← 5\nOUTPUT BIT_AND(mask, 1)')).toBe(
    'In binary: row mask: 0 0 0 0 0 1 0 1'
  );
});
