/** Codes that are also ordinary words in a header, as in "Price all in". */
const NOT_CODES = ['ALL', 'TOP', 'TRY'];

/** How people write a currency, in lower case, and its code. A sign stands for what several share. */
const CURRENCY_WORDS = new Map<string, string>([
  ...Intl.supportedValuesOf('currency')
    .filter((code) => !NOT_CODES.includes(code))
    .map((code) => [code.toLowerCase(), code] as const),
  ...Object.entries({
    EUR: 'euro euros',
    GBP: 'pound pounds sterling',
    CHF: 'fr sfr franken',
    PLN: 'zł',
    USD: 'us$',
    CAD: 'c$ ca$',
    AUD: 'a$ au$',
    NZD: 'nz$',
    $: 'dollar dollars',
    kr: 'kr',
  }).flatMap(([currency, words]) => words.split(' ').map((word) => [word, currency] as const)),
]);

const WORD_OR_SIGN = /(?:us|ca?|au?|nz)?\p{Sc}|\p{L}+/giu;
const AT_AN_END = /^[\p{L}\p{Sc}]{1,8}\.? ?|(?: ?[\p{L}\p{Sc}]{1,8}\.?){1,2}$/gu;

export const isCurrencyWord = (word: string): boolean => CURRENCY_WORDS.has(word);

function currencyNamed(word: string): string | undefined {
  return CURRENCY_WORDS.get(word.toLowerCase()) ?? /\p{Sc}/u.exec(word)?.[0];
}

/** The currency that a header or cell names: its code, or else its sign. */
export function currencyIn(text: string): string | undefined {
  const words = text
    .slice(0, 200)
    .normalize('NFKC')
    .replace(/([a-z])([A-Z]{3})/g, '$1 $2')
    .match(WORD_OR_SIGN);
  const named = words?.flatMap((word) => currencyNamed(word) ?? []) ?? [];
  return named.find((currency) => currency.length === 3) ?? named[0];
}

/** An amount without the currency before or after it. Any other word stays. */
export function withoutCurrency(amount: string): string {
  return amount.replace(AT_AN_END, (end) => (end.match(WORD_OR_SIGN)?.every(currencyNamed) ? '' : end));
}

const signs = new Map<string, string | undefined>();

function signOf(currency: string): string | undefined {
  if (currency.length === 3 && !signs.has(currency)) {
    const format = new Intl.NumberFormat('en', {
      style: 'currency',
      currency,
      currencyDisplay: 'narrowSymbol',
    });
    signs.set(currency, format.formatToParts(1).find(({ type }) => type === 'currency')?.value);
  }
  return signs.get(currency);
}

/** "$" may be USD or CAD, but USD is not CAD. */
export const isSameCurrency = (a: string, b: string): boolean =>
  a === b || signOf(a) === b || signOf(b) === a;
