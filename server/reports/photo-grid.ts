import { LIMITS } from '@yardline/domain/limits';
import { INK } from './report';
import type { PhotoPlace, Report } from './report';

interface ReportPhoto {
  storage_key: string;
  sha256: string;
  taken_at: string | Date;
  caption?: string;
}

const GAP = 14;
const CAPTION_HEIGHT = 44;
const LINE = { oneLine: true, size: 8.5, colour: INK.muted };
/** The rest is for text and fonts. */
const PHOTOS_SHARE_OF_FILE = 0.9;

/** A stored photo as a JPEG within both limits, or null if its file is missing. */
export type ReadPicture = (key: string, edge: number, mostBytes: number) => Promise<Uint8Array | null>;

type Box = Pick<PhotoPlace, 'x' | 'y' | 'width' | 'height'>;

interface Grid {
  columns: number;
  height: number;
  /** A photo's longer side is cut to this many pixels. */
  edge: number;
}

/** Finer than a print needs, so that a reader can zoom in on a scratch. */
const LARGE: Grid = { columns: 2, height: 176, edge: 960 };
export const SMALL: Grid = { columns: 4, height: 88, edge: 640 };

/** One place in the grid: a photo, or the words that stand in for one. */
export type PhotoCell = ReportPhoto | string;

function drawStandIn(report: Report, words: string, { x, y, width, height }: Box): void {
  report.text(words, { ...LINE, width, align: 'center' }).draw(x, y + height / 2 - 5);
}

function drawCell(report: Report, grid: Grid, cell: PhotoCell, x: number, y: number): void {
  const box = { x, y, width: (report.width + GAP) / grid.columns - GAP, height: grid.height };
  const line = { ...LINE, width: box.width };
  report.pdf.rect(x, y, box.width, box.height).fill(INK.wash);
  if (typeof cell === 'string') return drawStandIn(report, cell, box);
  const page = report.pdf.bufferedPageRange().count - 1;
  report.photoPlaces.push({ ...box, page, storageKey: cell.storage_key, edge: grid.edge });
  const below = y + grid.height + 4;
  report.text(cell.caption ?? 'Photo', { ...line, colour: INK.text }).draw(x, below);
  const taken = `Taken ${report.time(cell.taken_at)}`;
  report.text(grid === SMALL ? taken : `${taken} · SHA-256:`, { ...line, size: 7 }).draw(x, below + 12);
  if (grid !== SMALL)
    report.text(cell.sha256, { size: 5.8, colour: INK.muted, oneLine: true }).draw(x, below + 22);
}

/** Photos uncropped, each with the time it was taken. Large ones also have the SHA-256 of the stored file. */
export function drawPhotoSection(
  report: Report,
  title: string,
  cells: PhotoCell[],
  grid: Grid = LARGE,
): void {
  if (cells.length === 0) return;
  const [step, height] = [(report.width + GAP) / grid.columns, grid.height + CAPTION_HEIGHT];
  report.section(title, height);
  for (let first = 0; first < cells.length; first += grid.columns) {
    const top = report.reserve(height);
    for (const [column, cell] of cells.slice(first, first + grid.columns).entries()) {
      drawCell(report, grid, cell, report.left + column * step, top);
    }
    report.pdf.y = top + height;
  }
}

export function notePhotosToCome(report: Report, count: number): void {
  if (count === 0) return;
  const photos = count === 1 ? '1 photo is' : `${count} photos are`;
  report.notice(`${photos} still to come from the phone. A later copy of this document will be complete.`);
}

/** The photos share the file's size, and what one leaves over goes to the next. A repeated one is stored once. */
export async function fillPhotoPlaces(report: Report, read: ReadPicture): Promise<void> {
  const { pdf, photoPlaces } = report;
  const keys = [...new Set(photoPlaces.map(({ storageKey }) => storageKey))];
  let bytesLeft = LIMITS.reportBytes * PHOTOS_SHARE_OF_FILE;
  for (const [index, key] of keys.entries()) {
    const places = photoPlaces.filter(({ storageKey }) => storageKey === key);
    const edge = Math.max(...places.map((place) => place.edge));
    const jpeg = await read(key, edge, bytesLeft / (keys.length - index));
    bytesLeft -= jpeg?.length ?? 0;
    // pdfkit knows a picture again only when it is given as text.
    const picture = jpeg && `data:image/jpeg;base64,${Buffer.from(jpeg).toString('base64')}`;
    for (const { page, ...box } of places) {
      pdf.switchToPage(page);
      if (!picture) drawStandIn(report, 'The file of this photo is missing from the server', box);
      else
        pdf.image(picture, box.x, box.y, { fit: [box.width, box.height], align: 'center', valign: 'center' });
    }
  }
}
