/** No VIN holds an I or an O, so whoever typed one meant the digit that it looks like. */
export const withVinDigits = (text: string): string => text.replace(/o/gi, '0').replace(/i/gi, '1');

/**
 * The VIN that a text stands for, if it is one as people really enter them: with the hyphens of a paper, the leading
 * I of an import label's barcode, or letters in place of 0 and 1.
 */
export function correctedVin(text: string): string | null {
  const characters = text.toUpperCase().replace(/[\s\p{Dash}\p{Cf}.*]/gu, '');
  const withoutLabel = characters.length === 18 ? characters.replace(/^I/, '') : characters;
  if (!/^[A-Z0-9]{17}$/.test(withoutLabel) || !/\d/.test(withoutLabel)) return null;
  return withVinDigits(withoutLabel).replaceAll('Q', '0');
}

/** Whether one character is wrong, missing or extra. */
export function isOneCharacterOff(vin: string, typed: string): boolean {
  if (vin === typed || Math.abs(vin.length - typed.length) > 1) return false;
  let at = 0;
  while (vin[at] === typed[at]) at++;
  const restOf = (own: string, other: string): string => own.slice(own.length < other.length ? at : at + 1);
  return restOf(vin, typed) === restOf(typed, vin);
}
