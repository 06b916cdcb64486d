const MARK = 0xff;
const [START_OF_SCAN, END_OF_IMAGE, COMMENT] = [0xda, 0xd9, 0xfe];
/** The frames that every browser reads, the two kinds of table, the restart interval and the scan. */
const OF_THE_PICTURE = [0xc0, 0xc1, 0xc2, 0xc4, 0xdb, 0xdd, START_OF_SCAN];
/** The only notes that say how to read the colours, by marker. Others that begin with "Adobe" can name a place. */
const OF_THE_COLOURS: Record<number, RegExp> = { 0xe0: /^JFIF\0/, 0xe2: /^ICC_PROFILE\0/, 0xee: /^Adobe/ };

const isNote = (marker: number): boolean => (marker >= 0xe0 && marker <= 0xef) || marker === COMMENT;
/** Within a scan, 0xFF is followed by a zero or by a restart marker. */
const continuesScan = (byte = MARK): boolean => byte === 0 || (byte >= 0xd0 && byte <= 0xd7);

function endOfScan(jpeg: Buffer, start: number): number {
  let at = jpeg.indexOf(MARK, start);
  while (at >= 0 && continuesScan(jpeg[at + 1])) at = jpeg.indexOf(MARK, at + 2);
  return at;
}

/**
 * The same picture, bit for bit, without Exif, XMP, comments or whatever follows its end. Sharp can drop those only
 * by encoding the picture again. Undefined for a file that is laid out in any unusual way.
 */
export function withoutMetadata(jpeg: Buffer): Buffer | undefined {
  const kept = [jpeg.subarray(0, 2)];
  for (let at = 2; jpeg[at] === MARK;) {
    const marker = jpeg[at + 1] ?? 0;
    if (marker === END_OF_IMAGE) return Buffer.concat([...kept, jpeg.subarray(at, at + 2)]);
    if (at + 4 > jpeg.length || !(isNote(marker) || OF_THE_PICTURE.includes(marker))) break;
    const afterHeader = at + 2 + jpeg.readUInt16BE(at + 2);
    const end = marker === START_OF_SCAN ? endOfScan(jpeg, afterHeader) : afterHeader;
    const name = jpeg.toString('latin1', at + 4, at + 16);
    if (!isNote(marker) || OF_THE_COLOURS[marker]?.test(name)) kept.push(jpeg.subarray(at, end));
    at = end;
  }
  return undefined;
}
