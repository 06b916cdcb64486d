import { directionOf } from './direction';
import type { Face, FontRun, Fonts, Weight } from './fonts';
import { breakLines } from './line-breaks';

export interface TextStyle {
  size: number;
  colour: string;
  weight?: Weight;
  /** Lines wrap at this width. */
  width?: number;
  align?: 'left' | 'center' | 'right';
  /** What does not fit on one line gives way to an ellipsis. */
  oneLine?: boolean;
}

interface Line {
  runs: (FontRun & { width: number })[];
  width: number;
  indent: number;
  height: number;
}

/** In font sizes. The marks above and below Indic and Thai letters need more room than Latin. */
const LINE_HEIGHT = { main: 1.164, fallback: 1.4 };
const BELOW_BASELINE = 0.236;
/** The fallback fonts have one weight, and an outline of this many font sizes makes them bold. */
const BOLD_OUTLINE = 0.035;
const PARAGRAPH_END = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;

const sum = (numbers: number[]): number => numbers.reduce((total, number) => total + number, 0);

/** Text in any script, laid out in lines. pdfkit's own wrapping knows one font and one direction. */
export class TextBlock {
  readonly width: number;
  readonly height: number;
  private readonly lines: Line[];

  constructor(
    private readonly pdf: PDFKit.PDFDocument,
    private readonly fonts: Fonts,
    text: string,
    private readonly style: TextStyle,
  ) {
    const paragraphs = text
      .normalize()
      .split(PARAGRAPH_END)
      .map((paragraph) => paragraph.replace(/\p{Control}/gu, ' '));
    this.lines = style.oneLine
      ? this.layOut(this.shorten(paragraphs.join(' ')), Infinity)
      : paragraphs.flatMap((paragraph) => this.layOut(paragraph, style.width ?? Infinity));
    this.width = Math.max(...this.lines.map((line) => line.width));
    this.height = sum(this.lines.map((line) => line.height));
  }

  /** Goes on to a new page where this one is full, and leaves `pdf.y` below the last line. */
  draw(left: number, top: number): void {
    const { pdf, style } = this;
    let y = top;
    for (const line of this.lines) {
      // A single line may stand in the margin, as the footer does.
      if (!style.oneLine && y + line.height > pdf.page.maxY()) y = pdf.addPage().y;
      const spare = (style.width ?? line.width) - line.width;
      let x = left + { left: line.indent, center: spare / 2, right: spare }[style.align ?? 'left'];
      const baseline = y + (line.height + style.size * LINE_HEIGHT.main) / 2 - style.size * BELOW_BASELINE;
      pdf.fillColor(style.colour);
      for (const run of line.runs) {
        this.drawRun(run, x, baseline);
        x += run.width;
      }
      y += line.height;
    }
    pdf.x = left;
    pdf.y = y;
  }

  private drawRun({ text, face }: FontRun, x: number, baseline: number): void {
    const { size, colour, weight } = this.style;
    const stroke = weight === 'bold' && face.isFallback;
    if (stroke) this.pdf.strokeColor(colour).lineWidth(size * BOLD_OUTLINE);
    this.pen(face).text(text, x, baseline, { lineBreak: false, baseline: 'alphabetic', fill: true, stroke });
  }

  private pen({ file, font }: Face): PDFKit.PDFDocument {
    // pdfkit takes a font that fontkit has opened, which its types do not say yet.
    return this.pdf.registerFont(file, font as unknown as Buffer).font(file, this.style.size);
  }

  private measure(runs: FontRun[]): Line['runs'] {
    return runs.map((run) => ({ ...run, width: this.pen(run.face).widthOfString(run.text) }));
  }

  private measurer(paragraph: string): (text: string) => number {
    const splitByFont = this.fonts.splitter(paragraph, this.style.weight ?? 'regular');
    const known = new Map<string, number>();
    return (text) => {
      const width = known.get(text) ?? sum(this.measure(splitByFont(text)).map((run) => run.width));
      known.set(text, width);
      return width;
    };
  }

  private shorten(paragraph: string): string {
    const { width = Infinity } = this.style;
    const widthOf = this.measurer(paragraph);
    if (breakLines(paragraph, width, widthOf).length === 1) return paragraph;
    const [first] = breakLines(paragraph, width - widthOf('…'), widthOf);
    return `${paragraph.slice(0, first?.end)}…`;
  }

  private layOut(paragraph: string, width: number): Line[] {
    const { size, weight = 'regular' } = this.style;
    const direction = directionOf(paragraph, this.fonts.splitter(paragraph, weight));
    const lines = breakLines(paragraph, width, this.measurer(paragraph)).map((span) => {
      const runs = this.measure(direction.runsOf(span));
      const height = size * LINE_HEIGHT[runs.some(({ face }) => face.isFallback) ? 'fallback' : 'main'];
      return { runs, height, width: sum(runs.map((run) => run.width)) };
    });
    // Right-to-left lines start under each other, at the right.
    const widest = Math.max(...lines.map((line) => line.width));
    return lines.map((line) => ({ ...line, indent: direction.isRightToLeft ? widest - line.width : 0 }));
  }
}
