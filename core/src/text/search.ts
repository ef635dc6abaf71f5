/** Lower case without accents or stray spaces, for comparing names. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** Folds each record once, so that a keystroke only compares strings. */
export function createSearch<T>(
  records: readonly T[],
  textOf: (record: T) => readonly (string | null | undefined)[],
): (query: string) => readonly T[] {
  const index = records.map((record) => ({
    record,
    text: fold(textOf(record).join(' ')),
  }));
  return (query) => {
    const words = fold(query).split(' ').filter(Boolean);
    if (words.length === 0) return records;
    return index
      .filter(({ text }) => words.every((word) => text.includes(word)))
      .map(({ record }) => record);
  };
}
