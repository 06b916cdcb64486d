import { getDocumentProxy, getResolvedPDFJS } from 'unpdf';
import { describe, expect, it } from 'vitest';
import { addPhoto, inspectionOf } from '../testing/inspections';
import { useServer } from '../testing/use-server';

const server = await useServer();
const { admin, addVehicle } = await server.addCompany();

// pdf.js needs this to read a font, and Node has it from version 21.
ArrayBuffer.prototype.transferToFixedLength ??= function (length) {
  return this.slice(0, length);
};

const NO_GLYPH = '□';

/** Each line as the eye sees it from left to right. Text extraction would put the words in order itself. */
async function printedLines(bytes: Buffer): Promise<string[]> {
  const { OPS } = await getResolvedPDFJS();
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const lines: string[] = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const { fnArray, argsArray } = await (await pdf.getPage(number)).getOperatorList();
    let baseline = NaN;
    for (const [index, operator] of fnArray.entries()) {
      if (operator === OPS.setTextMatrix) {
        const y = argsArray[index][0][5];
        if (!(Math.abs(y - baseline) < 6)) lines.push('');
        baseline = y;
      }
      if (operator !== OPS.showText) continue;
      const glyphs = argsArray[index][0].filter((glyph) => typeof glyph !== 'number');
      lines[lines.length - 1] += glyphs.map((g) => (g.originalCharCode ? g.unicode : NO_GLYPH)).join('');
    }
  }
  return lines;
}

async function reportOf(fields, vehicle?) {
  const car = await addVehicle(vehicle);
  const photo = await addPhoto(admin, car.id);
  const saved = await admin.post('/inspections', inspectionOf(car.id, { photo_ids: [photo.id], ...fields }));
  const bytes: Buffer = await admin.get(`/inspections/${saved.id}/report`);
  return { bytes, lines: await printedLines(bytes) };
}

const signedBy = (name) => ({ signature: { outcome: 'signed', name, strokes: [[[5, 5]]] } });
const noting = (...notes) => ({
  damages: notes.map((note) => ({ panel: 'roof', kind: 'dent', size: 'small', note })),
});
const backwards = (text: string) => [...text].reverse().join('');
const containing = (text: string) => expect.arrayContaining([expect.stringContaining(text)]);

describe('right-to-left text', () => {
  it.each(['محمد بن سعيد', 'דוד בן גוריון'])('%s has its first word at the right', async (name) => {
    expect((await reportOf(signedBy(name))).lines).toEqual(containing(`Signed by ${backwards(name)}`));
  });

  it('leaves our own sentence and the footer running from the left', async () => {
    const { lines } = await reportOf(
      { signature: { outcome: 'refused', name: 'דוד כהן' } },
      { plate: 'אב12', make: 'קיה', model: 'נירו' },
    );
    const subtitle = `${backwards('קיה נירו')} · 12${backwards('אב')}`;
    expect(lines).toEqual(containing(`${backwards('דוד כהן')} refused to sign`));
    expect(lines).toEqual(containing(`${subtitle} · Times in`));
  });

  it('keeps Latin words and digits of either kind in their own order, and turns brackets', async () => {
    const { lines } = await reportOf(noting('רכב Kia Niro באורך 25 (חדש).', 'رقم ١٢٣ و 456'));
    expect(lines).toContain(`.(${backwards('חדש')}) 25 ${backwards('באורך')} Kia Niro ${backwards('רכב')}`);
    expect(lines).toContain(`456 و ١٢٣ ${backwards('رقم')}`);
  });

  it('wraps with the first words on the first line', async () => {
    const words = Array.from({ length: 40 }, (_, index) => `דלת ${index}`);
    const lines = (await reportOf(noting(words.join(' ')))).lines.filter((line) => line.includes('תלד'));
    expect(lines.length).toBeGreaterThan(2);
    const numbers = lines.flatMap((line) => line.match(/\d+/g)!.reverse().map(Number));
    expect(numbers).toEqual([...words.keys()]);
  });
});

describe('fonts', () => {
  it.each(['王小明 陳大文', '髙橋さくら', '김민준', 'कमल नयन', 'ਅਮਨ ਕਮਲ', 'สมชาย'])(
    'print %s',
    async (name) => {
      const { lines } = await reportOf(signedBy(name), { make: name });
      expect(lines).toEqual(containing(`Signed by ${name}`));
      expect(lines.join()).not.toContain(NO_GLYPH);
    },
  );

  it('have the joined letters and marks of Hindi, Punjabi, Thai and Urdu', async () => {
    const { lines } = await reportOf(noting('प्रिया शर्मा', 'ਗੁਰਪ੍ਰੀਤ ਸਿੰਘ', 'น้ำใจดี', 'ٹھیک ہے'));
    expect(lines.join()).not.toContain(NO_GLYPH);
  });

  it('print a box for what none of them has, and the rest of the line as typed', async () => {
    expect((await reportOf(noting('Car 🚗 here'))).lines).toContain(`Car ${NO_GLYPH} here`);
  });

  it('are embedded only when the text needs them', async () => {
    expect((await reportOf(signedBy('Żaneta Ελένη'))).bytes.includes('NotoSans')).toBe(false);
    expect((await reportOf(signedBy('王小明'))).bytes.includes('NotoSans')).toBe(true);
  });
});

describe('text without spaces', () => {
  it('fills its lines and loses no character, across pages', async () => {
    const notes = Array.from({ length: 12 }, (_, index) => `q${index}`.repeat(500).slice(0, 1000));
    const lines = (await reportOf(noting(...notes))).lines.filter((line) => /^[q\d]+$/.test(line));
    expect(lines.join('')).toContain(notes.join(''));
    expect(Math.max(...lines.map((line) => line.length))).toBeLessThan(90);
  });

  it('breaks Thai between words', async () => {
    const lines = (await reportOf(noting('กระจก'.repeat(60)))).lines.filter((line) => line.includes('ก'));
    expect(lines.length).toBeGreaterThan(1);
    for (const line of lines) expect(line).toMatch(/^(กระจก)+$/);
  });
});
