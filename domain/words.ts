/** "a, b and c". Past `most`, the rest is "and more". */
export function listInWords(items: readonly string[], most = items.length): string {
  const named = items.length > most ? [...items.slice(0, most), 'more'] : items;
  return [named.slice(0, -1).join(', '), named.at(-1)].filter(Boolean).join(' and ');
}
