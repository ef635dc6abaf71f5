const NEEDS_GUARD = /^'*[\s=+\-@＝＋－＠]/;

/** A leading apostrophe keeps a spreadsheet from running text as a formula. */
export const guardText = (text: string): string =>
  NEEDS_GUARD.test(text) ? `'${text}` : text;

export const unguardText = (text: string): string =>
  text.startsWith("'") && NEEDS_GUARD.test(text) ? text.slice(1) : text;
