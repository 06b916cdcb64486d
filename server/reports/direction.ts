import bidiFactory from 'bidi-js';
import type { FontRun } from './fonts';
import { charactersOf } from './line-breaks';
import type { Span } from './line-breaks';

const bidi = bidiFactory();

const MAY_RUN_RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\p{Bidi_Control}]/u;
const OF_A_SCRIPT = /[^\p{Script=Common}\p{Script=Inherited}]/u;

/** Keeps a user's words together, in their own direction, inside a sentence of ours. */
export const isolate = (words: string): string => `\u2068${words}\u2069`;

export interface Direction {
  isRightToLeft: boolean;
  /** A line as it is drawn, from left to right. */
  runsOf(line: Span): FontRun[];
}

/**
 * fontkit shapes a run and, going by its script alone, lays it out from right to left or not. That is wrong
 * for Arabic digits, and for punctuation between Arabic words, so we hand it those in reverse.
 */
function facing(isRightToLeft: boolean, { text, face }: FontRun): FontRun {
  const characters = charactersOf(text).map(
    (character) => (isRightToLeft && bidi.getMirroredCharacter(character)) || character,
  );
  const sample = OF_A_SCRIPT.exec(text)?.[0];
  const fontkitReverses = sample !== undefined && face.font.layout(sample).direction === 'rtl';
  if (fontkitReverses !== isRightToLeft) characters.reverse();
  return { text: characters.join(''), face };
}

/** Unicode's bidirectional algorithm. A paragraph runs in the direction of its first letter. */
export function directionOf(paragraph: string, splitByFont: (text: string) => FontRun[]): Direction {
  if (!MAY_RUN_RIGHT_TO_LEFT.test(paragraph))
    return { isRightToLeft: false, runsOf: ({ start, end }) => splitByFont(paragraph.slice(start, end)) };

  const embedding = bidi.getEmbeddingLevels(paragraph);
  const { levels } = embedding;

  // pdfkit draws the words of a string from left to right, so each word is a run of its own.
  const inOneWord = (a: number, b: number): boolean =>
    Math.abs(a - b) === 1 && levels[a] === levels[b] && paragraph[a] !== ' ' && paragraph[b] !== ' ';

  function runsOf({ start, end }: Span): FontRun[] {
    const order = bidi.getReorderedIndices(paragraph, embedding, start, end - 1).slice(start, end);
    const words: number[][] = [];
    for (const [place, index] of order.entries()) {
      if (inOneWord(order[place - 1] ?? NaN, index)) words.at(-1)?.push(index);
      else words.push([index]);
    }
    return words.flatMap((indices) => {
      const first = Math.min(...indices);
      const isRightToLeft = (levels[first] ?? 0) % 2 === 1;
      const word = paragraph.slice(first, first + indices.length).replace(/\p{Bidi_Control}/gu, '');
      const runs = splitByFont(word).map((run) => facing(isRightToLeft, run));
      return isRightToLeft ? runs.reverse() : runs;
    });
  }

  return { isRightToLeft: embedding.paragraphs[0]?.level === 1, runsOf };
}
