/** How databases and spreadsheets write "no value". */
const NO_VALUE = /^(null|#?n\/a|\\N|[-–—])$/i;
const FORMULA = /^[=+\-@\t\r＝＋－＠]/;

/** Whether text needs a leading apostrophe to stay itself. Text that already starts with one gets another. */
function needsGuard(text: string): boolean {
  const bare = text.replace(/^'+/, '');
  return FORMULA.test(bare) || NO_VALUE.test(bare);
}

/** Keeps a spreadsheet from running text as a formula. `readCell` undoes it. */
export function guardCell(text: string): string {
  return needsGuard(text) ? `'${text}` : text;
}

export function readCell(raw: string): string {
  // Zero-width characters and no-break spaces come along when text is copied from a web page.
  const text = raw
    .replaceAll('\u00A0', ' ')
    .trim()
    .replace(/^[\u200B\u200E\u200F\u2060]|[\u200B\u200E\u200F\u2060]$/g, '');
  if (NO_VALUE.test(text)) return '';
  if (text.startsWith("'") && needsGuard(text)) return text.slice(1);
  // ="0123" is how exports keep a spreadsheet from dropping the zero.
  return /^="([^"]*)"$/.exec(text)?.[1] ?? text;
}
