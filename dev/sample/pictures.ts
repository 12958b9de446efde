import { LOTUS } from '@/constants/lotus';
import sharp from 'sharp';

interface Palette {
  body: string;
  cap: string;
}

/** Each stands on y = 500 of a 600 px square. `labelY` is the top of its label. */
const PACKAGING_SHAPES = {
  tube: {
    labelY: 190,
    draw: ({ body, cap }: Palette) => `
      <rect x="250" y="430" width="100" height="70" rx="10" fill="${cap}"/>
      <path d="M205 112 H395 L358 436 H242 Z" fill="${body}"/>
      <rect x="203" y="96" width="194" height="22" rx="4" fill="${cap}"/>`,
  },
  bottle: {
    labelY: 270,
    draw: ({ body, cap }: Palette) => `
      <rect x="258" y="92" width="84" height="80" rx="10" fill="${cap}"/>
      <rect x="218" y="164" width="164" height="336" rx="42" fill="${body}"/>`,
  },
  dropper: {
    labelY: 325,
    draw: ({ body, cap }: Palette) => `
      <rect x="276" y="104" width="48" height="110" rx="24" fill="white"/>
      <rect x="256" y="194" width="88" height="76" rx="8" fill="${cap}"/>
      <rect x="214" y="262" width="172" height="238" rx="38" fill="${body}"/>`,
  },
  jar: {
    labelY: 330,
    draw: ({ body, cap }: Palette) => `
      <rect x="160" y="280" width="280" height="220" rx="40" fill="${body}"/>
      <rect x="150" y="220" width="300" height="84" rx="18" fill="${cap}"/>`,
  },
  pump: {
    labelY: 290,
    draw: ({ body, cap }: Palette) => `
      <path d="M222 92 H328 V122 H312 V166 H336 V210 H264 V166 H288 V122 H244 L222 114 Z" fill="${cap}"/>
      <rect x="206" y="202" width="188" height="298" rx="46" fill="${body}"/>`,
  },
};

export type Packaging = keyof typeof PACKAGING_SHAPES;

function drawLotus(transform: string, fill: string, opacity: number): string {
  const petals = LOTUS.petals.map((petal) => `<path d="${LOTUS.petalPath}" transform="${petal.transform}"/>`);
  return `<g transform="${transform}" fill="${fill}" fill-opacity="${opacity}">${petals.join('')}</g>`;
}

function renderJpeg(width: number, height: number, content: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
}

export function drawProductPicture(packaging: Packaging, hue: number): Promise<Buffer> {
  const { draw, labelY } = PACKAGING_SHAPES[packaging];
  const cap = `hsl(${hue}, 42%, 26%)`;
  return renderJpeg(
    600,
    600,
    `
    <linearGradient id="body">
      <stop offset="0" stop-color="hsl(${hue}, 55%, 56%)"/>
      <stop offset="0.25" stop-color="hsl(${hue}, 65%, 68%)"/>
      <stop offset="1" stop-color="hsl(${hue}, 52%, 46%)"/>
    </linearGradient>
    <rect width="600" height="600" fill="hsl(${hue}, 48%, 88%)"/>
    <circle cx="300" cy="290" r="225" fill="hsl(${hue}, 60%, 93%)"/>
    <rect y="470" width="600" height="130" fill="hsl(${hue}, 38%, 80%)"/>
    <ellipse cx="312" cy="500" rx="150" ry="14" fill="${cap}" fill-opacity="0.18"/>
    ${draw({ body: 'url(#body)', cap })}
    <rect x="246" y="${labelY}" width="108" height="128" rx="10" fill="white" fill-opacity="0.94"/>
    ${drawLotus(`translate(300 ${labelY + 70}) scale(0.62)`, cap, 0.6)}
    <path d="M268 ${labelY + 90} h64 M280 ${labelY + 106} h40" stroke="${cap}" stroke-width="6" stroke-linecap="round"/>`,
  );
}

export function drawBanner(hue: number): Promise<Buffer> {
  return renderJpeg(
    960,
    540,
    `
    <linearGradient id="sky" x2="1" y2="1">
      <stop offset="0" stop-color="hsl(${hue}, 60%, 30%)"/>
      <stop offset="1" stop-color="hsl(${hue + 30}, 70%, 55%)"/>
    </linearGradient>
    <rect width="960" height="540" fill="url(#sky)"/>
    <circle cx="200" cy="150" r="70" fill="white" fill-opacity="0.2"/>
    <path d="M0 420 Q240 380 480 420 T960 420 V540 H0 Z" fill="white" fill-opacity="0.12"/>
    ${drawLotus('translate(660 440) scale(4)', 'white', 0.35)}
    ${drawLotus('translate(290 410) scale(1.7)', 'white', 0.25)}`,
  );
}
