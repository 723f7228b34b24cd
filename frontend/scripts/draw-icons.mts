// Redraws every icon from assets/horse.svg: npm run icons -w frontend
import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';
import { PALETTES } from '../components/theme/palette';

const { brand, header } = PALETTES.light;

/** `corner` and `horse` are fractions of the width. A null `corner` leaves out the green ground. */
const ICONS = [
  { file: 'assets/icon.png', width: 1024, corner: 0, horse: 0.8 },
  { file: 'assets/adaptive-icon.png', width: 1024, corner: null, horse: 0.56 },
  { file: 'assets/logo.png', width: 360, corner: 0.5, horse: 0.78 },
  { file: 'public/icons/favicon.png', width: 64, corner: 0.22, horse: 0.95 },
  { file: 'public/icons/apple-touch.png', width: 180, corner: 0, horse: 0.8 },
  { file: 'public/icons/192.png', width: 192, corner: 0.22, horse: 0.8 },
  { file: 'public/icons/512.png', width: 512, corner: 0.22, horse: 0.8 },
  { file: 'public/icons/maskable.png', width: 512, corner: 0, horse: 0.68 },
];

async function draw({ file, width, corner, horse }: (typeof ICONS)[number]): Promise<void> {
  const ground = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${width}">
    <linearGradient id="g" x2="1" y2="1"><stop stop-color="${brand}"/><stop offset="1" stop-color="${header}"/></linearGradient>
    ${corner === null ? '' : `<rect width="100%" height="100%" rx="${corner * width}" fill="url(#g)"/>`}
  </svg>`;
  const input = await sharp('assets/horse.svg')
    .resize(Math.round(width * horse))
    .toBuffer();
  await sharp(Buffer.from(ground)).composite([{ input }]).png({ compressionLevel: 9 }).toFile(file);
}

await mkdir('public/icons', { recursive: true });
await Promise.all(ICONS.map(draw));
