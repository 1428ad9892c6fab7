import { type Counterexample } from '@/lib/atlas/entry';
import { surfaceWithPath, type Surface } from '@/lib/atlas/views/surface';
import { valueOf } from '@/lib/atlas/views/values';
import { defineView } from '@/lib/atlas/views/view';
import { zh } from '@/lib/text/rich';

const surface: Surface = {
  f: (x, y) => (x * x + y * y) * Math.sin(1 / (x * x + y * y)),
  side: [-0.5, 0.5],
  peak: 0.25,
  summary: '函数值正负相间，形成越靠近原点越密的同心环',
};

export const discontinuousPartials: Counterexample = {
  id: 'discontinuous-partials',
  name: zh`$r^2\sin(1/r^2)$`,
  aliases: ['(x^2+y^2)sin(1/(x^2+y^2))', '可微但偏导数不连续'],
  topic: 'multivariable',
  point: '处处可微，偏导数却在原点附近无界',
  claim: zh`处处可微的二元函数，偏导数连续。`,
  construction: [zh`记 $r^2=x^2+y^2$。在原点以外令 $f(x,y)=r^2\sin(1/r^2)$，并令 $f(0,0)=0$。`],
  proof: [
    zh`在原点以外，$f$ 是光滑函数的复合。在原点，$|f|\le r^2$ 是 $r$ 的高阶无穷小，所以 $f$ 可微，微分为 $0$。`,
    zh`在 $x$ 轴的正半轴上，$$f_x(x,0)=2x\sin\frac1{x^2}-\frac2x\cos\frac1{x^2}.$$取 $x_n=1/\sqrt{2\pi n}\to0$，得 $f_x(x_n,0)=-2\sqrt{2\pi n}\to-\infty$。所以 $f_x$ 在原点不连续。`,
  ],
  repair: zh`再要求 $f$ 是**凸函数**：开的凸区域上，可微的凸函数有连续的偏导数。一般情形下，偏导数连续只是可微的充分条件。`,
  view: defineView({
    controls: { n: { label: zh`$n$ 序号`, min: 1, max: 12, step: 1, initial: 2 } },
    lookFor: zh`探针在 $x_n=1/\sqrt{2\pi n}$ 处。增大 $n$：波纹越来越矮，坡却越来越陡。`,
    show: ({ n }) => ({
      ...surfaceWithPath(surface, {
        at: (x) => [x, 0],
        over: [0, 0.5],
        probe: 1 / Math.sqrt(2 * Math.PI * n),
        label: zh`路径 $(t,0)$`,
      }),
      readouts: [
        { name: '到原点的距离', quantity: valueOf(`1/sqrt(2*pi*${n})`) },
        { name: '偏导数', symbol: zh`$f_x(x_n,0)$`, quantity: valueOf(`-2*sqrt(2*pi*${n})`) },
      ],
    }),
  }),
  related: ['x2-sin-reciprocal-square'],
};
