import { buffer } from 'node:stream/consumers';
import { DateTime } from 'luxon';
import PDFDocument from 'pdfkit';
import { describeSignOff, SIGNATURE_BOX, signaturePath } from '@yardline/domain/sign-off';
import type { SignOff } from '@yardline/domain/sign-off';
import { isolate } from './direction';
import { Fonts } from './fonts';
import { TextBlock } from './text';
import type { TextStyle } from './text';

export const INK = {
  text: '#14181F',
  muted: '#566070',
  rule: '#D5D9E0',
  wash: '#F3F4F7',
  accent: '#6B34CF',
  danger: '#B91C1C',
  warningWash: '#FFF4D1',
} as const;

const MARGIN = 44;
const LABEL_WIDTH = 112;
const BODY_SIZE = 9.5;
const LONGEST_WHOLE_ROW = 200;
const LONGEST_WHOLE_TABLE = 600;

export interface ReportHeading {
  organisation: string;
  title: string;
  subtitle: string;
  /** Times are printed in this zone. */
  zone: string;
}

/** A row whose value is null or empty is left out. */
export type Row = readonly [label: string, value: string | null | undefined, colour?: string];

/** Where a photo goes. It is drawn last, when the number of photos says how large each may be. */
export interface PhotoPlace {
  storageKey: string;
  /** The most pixels on its longer side. */
  edge: number;
  page: number;
  x: number;
  y: number;
  width: number;
  height: number;
}

/** An A4 document that is written from top to bottom and breaks its own pages. */
export class Report {
  readonly pdf: PDFKit.PDFDocument;
  readonly left = MARGIN;
  readonly width: number;
  readonly photoPlaces: PhotoPlace[] = [];
  private readonly fonts = new Fonts();

