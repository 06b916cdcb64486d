// Draws the app's icons and splash from mobile/assets/mark.svg. Run it after changing that file.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const SLATE = '#14181F';
const asset = (name) => fileURLToPath(new URL(`../mobile/assets/${name}`, import.meta.url));

async function draw(name, edge, markShare, ground) {
  const mark = await sharp(asset('mark.svg'), { density: 144 })
    .resize(Math.round(edge * markShare))
    .toBuffer();
  const canvas = { width: edge, height: edge, channels: 4, background: ground ?? 'transparent' };
  const drawn = sharp({ create: canvas }).composite([{ input: mark }]);
  // The App Store refuses an icon with an alpha channel.
  await (ground ? drawn.removeAlpha() : drawn).png({ compressionLevel: 9 }).toFile(asset(name));
}

await draw('icon.png', 1024, 0.72, SLATE);
// Android crops this one to a shape of its own.
await draw('adaptive-icon.png', 1024, 0.5);
await draw('splash.png', 512, 1);
await draw('favicon.png', 96, 0.9, SLATE);
