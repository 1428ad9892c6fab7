import Fraction from 'fraction.js';

import { holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { curve } from '@/lib/atlas/views/curves';
import { gauge, termSlider } from '@/lib/atlas/views/sequence';
import { defineView } from '@/lib/atlas/views/view';
import { sequenceTheory } from '@/lib/content/atlas/theories/sequence';
import { ratio } from '@/lib/modules/convergence/closed-form';
import { zh } from '@/lib/text/rich';

export const smoothedCorner: Counterexample = {
  id: 'smoothed-corner',
  name: '磨圆的尖角',
  aliases: ['Smoothed corner', 'sqrt(x^2+1/n^2)', '一致极限的可导性'],
  topic: 'convergence',
  point: '光滑函数列一致收敛，极限却不可导',
  claim: zh`可导函数列若一致收敛，极限函数也可导。`,
  construction: [zh`在 $[0,1]$ 上取 $f(x)=|2x-1|$，并令 $$f_n(x)=\sqrt{(2x-1)^2+1/n^2}.$$`],
  proof: [
    zh`根号下的多项式恒为正，所以每个 $f_n$ 都有任意阶导数。`,
    zh`比较平方可知 $f\le f_n\le f+1/n$，所以 $f_n$ 一致收敛到 $f$。`,
    zh`$f$ 在 $x=1/2$ 处的左导数是 $-2$，右导数是 $2$，所以它在那里不可导。`,
  ],
  repair: zh`再要求**导函数列一致收敛**。这时极限函数可导，而且它的导数就是 $f_n'$ 的极限。`,
  profile: profile(sequenceTheory, {
    uniform: holds(zh`处处有 $0\le f_n-f\le1/n$。`),
    'finite-measure': holds(zh`定义域 $[0,1]$ 的测度是 $1$。`),
  }),
  view: defineView({
    controls: { n: termSlider(4, 200) },
    lookFor: zh`增大 $n$，再放大谷底：每一项的谷底都是圆的，只是圆得越来越急，极限却是尖的。`,
    show({ n }) {
      const term = (x: number): number => Math.hypot(2 * x - 1, 1 / n);
      const figure = chart(
        {
          x: [0, 1],
          y: [0, 1],
          zoom: { minWidth: 1e-3 },
          summary: '一条光滑的曲线贴近绝对值函数的尖角',
        },
        curve(term, { label: zh`$f_n$` }),
        curve((x) => Math.abs(2 * x - 1), { color: 's2', dashed: true, label: zh`极限 $f$` }),
      );
      return {
        figure: {
          ...figure,
          draw: (view) => ({ ...figure.draw(view), y: [0, 1.05 * Math.max(...view.x.map(term))] }),
        },
        readouts: [gauge('uniform', ratio(new Fraction(1, n)))],
      };
    },
  }),
  related: [],
  module: {
    id: 'convergence',
    query: { sequence: 'typed', expr: 'sqrt((2*x-1)^2+1/n^2)', limit: 'abs(2*x-1)', n: '4' },
  },
};
