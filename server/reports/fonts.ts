import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create } from 'fontkit';
import type { Font } from 'fontkit';

export type Weight = 'regular' | 'bold';

export interface Face {
  /** The font's file, which is also its name in the PDF. */
  file: string;
  font: Font;
  isFallback: boolean;
}

export interface FontRun {
  text: string;
  face: Face;
}

const MAIN_FILES: Record<Weight, string> = {
  regular: 'dejavu-fonts-ttf/ttf/DejaVuSans.ttf',
  bold: 'dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf',
};

/** Noto Sans families for what DejaVu Sans lacks. Its Arabic has no Urdu letters. */
const FALLBACKS = ['arabic', 'devanagari', 'gurmukhi', 'thai', 'sc', 'jp', 'kr'];
/** Chinese and Japanese share characters and draw some differently. Kana shows that a text is Japanese. */
const JAPANESE_FALLBACKS = ['jp', ...FALLBACKS];
const KANA = /[\p{Script=Hiragana}\p{Script=Katakana}]/u;

/** What must come from one font: an Arabic word, whose letters join, or a character with its marks. */
const UNIT = /\p{Script=Arabic}[\p{Script=Arabic}\p{M}\u0640\p{Join_Control}]*|.[\p{M}\p{Join_Control}]*/gsu;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
const LATIN = /^[ -~\u00A0-\u017F]*$/;

const { resolve } = createRequire(import.meta.url);
const openFont = (file: string): Font => create(readFileSync(resolve(file))) as Font;

function remembered<Value>(make: (key: string) => Value): (key: string) => Value {
  const values = new Map<string, Value>();
  return (key) => {
    const value = values.get(key) ?? make(key);
    values.set(key, value);
    return value;
  };
}

const openMain = remembered((file): Face => ({
  file,
  font: openFont(file),
  isFallback: false,
}));
const mainFace = (weight: Weight): Face => openMain(MAIN_FILES[weight]);

function openFallback(file: string): Face {
  // The East Asian fonts open at their thinnest.
  return { file, font: openFont(file).getVariation({ wght: 400 }), isFallback: true };
}

/** Fontsource cuts a family into small files, and lists the characters of each. */
const filesByCodePoint = remembered((family) => {
  const folder = `@fontsource-variable/noto-sans-${family}`;
  const slices: Record<string, string> = JSON.parse(readFileSync(resolve(`${folder}/unicode.json`), 'utf8'));
  const files = new Map<number, string>();
  for (const [slice, ranges] of Object.entries(slices)) {
    const file = `${folder}/files/noto-sans-${family}-${slice.replace(/[[\]]/g, '')}-wght-normal.woff2`;
    for (const range of ranges.replaceAll('U+', '').split(',')) {
      const [first = 0, last = first] = range.split('-').map((hex) => parseInt(hex, 16));
      for (let code = first; code <= last; code++) if (!files.has(code)) files.set(code, file);
    }
  }
  return files;
});

/** The fonts of one document. A fallback file is opened when a character needs it, and goes with the document. */
export class Fonts {
  private readonly fallback = remembered(openFallback);

  /** Splits any part of `paragraph` by the font that can print it. What no font has prints as a box. */
  splitter(paragraph: string, weight: Weight): (text: string) => FontRun[] {
    const families = KANA.test(paragraph) ? JAPANESE_FALLBACKS : FALLBACKS;
    return (text) => {
      if (LATIN.test(text)) return [{ text, face: mainFace(weight) }];
      const runs: FontRun[] = [];
      for (const [unit] of text.matchAll(UNIT)) {
        const face = this.faceFor(unit, weight, families);
        const last = runs.at(-1);
        if (last?.face === face) last.text += unit;
        else runs.push({ text: unit, face });
      }
      return runs;
    };
  }

  private faceFor(unit: string, weight: Weight, families: string[]): Face {
    const codes = Array.from(unit.replace(INVISIBLE, ''), (character) => character.codePointAt(0) ?? 0);
    const covers = ({ font }: Face): boolean => codes.every((code) => font.hasGlyphForCodePoint(code));
    if (covers(mainFace(weight))) return mainFace(weight);
    if (covers(mainFace('regular'))) return mainFace('regular');
    for (const family of families) {
      const file = filesByCodePoint(family).get(codes[0] ?? 0);
      if (file && covers(this.fallback(file))) return this.fallback(file);
    }
    return mainFace(weight);
  }
}
