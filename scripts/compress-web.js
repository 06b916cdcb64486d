// Compresses the web app once, as hard as possible, so that the server never has to.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { ROOT } from './run.js';

const web = join(ROOT, 'dist/web');
const names = (await readdir(web, { recursive: true })).filter((name) =>
  /\.(js|css|html|ttf|svg|ico|webmanifest)$/.test(name),
);

await Promise.all(
  names.map(async (name) => {
    const file = join(web, name);
    const bytes = await readFile(file);
    await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
    await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
  }),
);
