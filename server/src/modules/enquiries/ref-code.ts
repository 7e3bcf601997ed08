import { randomInt } from 'node:crypto';

const REF_CODE_LENGTH = 8;
/** Omits the look-alikes 0/O, 1/I/L, 2/Z, 5/S, 6/G, 8/B and U/V, and vowels, which could spell words. */
const REF_CODE_ALPHABET = '3479CDFHJKMNPQRTWXY';

export function generateRefCode(): string {
  return Array.from({ length: REF_CODE_LENGTH }, () =>
    REF_CODE_ALPHABET.charAt(randomInt(REF_CODE_ALPHABET.length)),
  ).join('');
}
