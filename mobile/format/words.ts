/** A field's name or a status as words: `mileage_km` is "Mileage", and `in_stock` is "In stock". */
export function inWords(key: string): string {
  const words = key.replace(/(_org)?_(id|km)$/, '').replaceAll('_', ' ');
  return words === 'vin' || words === 'eta'
    ? words.toUpperCase()
    : words.charAt(0).toUpperCase() + words.slice(1);
}

/** The facts that are known, on one line. */
export function joined(...parts: (string | number | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
