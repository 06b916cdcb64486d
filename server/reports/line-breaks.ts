import { LineBreaker } from 'linebreak';

/** A part of a paragraph, from `start` up to but not including `end`. */
export interface Span {
  start: number;
  end: number;
}

const WITH_MARKS = /.[\p{M}\p{Join_Control}]*/gsu;
const SHORTENED = /(?<=^|\s)…$/;
const THAI = /\p{Script=Thai}/u;
const thaiWords = new Intl.Segmenter('th', { granularity: 'word' });
/** No line holds a word of more characters, so it is not shaped just to be measured. */
const LONGEST_WORD = 200;

/** Each character with the marks that belong to it. */
export const charactersOf = (text: string): string[] => text.match(WITH_MARKS) ?? [];

/** The pieces between which a line may break, each with the spaces after it. */
function* wordsOf(paragraph: string): Generator<string> {
  let ellipsis = '';
  for (const piece of new LineBreaker(paragraph)) {
    const substring = ellipsis + piece.substring;
    // A shortened VIN starts with an ellipsis, which Unicode's rules would leave on the line above.
    ellipsis = SHORTENED.exec(substring)?.[0] ?? '';
    const word = substring.slice(0, substring.length - ellipsis.length);
    // Thai has no spaces between words, so finding them takes a dictionary.
    if (THAI.test(word)) for (const { segment } of thaiWords.segment(word)) yield segment;
    else yield word;
  }
  yield ellipsis;
}

/** Fills lines word by word. A word that is wider than a line breaks where the line ends. */
export function breakLines(paragraph: string, width: number, widthOf: (text: string) => number): Span[] {
  const lines: Span[] = [];
  let line = { start: 0, end: 0 };
  let position = 0;
  let used = 0;

  function add(piece: string): void {
    const visible = piece.trimEnd();
    if (visible) {
      if (used > 0 && used + widthOf(visible) > width) {
        lines.push(line);
        line = { start: position, end: position };
        used = 0;
      }
      line.end = position + visible.length;
    }
    position += piece.length;
    used += widthOf(piece);
  }

  for (const word of wordsOf(paragraph)) {
    if (word.length <= LONGEST_WORD && widthOf(word.trimEnd()) <= width) add(word);
    else charactersOf(word).forEach(add);
  }
  return [...lines, line];
}
