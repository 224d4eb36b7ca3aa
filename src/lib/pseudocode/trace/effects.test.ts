import { getStepEffects, runProgram } from '..';

const createIndexAccess = index => ({ kind: 'index', objectId: 1, index });

test.each([
  ['a ← [5, 4]\nOUTPUT a[0] > a[1]', { reads: [0, 1].map(createIndexAccess), writes: [] }],
  ['a ← [5, 4]\nSWAP a[0], a[1]', { writes: [0, 1].map(createIndexAccess), isSwap: true }],
  ['a ← [5, 4]\na[0], a[1] ← a[1], a[0]', { isSwap: true }],
  ['a ← [5, 4]\na[0], a[1] ← a[1], 0', { isSwap: false }],
  ['a ← [5]\nAPPEND(a, 1)', { writes: [createIndexAccess(1)] }],
  ['a ← [5, 4]\nPOP_FIRST(a)', { removals: [createIndexAccess(0)], writes: [] }],
  ['OUTPUT "ab"[1]', { reads: [{ kind: 'character', text: 'ab', index: 1 }] }],
  ['a ← {}\na["k"] ← 1', { writes: [{ kind: 'key', objectId: 1, key: 'k' }] }],
  ['OUTPUT "k" IN {"k"}', { reads: [{ kind: 'key', objectId: 1, key: 'k' }] }],
  ['RECORD R(x)\na ← NEW R(1)\na.x ← 2', { writes: [{ kind: 'field', objectId: 1, field: 'x' }] }],
  ['a ← 1', { variableWrites: [{ name: 'a', frameId: null }] }],
  ['ALGORITHM A\na ← 1\nEND', { variableWrites: [{ name: 'a', frameId: 0 }] }],
])('the last step of %j has the effects %j', (source, expectedEffects) => {
  const run = runProgram(source);
  expect(getStepEffects(run, run.steps.length - 1)).toMatchObject(expectedEffects);
});
