export const MAX_QUERY_LENGTH = 100;

/** Lower-case words without accents, in which İ, I, ı and i are one letter. */
export function searchWords(text) {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/\p{M}/gu, '')
      .replaceAll('ı', 'i')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** Whether each typed word begins one of the words. */
export function beginsWords(typedWords, words) {
  return typedWords.every((typed) => words.some((word) => word.startsWith(typed)));
}
