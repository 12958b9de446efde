import sharp from 'sharp';
import { LOTUS } from '@/constants/lotus';
import { COLORS } from '@/constants/theme';

const ICONS = [
  { name: 'icon', size: 1024, lotusShare: 0.72, background: COLORS.page },
  { name: 'adaptive-icon', size: 1024, lotusShare: 0.52 },
  { name: 'splash', size: 512, lotusShare: 0.8 },
  { name: 'favicon', size: 64, lotusShare: 1 },
];

const petals = LOTUS.petals.map(
  ({ transform, fill }) => `<path d="${LOTUS.petalPath}" transform="${transform}" fill="${fill}"/>`,
);

for (const { name, size, lotusShare, background } of ICONS) {
  const width = size * lotusShare;
  const offset = (size - width) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
    <svg x="${offset}" y="${offset}" width="${width}" height="${width}" viewBox="${LOTUS.viewBox}">${petals.join('')}</svg>
  </svg>`;
  void sharp(Buffer.from(svg))
    .flatten(background ? { background } : false)
    .toFile(`assets/images/${name}.png`);
}
