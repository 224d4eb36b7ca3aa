import { formatByteCount } from './formatByteCount';
import { formatElapsedTime } from './formatElapsedTime';

it.each([
  [-5000, 'just now'],
  [59_999, 'just now'],
  [60_000, '1 minute ago'],
  [7_200_000, '2 hours ago'],
  [86_400_000, '1 day ago'],
  [400 * 86_400_000, '1 year ago'],
])('formats %i elapsed milliseconds as %j', (elapsedMs, expectedText) => {
  expect(formatElapsedTime(elapsedMs)).toBe(expectedText);
});

it.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [612_000, '612 KB'],
  [999_999, '1.0 MB'],
  [5_640_000, '5.6 MB'],
])('formats %i bytes as %j', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});
