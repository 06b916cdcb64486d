import { buffer } from 'node:stream/consumers';
import { createRequire } from 'node:module';
import { DateTime } from 'luxon';
import PDFDocument from 'pdfkit';
import { describeSignOff, SIGNATURE_BOX, signaturePath } from '@yardline/domain/sign-off';
import type { SignOff } from '@yardline/domain/sign-off';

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

const fontFile = (name: string): string =>
  createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`);

/** pdfkit takes seconds to find where a very long word must break, so we insert places to break it. */
const breakable = (text: string): string => text.replace(/\S{24}(?=\S)/gu, '$&\u200B');

export interface ReportHeading {
  organisation: string;
  title: string;
  subtitle: string;
  /** Times are printed in this zone. */
  zone: string;
}

/** A row whose value is null or empty is left out. */
export type Row = readonly [label: string, value: string | null | undefined, colour?: string];

/** An A4 document that is written from top to bottom and breaks its own pages. */
export class Report {
  readonly pdf: PDFKit.PDFDocument;
  readonly left = MARGIN;
  readonly width: number;

  constructor(private readonly heading: ReportHeading) {
    this.pdf = new PDFDocument({
      size: 'A4',
      margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: MARGIN + 14 },
      bufferPages: true,
      font: fontFile('DejaVuSans'),
      lang: 'en',
      info: { Title: `${heading.title}: ${heading.subtitle}`, Author: heading.organisation },
    });
    this.pdf.registerFont('regular', fontFile('DejaVuSans'));
    this.pdf.registerFont('bold', fontFile('DejaVuSans-Bold'));
    this.width = this.pdf.page.width - 2 * MARGIN;
    this.pdf.rect(0, 0, this.pdf.page.width, 8).fill(INK.accent);
    this.pen(10, INK.accent, 'bold').text(heading.organisation).moveDown(0.4);
    this.pen(21, INK.text, 'bold').text(heading.title).moveDown(0.15);
    this.pen(12, INK.muted).text(heading.subtitle).moveDown(0.6);
  }

  pen(size: number, colour: string = INK.text, weight: 'regular' | 'bold' = 'regular'): PDFKit.PDFDocument {
    return this.pdf.font(weight).fontSize(size).fillColor(colour);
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
    this.pen(12.5, INK.text, 'bold').text(title, this.left, this.reserve(22 + keepWith), {
      width: this.width,
    });
    this.pdf.y += 5;
  }

  rows(rows: readonly Row[], left: number = this.left, labelWidth = LABEL_WIDTH): void {
    const right = this.left + this.width;
    const valueBox = { width: right - left - labelWidth };
    for (const [label, text, colour] of rows) {
      if (!text) continue;
      const value = breakable(text);
      const top = this.reserve(Math.min(200, this.pen(9.5).heightOfString(value, valueBox)) + 9);
      const page = this.pdf.page;
      this.pdf.moveTo(left, top).lineTo(right, top).lineWidth(0.5).stroke(INK.rule);
      const labelEnd = this.pen(9.5, INK.muted).text(label, left, top + 4.5, { width: labelWidth - 6 }).y;
      this.pen(9.5, colour).text(value, left + labelWidth, top + 4.5, valueBox);
      this.pdf.y = (page === this.pdf.page ? Math.max(this.pdf.y, labelEnd) : this.pdf.y) + 4.5;
    }
  }

  paragraph(text: string): void {
    this.pen(9.5, INK.muted).text(text, this.left, this.reserve(14), { width: this.width });
    this.pdf.y += 4;
  }

  /** Something that the reader must not miss. */
  notice(text: string): void {
    const box = { width: this.width - 20 };
    const height = this.pen(9.5, INK.text, 'bold').heightOfString(text, box) + 16;
    const top = this.reserve(height);
    this.pdf.roundedRect(this.left, top, this.width, height, 5).fill(INK.warningWash);
    this.pen(9.5, INK.text, 'bold').text(text, this.left + 10, top + 8, box);
    this.pdf.y = top + height + 8;
  }

  signOff(signOff: SignOff | null | undefined): void {
    if (signOff?.outcome === 'signed') {
      const scale = 0.34;
      const [width, height] = [SIGNATURE_BOX.width * scale, SIGNATURE_BOX.height * scale];
      const top = this.reserve(height + 30) + 2;
      this.pdf.roundedRect(this.left, top, width, height, 5).lineWidth(0.5).stroke(INK.rule);
      this.pdf.save().translate(this.left, top).scale(scale).path(signaturePath(signOff.strokes));
      this.pdf.lineWidth(4).lineCap('round').lineJoin('round').stroke(INK.text).restore();
      this.pdf.y = top + height + 5;
    }
    const words = signOff ? describeSignOff(signOff) : 'No signature was asked for';
    this.pen(9.5).text(words, this.left, this.reserve(14), { width: this.width });
    this.pdf.y += 4;
  }

  finish(): Promise<Buffer> {
    const { count } = this.pdf.bufferedPageRange();
    const footer = `${this.heading.subtitle} · Times in ${this.heading.zone}`;
    for (let index = 0; index < count; index++) {
      this.pdf.switchToPage(index);
      const y = this.pdf.page.height - MARGIN + 4;
      this.pen(7.5, INK.muted).text(footer, this.left, y, {
        width: this.width - 80,
        height: 10,
        ellipsis: true,
      });
      this.pdf.text(`Page ${index + 1} of ${count}`, this.left, y, {
        width: this.width,
        height: 10,
        align: 'right',
      });
    }
    this.pdf.end();
    return buffer(this.pdf);
  }
}

export const kilometres = (km: number): string => `${km.toLocaleString('en-GB')} km`;
