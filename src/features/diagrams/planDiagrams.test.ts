import { runProgram } from '@/lib/pseudocode';

import {
  describeMarkedStep,
  drawAllSteps,
  drawMarkedStep,
  PHONE_AREA,
} from './fixtures/drawProgram';
import { planDiagrams } from './planDiagrams';

test('a program of scalars shows the earlier values of each variable', () => {
  const { labels } = drawMarkedStep('x ← 1\nx ← 2\nx ← 3').picture.scene;
  expect(labels.filter(label => label.role === 'previous')).toMatchObject([
    { text: '2' },
    { text: '1' },
  ]);
});

test('linear recursion shows the call stack', () => {
  const source = `FUNCTION Factorial(n)
      IF n = 0 THEN
        RETURN 1 // here
      ENDIF
      RETURN n * Factorial(n - 1)
    END
    OUTPUT Factorial(1)`;
  expect(describeMarkedStep(source)).toBe(
    'Call stack: Factorial(n=1) (waiting), Factorial(n=0) (returns 1, done)'
  );
});

test('a popped frame keeps its return value', () => {
  const source = 'FUNCTION F(n)\nRETURN n AND F(n - 1) + 5\nEND\nOUTPUT F(1)';
  expect(describeMarkedStep(source)).toBe(
    'Call stack · empty: F(n=1) (returned 5), F(n=0) (returned 0)'
  );
});

test('branching recursion shows a tree of calls with their results', () => {
  const source = `FUNCTION Fibonacci(n)
      IF n < 2 THEN // here
        RETURN n
      ENDIF
      RETURN Fibonacci(n - 1) + Fibonacci(n - 2)
    END
    OUTPUT Fibonacci(2)`;
  expect(drawMarkedStep(source).picture.scene.boxes).toMatchObject([
    { label: '2', mark: 'referenced' },
    { label: '1→1', mark: 'completed' },
    { label: '0', mark: 'current' },
  ]);
});

test('endless recursion shows only the innermost frames', () => {
  const { boxes } = drawMarkedStep('FUNCTION F(n)\nRETURN F(n + 1)\nEND\nOUTPUT F(1)').picture
    .scene;
  expect(boxes.length).toBeLessThanOrEqual(12);
  expect(boxes.at(-1)?.label).toBe('F(n=200)');
});

test('a file shows the line just read and its position', () => {
  const source = `OPENFILE "a.txt" FOR WRITE
    WRITEFILE "a.txt", "one"
    WRITEFILE "a.txt", "two"
    CLOSEFILE "a.txt"
    OPENFILE "a.txt" FOR READ
    READFILE "a.txt", line`;
  expect(describeMarkedStep(source)).toBe('a.txt · reading: one (read), two (next), end of file');
});

test('a local list keeps its panel before and after its call', () => {
  const steps = drawAllSteps(`PROCEDURE Fill(i)
      items ← [0]
      items[i] ← 1
    END
    Fill(0)
    OUTPUT "done"`);
  expect([...new Set(steps.map(({ picture }) => picture.title))]).toEqual([
    'items · not set',
    'items',
    'items · last value',
  ]);
});

test('a chip is as wide at each step as its longest value needs', () => {
  const steps = drawAllSteps('i ← 1000\nitems ← [1]\ni ← 0\nOUTPUT items[i]');
  expect(new Set(steps.flatMap(({ chips }) => chips.map(chip => chip.minWidth))).size).toBe(1);
});

test('spare height shows the output', () => {
  expect(drawMarkedStep('x ← 1\nOUTPUT "x is", x').pictures[1]?.description).toBe(
    'Printed: x is 1'
  );
});

test('a program with a syntax error has no diagrams', () => {
  expect(planDiagrams(runProgram('IF'), PHONE_AREA)(0).visibleRows).toEqual([]);
});
