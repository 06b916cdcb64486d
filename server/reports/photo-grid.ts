import { shrinkPhoto } from '../media/images';
import type { MediaStore } from '../media/store';
import { INK } from './report';
import type { Report } from './report';

interface ReportPhoto {
  storage_key: string;
  sha256: string;
  taken_at: string | Date;
  caption?: string;
}

const GAP = 14;
const CAPTION_HEIGHT = 44;

interface Grid {
  columns: number;
  height: number;
  /** A photo's longer side is cut to this many pixels. */
  edge: number;
}

/** About 280 and 240 dots an inch. */
const LARGE: Grid = { columns: 2, height: 176, edge: 960 };
export const SMALL: Grid = { columns: 4, height: 88, edge: 384 };

/** One place in the grid: a photo, or the words that stand in for one. */
export type PhotoCell = ReportPhoto | string;

async function drawCell(
  report: Report,
  media: MediaStore,
  grid: Grid,
  cell: PhotoCell,
  x: number,
  y: number,
): Promise<void> {
  const width = (report.width + GAP) / grid.columns - GAP;
  const line = { width, oneLine: true, size: 8.5, colour: INK.muted };
  const stored = typeof cell === 'string' ? null : await media.read(cell.storage_key);
  report.pdf.rect(x, y, width, grid.height).fill(INK.wash);
  if (stored) {
    const picture = await shrinkPhoto(stored, grid.edge);
    report.pdf.image(picture, x, y, { fit: [width, grid.height], align: 'center', valign: 'center' });
  } else {
    const words = typeof cell === 'string' ? cell : 'The file of this photo is missing from the server';
    report.text(words, { ...line, align: 'center' }).draw(x, y + grid.height / 2 - 5);
  }
  if (typeof cell === 'string') return;
  const below = y + grid.height + 4;
  report.text(cell.caption ?? 'Photo', { ...line, colour: INK.text }).draw(x, below);
  const taken = `Taken ${report.time(cell.taken_at)}`;
  report.text(grid === SMALL ? taken : `${taken} · SHA-256:`, { ...line, size: 7 }).draw(x, below + 12);
  if (grid !== SMALL)
    report.text(cell.sha256, { size: 5.8, colour: INK.muted, oneLine: true }).draw(x, below + 22);
}

/** Photos uncropped, each with the time it was taken. Large ones also have the SHA-256 of the stored file. */
export async function drawPhotos(
  report: Report,
  media: MediaStore,
  cells: readonly PhotoCell[],
  grid: Grid = LARGE,
): Promise<void> {
  const step = (report.width + GAP) / grid.columns;
  for (let first = 0; first < cells.length; first += grid.columns) {
    const top = report.reserve(grid.height + CAPTION_HEIGHT);
    for (const [column, cell] of cells.slice(first, first + grid.columns).entries()) {
      await drawCell(report, media, grid, cell, report.left + column * step, top);
    }
    report.pdf.y = top + grid.height + CAPTION_HEIGHT;
  }
}

export async function drawPhotoSection(
  report: Report,
  media: MediaStore,
  title: string,
  cells: PhotoCell[],
  grid: Grid = LARGE,
): Promise<void> {
  if (cells.length === 0) return;
  report.section(title, grid.height + CAPTION_HEIGHT);
  await drawPhotos(report, media, cells, grid);
}

export function notePhotosToCome(report: Report, count: number): void {
  if (count === 0) return;
  const photos = count === 1 ? '1 photo is' : `${count} photos are`;
  report.notice(`${photos} still to come from the phone. A later copy of this document will be complete.`);
}
