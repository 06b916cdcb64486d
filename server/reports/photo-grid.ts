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

const COLUMNS = 2;
const GAP = 14;
const PICTURE_HEIGHT = 176;
/** About 280 dots an inch at half a page's width. */
const PRINT_EDGE = 960;

const PHOTO_ROW_HEIGHT = PICTURE_HEIGHT + 44;

/** One place in the grid: a photo, or the words that stand in for one. */
export type PhotoCell = ReportPhoto | string;

async function drawCell(
  report: Report,
  media: MediaStore,
  cell: PhotoCell,
  x: number,
  y: number,
): Promise<void> {
  const width = (report.width - GAP) / COLUMNS;
  const line = { width, oneLine: true, size: 8.5, colour: INK.muted };
  const stored = typeof cell === 'string' ? null : await media.read(cell.storage_key);
  report.pdf.rect(x, y, width, PICTURE_HEIGHT).fill(INK.wash);
  if (stored) {
    const picture = await shrinkPhoto(stored, PRINT_EDGE);
    report.pdf.image(picture, x, y, { fit: [width, PICTURE_HEIGHT], align: 'center', valign: 'center' });
  } else {
    const words = typeof cell === 'string' ? cell : 'The file of this photo is missing from the server';
    report.text(words, { ...line, align: 'center' }).draw(x, y + PICTURE_HEIGHT / 2 - 5);
  }
  if (typeof cell === 'string') return;
  const below = y + PICTURE_HEIGHT + 4;
  report.text(cell.caption ?? 'Photo', { ...line, colour: INK.text }).draw(x, below);
  report.text(`Taken ${report.time(cell.taken_at)} · SHA-256:`, { ...line, size: 7 }).draw(x, below + 12);
  report.text(cell.sha256, { size: 5.8, colour: INK.muted, oneLine: true }).draw(x, below + 22);
}

/** Photos two abreast, uncropped, each with the time it was taken and the SHA-256 of its stored file. */
export async function drawPhotos(
  report: Report,
  media: MediaStore,
  cells: readonly PhotoCell[],
): Promise<void> {
  const step = (report.width + GAP) / COLUMNS;
  for (let first = 0; first < cells.length; first += COLUMNS) {
    const top = report.reserve(PHOTO_ROW_HEIGHT);
    for (const [column, cell] of cells.slice(first, first + COLUMNS).entries()) {
      await drawCell(report, media, cell, report.left + column * step, top);
    }
    report.pdf.y = top + PHOTO_ROW_HEIGHT;
  }
}

export async function drawPhotoSection(
  report: Report,
  media: MediaStore,
  title: string,
  cells: PhotoCell[],
): Promise<void> {
  if (cells.length === 0) return;
  report.section(title, PHOTO_ROW_HEIGHT);
  await drawPhotos(report, media, cells);
}

export function notePhotosToCome(report: Report, count: number): void {
  if (count === 0) return;
  const photos = count === 1 ? '1 photo is' : `${count} photos are`;
  report.notice(`${photos} still to come from the phone. A later copy of this document will be complete.`);
}
