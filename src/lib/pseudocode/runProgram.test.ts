import * as fc from 'fast-check';

import { tokenizePseudocode } from '../syntax/tokenizePseudocode';
import { BUILTINS } from './builtins/builtins';
import { describeStep, getProgramState, getStepEffects, getTraceRow, runProgram } from '.';

describe('INPUT', () => {
  const source = 'OUTPUT "Name?"\nINPUT name\nOUTPUT "Hi", name';

  test('waits on its line when there is nothing to read', () => {
    const { status, output, steps } = runProgram(source);
    expect([status, output, steps.at(-1).lineNumber]).toEqual(['awaitingInput', 'Name?\n', 2]);
  });

  test('reads a line without echoing it', () => {
    expect(runProgram(source, { stdinLines: ['Ada'] }).output).toBe('Name?\nHi Ada\n');
  });
});

test('a failed run keeps its output', () => {
  expect(runProgram('OUTPUT 1\nOUTPUT 1 / 0')).toMatchObject({ status: 'failed', output: '1\n' });
});

test('a failed run ends with a step on the failing line', () => {
  expect(runProgram('OUTPUT 1\nOUTPUT 1 / 0').steps.at(-1).lineNumber).toBe(2);
});

function expectResultOrError(source) {
  const run = runProgram(source, { stdinLines: ['3'] });
  expect(run.error?.lineNumber >= 1).toBe(run.status === 'failed');
  for (let index = Math.max(0, run.steps.length - 10); index < run.steps.length; index += 1) {
    for (const read of [describeStep, getProgramState, getStepEffects, getTraceRow])
      read(run, index);
  }
}

const VALUES = '0 -1 2 2.5 1e308 10^999 INFINITY NULL TRUE "" "a" [] [1,"a"] (1,2) {1} {1:2}'.split(
  ' '
);

test('a mutated program gives a result or an error', () => {
  const tokens = tokenizePseudocode(`RECORD Node(value, next)
    FUNCTION Build(items, n)
      IF n ≥ LENGTH(items) OR NOT items THEN
        RETURN NULL
      ENDIF
      RETURN NEW Node(items[n], Build(items, n + 1))
    END
    items ← [3, 1, 2]
    INPUT n
    OPENFILE "f" FOR RANDOM
    FOR i ← 1 TO INT(n) - 1 STEP 1
      SWAP items[0], items[i]
      PUTRECORD "f", items
    ENDFOR
    node ← Build(items, 0)
    TRY
      WHILE 1
        n, node ← node.value ^ 2 MOD 7, node.next
      ENDWHILE
    EXCEPT
      FOR EACH i, n IN ITEMS({"a": 1})
        CASE OF n
          WHEN 1, 2 THEN
            OUTPUT i * 2, items
        ENDCASE
      ENDFOR
    ENDTRY`);
  const texts = tokens.map(token => token.text);
  // Replacing a token with one of its kind usually keeps the syntax valid, so the program runs.
  const mutation = fc.nat(tokens.length - 1).chain(index => {
    const similarTexts = texts.filter((_, other) => tokens[other].kind === tokens[index].kind);
    const pools = [similarTexts, VALUES, ['', ...texts]].map(pool => fc.constantFrom(...pool));
    return fc.tuple(fc.constant(index), fc.oneof(...pools));
  });
  const property = fc.property(fc.array(mutation, { maxLength: 3 }), mutations => {
    const replacements = new Map(mutations);
    expectResultOrError(texts.map((text, index) => replacements.get(index) ?? text).join(''));
  });
  fc.assert(property, { seed: 1, numRuns: 1500 });
});

test('a built-in with any arguments gives a result or an error', () => {
  const names = fc.constantFrom(...BUILTINS.keys());
  const argumentLists = fc.array(fc.constantFrom(...VALUES), { minLength: 1, maxLength: 3 });
  const property = fc.property(names, argumentLists, (name, args) =>
    expectResultOrError(`${name}(${args})`)
  );
  fc.assert(property, { seed: 1, numRuns: 3000 });
});

test('an en dash subtracts', () => {
  expect(runProgram('OUTPUT 5 – 1').output).toBe('4\n');
});

test.each([
  ['PRINT "a"', '“PRINT” is not a keyword.'],
  ['if x THEN\nENDIF', 'Write IF in capital letters.'],
  ['IF x THEN\nEndIf', 'Write ENDIF in capital letters.'],
])('%j fails with: %s', (source, expectedMessage) => {
  expect(runProgram(source).error.message).toBe(expectedMessage);
});
