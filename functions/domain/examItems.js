export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 6;

/** Removes the option at `removedIndex`; `correctIndex` follows its option, or becomes null. */
export function removeOption({ options, correctIndex }, removedIndex) {
  const keptIndexes = options.map((_, index) => index).filter((index) => index !== removedIndex);
  const nextCorrectIndex = keptIndexes.indexOf(correctIndex);
  return {
    options: keptIndexes.map((index) => options[index]),
    correctIndex: nextCorrectIndex < 0 ? null : nextCorrectIndex,
  };
}
