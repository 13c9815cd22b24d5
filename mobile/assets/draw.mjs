// Draws the app's icon, and the bare mark that the splash screen and Android use. Run: node mobile/assets/draw.mjs
import { Buffer } from 'node:buffer';
import { fileURLToPath, URL } from 'node:url';
import sharp from 'sharp';

const ticket = (scale) => `
  <mask id="cut" maskUnits="userSpaceOnUse" x="-400" y="-400" width="800" height="800">
    <rect x="-330" y="-200" width="660" height="400" rx="64" fill="#fff"/>
    <circle cx="150" cy="-200" r="48"/><circle cx="150" cy="200" r="48"/>
    <g fill="none" stroke="#000" stroke-linecap="round" stroke-linejoin="round">
      <path d="M150 -102V110" stroke-width="20" stroke-dasharray="22 38"/>
      <path d="M-205 5l78 78L28 -78" stroke-width="58"/>
    </g>
  </mask>
  <g transform="translate(512 512) rotate(-14) scale(${scale})">
    <rect x="-400" y="-400" width="800" height="800" fill="#fff" mask="url(#cut)"/>
  </g>`;

const ground = `
  <linearGradient id="ground" x2="1" y2="1"><stop stop-color="#047857"/><stop offset="1" stop-color="#10B981"/></linearGradient>
  <rect width="1024" height="1024" fill="url(#ground)"/>`;

async function draw(name, shapes) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${shapes}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(name, import.meta.url)));
}

await draw('icon.png', ground + ticket(1.05));
// Android crops an adaptive icon to the middle 61%.
await draw('mark.png', ticket(0.8));
