import { computeChecksum, formatChecksum, parseChecksum } from './checksum';

test('sums timestamps modulo 2^32 without losing precision', () => {
  const records = Array(10_000).fill({ id: 'stack', updatedAt: '2024-05-01T10:00:00.001Z' });
  const expectedSum = (1_714_557_600_001n * 10_000n) % 4_294_967_296n;

  expect(formatChecksum(computeChecksum(records))).toBe(`10000-${expectedSum}`);
});

test('parses a header', () => {
  expect(parseChecksum('120-4294967295')).toEqual({ recordCount: 120, timestampSum: 4294967295 });
});

test.each([undefined, '', '120', 'a-b', '1-2, 1-2'])('returns null for the header %p', header => {
  expect(parseChecksum(header)).toBeNull();
});
