import type { RecordVersion } from './contentApi';

const CHECKSUM_MODULUS = 2 ** 32;
const CHECKSUM_PATTERN = /^(\d{1,10})-(\d{1,10})$/;

export interface Checksum {
  recordCount: number;
  /** The sum of `updatedAt` in epoch milliseconds, modulo 2^32. */
  timestampSum: number;
}

export function computeChecksum(records: readonly RecordVersion[]): Checksum {
  const timestampSum = records.reduce(
    (sum, record) => (sum + Date.parse(record.updatedAt)) % CHECKSUM_MODULUS,
    0
  );
  return { recordCount: records.length, timestampSum };
}

export function subtractChecksums(left: Checksum, right: Checksum): Checksum {
  return {
    recordCount: left.recordCount - right.recordCount,
    timestampSum: (left.timestampSum - right.timestampSum + CHECKSUM_MODULUS) % CHECKSUM_MODULUS,
  };
}

export function formatChecksum({ recordCount, timestampSum }: Checksum): string {
  return `${recordCount}-${timestampSum}`;
}

/** Returns null unless `header` has the form `<count>-<sum>`. */
export function parseChecksum(header: string | undefined): Checksum | null {
  const match = header?.match(CHECKSUM_PATTERN);
  return match ? { recordCount: Number(match[1]), timestampSum: Number(match[2]) } : null;
}
