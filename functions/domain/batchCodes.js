const BATCH_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const BATCH_CODE_LENGTH = 6;

/** `getRandomInteger(limit)` must return an integer in [0, limit). */
export function generateBatchCode(getRandomInteger) {
  return Array.from(
    { length: BATCH_CODE_LENGTH },
    () => BATCH_CODE_ALPHABET[getRandomInteger(BATCH_CODE_ALPHABET.length)],
  ).join('');
}
