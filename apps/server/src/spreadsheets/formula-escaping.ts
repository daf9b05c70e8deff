/** Leading apostrophes are part of the match, so that `unescapeFormula` is the exact inverse. */
const FORMULA_PATTERN = /^'*[=+\-@\t\r＝＋－＠]/;
const NEGATIVE_NUMBER_PATTERN = /^-\d+(\.\d+)?$/;

/** Prefixes an apostrophe to text that a spreadsheet application would evaluate. */
export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) && !NEGATIVE_NUMBER_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
