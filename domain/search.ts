import { correctedVin, withVinDigits } from './vin';

/** What Unicode does not write as a plain letter and an accent. */
const SPELLED_OUT: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ĳ: 'ij',
  ĸ: 'q',
  ŀ: 'l',
  ł: 'l',
  ŉ: "'n",
  ŋ: 'n',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ſ: 's',
  ŧ: 't',
  þ: 'th',
  '’': "'",
};

/** The database's `fold`, for searching with no connection: no case, accents, spaces, dashes or full stops. */
export function fold(words: string): string {
  return words
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u2010-\u2015\s.-]/g, '')
    .replace(/[^ -~]/g, (letter) => SPELLED_OUT[letter] ?? letter);
}

/**
 * A lone letter or digit, which nearly every VIN would hold. It counts only as a word of the vehicle's model, as in
 * "Tesla 3", or up against a word that it was typed beside, as in "AB 123 C".
 */
export interface LoneCharacter {
  character: string;
  /** The character before and after each of those words. */
  pairs: string[];
}

/** What a search looks for, not yet folded. A record must hold all of it, in any order. */
export interface SearchTerms {
  words: string[];
  lone: LoneCharacter[];
}

function searchTerms(phrase: string): SearchTerms {
  const typed = phrase.split(/\s+/).filter((word) => fold(word) !== '');
  const isLone = (word: string): boolean => /^[a-z0-9]$/.test(fold(word));
  if (typed.length > 0 && typed.every(isLone)) return { words: [typed.join('')], lone: [] };
  const lone = typed.flatMap((character, index) => {
    const beside = [typed[index - 1], typed[index + 1]].flatMap((word) => word ?? []);
    const pairs = beside.flatMap((word) => [word + character, character + word]);
    return isLone(character) ? { character, pairs } : [];
  });
  return { words: typed.filter((word) => !isLone(word)), lone };
}

/** In a shorter word, or one without a digit, an O or an I is more likely meant as it was typed. */
const SHORTEST_VIN_PART = 5;
const mayBeVinPart = (word: string): boolean => fold(word).length >= SHORTEST_VIN_PART && /\d/.test(word);

/** The phrase as it was typed, and as a mistyped VIN if it can be one. A record must hold one of these. */
export function searchReadings(phrase: string): SearchTerms[] {
  const asVin =
    correctedVin(phrase) ??
    phrase.replace(/\S+/g, (word) => correctedVin(word) ?? (mayBeVinPart(word) ? withVinDigits(word) : word));
  return (fold(asVin) === fold(phrase) ? [phrase] : [phrase, asVin]).map(searchTerms);
}