  constructor(private readonly heading: ReportHeading) {
    this.pdf = new PDFDocument({
      size: 'A4',
      margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: MARGIN + 14 },
      bufferPages: true,
      lang: 'en',
      info: { Title: `${heading.title}: ${heading.subtitle}`, Author: heading.organisation },
    });
    this.width = this.pdf.page.width - 2 * MARGIN;
    this.pdf.rect(0, 0, this.pdf.page.width, 8).fill(INK.accent);
    this.write(heading.organisation, { size: 10, colour: INK.accent, weight: 'bold' }, 4.7);
    this.write(heading.title, { size: 21, weight: 'bold' }, 3.7);
    this.write(heading.subtitle, { size: 12, colour: INK.muted }, 8.4);
  }

  /** All text is drawn from here and never by `pdf.text`, which prints boxes and reverses names. */
  text(words: string, style: Partial<TextStyle> = {}): TextBlock {
    return new TextBlock(this.pdf, this.fonts, words, { size: BODY_SIZE, colour: INK.text, ...style });
  }

  private write(words: string, style: Partial<TextStyle>, spaceAfter: number): void {
    this.text(words, { width: this.width, ...style }).draw(this.left, this.pdf.y);
    this.pdf.y += spaceAfter;
  }

  time(moment: string | Date): string {
    const local = DateTime.fromJSDate(new Date(moment), { zone: this.heading.zone }).setLocale('en');
    return local.toFormat('d LLL yyyy, HH:mm');
  }

  /** Starts a new page unless this much height is left, and answers where the next block starts. */
  reserve(height: number): number {
    if (this.pdf.y + height > this.pdf.page.maxY()) this.pdf.addPage();
    return this.pdf.y;
  }

  /** `keepWith` is the height of what follows, so that a title is never the last thing on a page. */
  section(title: string, keepWith = 40): void {
    this.pdf.y += 14;
    this.reserve(22 + keepWith);
    this.write(title, { size: 12.5, weight: 'bold' }, 5);
  }

  /** A titled table that starts a new page rather than split, unless no page could hold it. */
  table(title: string, rows: readonly Row[], keepWith = 0): void {
    const height = this.cells(rows, this.left).reduce((sum, row) => sum + row.height, keepWith);
    this.section(title, height < LONGEST_WHOLE_TABLE ? height : undefined);
    this.rows(rows);
  }

  private cells(
    rows: readonly Row[],
    left: number,
  ): { label: TextBlock; value: TextBlock; height: number }[] {
    return rows.flatMap(([name, words, colour = INK.text]) => {
      if (!words) return [];
      const label = this.text(name, { colour: INK.muted, width: LABEL_WIDTH - 6 });
      const value = this.text(words, { colour, width: this.left + this.width - left - LABEL_WIDTH });
      return [{ label, value, height: Math.max(label.height, value.height) + 9 }];
    });
  }

  rows(rows: readonly Row[], left: number = this.left): void {
    const right = this.left + this.width;
    for (const { label, value, height } of this.cells(rows, left)) {
      const top = this.reserve(Math.min(LONGEST_WHOLE_ROW, height));
      const page = this.pdf.page;
      this.pdf.moveTo(left, top).lineTo(right, top).lineWidth(0.5).stroke(INK.rule);
      label.draw(left, top + 4.5);
      const labelEnd = this.pdf.y;
      value.draw(left + LABEL_WIDTH, top + 4.5);
      this.pdf.y = (page === this.pdf.page ? Math.max(this.pdf.y, labelEnd) : this.pdf.y) + 4.5;
    }
  }

  paragraph(words: string): void {
    this.write(words, { colour: INK.muted }, 4);
  }

  /** Something that the reader must not miss. */
  notice(words: string): void {
    const text = this.text(words, { weight: 'bold', width: this.width - 20 });
    const top = this.reserve(text.height + 16);
    this.pdf.roundedRect(this.left, top, this.width, text.height + 16, 5).fill(INK.warningWash);
    text.draw(this.left + 10, top + 8);
    this.pdf.y += 16;
  }

  signOff(signOff: SignOff | null | undefined): void {
    if (signOff?.outcome === 'signed') {
      const scale = 0.34;
      const [width, height] = [SIGNATURE_BOX.width * scale, SIGNATURE_BOX.height * scale];
      // Beside the signature, where it takes no room from a first page.
      const statement = this.text((signOff.statement ?? '').replace(/\s+/g, ' '), {
        width: this.width - width - 16,
      });
      const blockHeight = Math.max(height, statement.height + 4);
      this.pdf.y += 10;
      const top = this.reserve(blockHeight + 30) + 2;
      statement.draw(this.left + width + 16, top + 4);
      this.pdf.roundedRect(this.left, top, width, height, 5).lineWidth(0.5).stroke(INK.rule);
      this.pdf.save().translate(this.left, top).scale(scale).path(signaturePath(signOff.strokes));
      this.pdf.lineWidth(4).lineCap('round').lineJoin('round').stroke(INK.text).restore();
      this.pdf.y = top + blockHeight + 5;
    }
    const named =
      signOff && 'name' in signOff && signOff.name ? { ...signOff, name: isolate(signOff.name) } : signOff;
    const words = named ? describeSignOff(named) : 'No signature was asked for';
    if (signOff?.outcome === 'signed') this.write(words, {}, 4);
    else this.rows([['Sign-off', words]]);
  }

  finish(): Promise<Buffer> {
    const { count } = this.pdf.bufferedPageRange();
    const small = { size: 7.5, colour: INK.muted, oneLine: true };
    const { subtitle, zone } = this.heading;
    const footer = this.text(`${isolate(subtitle)} · Times in ${zone}`, { ...small, width: this.width - 80 });
    for (let index = 0; index < count; index++) {
      this.pdf.switchToPage(index);
      const y = this.pdf.page.height - MARGIN + 4;
      footer.draw(this.left, y);
      this.text(`Page ${index + 1} of ${count}`, { ...small, width: this.width, align: 'right' }).draw(
        this.left,
        y,
      );
    }
    this.pdf.end();
    return buffer(this.pdf);
  }
}

export const kilometres = (km: number): string => `${km.toLocaleString('en-GB')} km`;
