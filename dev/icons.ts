// Draws the app's icons and splash images from its emblem: npm run icons
import { Resvg } from '@resvg/resvg-js';
import { writeFileSync } from 'node:fs';

import { artColors as art } from '@/components/theme/tokens';
import { emblem, type Disc } from '@/lib/art/emblem';

const lens = { cx: 60, cy: 37, r: 25 };
const { ground, magnified, rays, ring } = emblem({
  width: 100,
  height: 100,
  summit: [25, 62],
  scale: [66, 11],
  ring: 5.5,
  lens,
});

const circle = ({ cx, cy, r }: Disc, style = ''): string =>
  `<circle cx="${cx}" cy="${cy}" r="${r}" ${style}/>`;

const drawLens = (glass: string, peak: string, rim: string): string => `
  <clipPath id="lens">${circle(lens)}</clipPath>
  ${circle(lens, `fill="${glass}"`)}
  <path d="${magnified}" clip-path="url(#lens)" fill="${peak}"/>
  ${circle(lens, `fill="none" stroke="${rim}" stroke-width="2.6"`)}`;

const goldLens = drawLens(art.stroke, art.magnified, art.highlight);
const inkLens = drawLens(art.stroke, art.magnified, art.night);
const night = `<rect x="-50" y="-50" width="200" height="200" fill="${art.night}"/>`;
const scene = `${night}
  <path d="${ground}" fill="${art.ridge}" stroke="${art.ridgeEdge}" stroke-width="0.7" stroke-linejoin="round"/>
  <path d="${rays}" stroke="${art.highlight}" stroke-width="0.4" opacity="0.7"/>
  ${circle(ring, `fill="none" stroke="${art.highlight}"`)}${goldLens}`;

/** A square in which the lens takes this share of the width. Masked icons need it under 0.6. */
function around(share: number): string {
  const half = lens.r / share;
  return `${lens.cx - half} ${lens.cy - half} ${2 * half} ${2 * half}`;
}

const whole = '0 0 100 100';
const images: [path: string, size: number, viewBox: string, content: string][] = [
  ['assets/icons/icon', 1024, whole, scene],
  ['assets/icons/adaptive', 1024, around(0.46), goldLens],
  ['assets/icons/monochrome', 1024, around(0.46), drawLens('none', '#000', '#000')],
  ['assets/icons/splash', 600, around(0.94), inkLens],
  ['assets/icons/splash-dark', 600, around(0.94), goldLens],
  ['assets/icons/favicon', 96, around(0.94), inkLens],
  ['public/icon-192', 192, whole, scene],
  ['public/icon-512', 512, whole, scene],
  ['public/icon-maskable', 512, around(0.58), night + goldLens],
];

for (const [path, size, viewBox, content] of images) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}">${content}</svg>`;
  writeFileSync(`${path}.png`, new Resvg(svg).render().asPng());
}
