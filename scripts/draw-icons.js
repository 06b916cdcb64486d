// Draws the app's icons and splash from mobile/assets/mark.svg. Run it after changing that file.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const SLATE = '#14181F';
const inApp = (name) => fileURLToPath(new URL(`../mobile/${name}`, import.meta.url));

async function draw(name, edge, markShare, ground) {
  const mark = await sharp(inApp('assets/mark.svg'), { density: 144 })
    .resize(Math.round(edge * markShare))
    .toBuffer();
  const canvas = { width: edge, height: edge, channels: 4, background: ground ?? 'transparent' };
  const drawn = sharp({ create: canvas }).composite([{ input: mark }]);
  // The App Store refuses an icon with an alpha channel.
  await (ground ? drawn.removeAlpha() : drawn).png({ compressionLevel: 9 }).toFile(inApp(name));
}

await draw('assets/icon.png', 1024, 0.72, SLATE);
// Android crops this one to a shape of its own.
await draw('assets/adaptive-icon.png', 1024, 0.5);
await draw('assets/splash.png', 512, 1);
await draw('assets/favicon.png', 96, 0.9, SLATE);
await draw('public/icons/180.png', 180, 0.72, SLATE);
await draw('public/icons/192.png', 192, 0.72, SLATE);
await draw('public/icons/512.png', 512, 0.72, SLATE);
// A launcher may crop this one to a circle of 80% of its width.
await draw('public/icons/maskable.png', 512, 0.6, SLATE);
