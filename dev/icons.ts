// Draws the app's icons from its emblem: npm run icons
import { Resvg } from '@resvg/resvg-js';
import { writeFileSync } from 'node:fs';

import { artColors } from '@/components/theme/tokens';
import { emblem } from '@/lib/art/emblem';

const lens = { cx: 50, cy: 50, r: 45 };
const { magnified } = emblem({
  width: 100,
  height: 100,
  summit: [50, 50],
  scale: [54, 10],
  ring: 4.5,
  lens,
});
const disc = `cx="${lens.cx}" cy="${lens.cy}" r="${lens.r}"`;

const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
  <clipPath id="lens"><circle ${disc}/></clipPath>
  <circle ${disc} fill="${artColors.stroke}"/>
  <path d="${magnified}" clip-path="url(#lens)" fill="${artColors.magnified}"/>
  <circle ${disc} fill="none" stroke="${artColors.night}" stroke-width="10"/>
</svg>`;

writeFileSync(
  'assets/favicon.png',
  new Resvg(svg, { fitTo: { mode: 'width', value: 96 } }).render().asPng(),
);
