import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { runProgram } from '@/lib/pseudocode';
import { PHONE_AREA } from '../fixtures/drawProgram';
import { DataDiagrams } from './DataDiagrams';

const swapRun = runProgram('items ← [5, 1]\ni ← 0\nSWAP items[i], items[i + 1]');

test("a diagram's label follows the step", () => {
  render(<DataDiagrams run={swapRun} stepIndex={0} {...PHONE_AREA} />);
  expect(screen.getByLabelText('items: 5, 1')).toBeOnTheScreen();

  screen.rerender(<DataDiagrams run={swapRun} stepIndex={2} {...PHONE_AREA} />);
  expect(screen.getByLabelText('items: 1 (changed, i), 5 (changed)')).toBeOnTheScreen();
});

test('a scalar is a chip that announces its change', () => {
  render(<DataDiagrams run={swapRun} stepIndex={1} {...PHONE_AREA} />);
  expect(screen.getByLabelText('i is 0, changed')).toHaveTextContent('i 0');
});

test('a directed edge has a line, an arrowhead and its weight', () => {
  const run = runProgram('graph ← {"A": {"B": 4}, "B": {}}');
  render(<DataDiagrams run={run} stepIndex={0} {...PHONE_AREA} />);
  expect(screen.UNSAFE_getAllByType(Path)).toHaveLength(2);
  expect(screen.getByText('4')).toBeOnTheScreen();
});
