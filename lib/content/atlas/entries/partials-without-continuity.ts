import { type Counterexample } from '@/lib/atlas/entry';
import { surfaceWithPath, type Surface } from '@/lib/atlas/views/surface';
import { applied, valueOf } from '@/lib/atlas/views/values';
import { defineView } from '@/lib/atlas/views/view';
import { zh } from '@/lib/text/rich';

const surface: Surface = {
  f: (x, y) => (x * y) / (x * x + y * y),
  side: [-1, 1],
  peak: 0.5,
  atOrigin: 0,
  summary: '函数值的深浅图呈放射状，沿每条通向原点的直线，函数值都是常数',
};

export const partialsWithoutContinuity: Counterexample = {
  id: 'partials-without-continuity',
  name: zh`$xy/(x^2+y^2)$`,
  aliases: ['xy/(x^2+y^2)', '可偏导但不连续', 'Separate continuity'],
  topic: 'multivariable',
  point: '偏导数处处存在，函数却不连续',
  claim: zh`两个偏导数处处存在的二元函数连续。`,
  construction: [zh`在原点以外令$$f(x,y)=\frac{xy}{x^2+y^2},$$并令 $f(0,0)=0$。`],
  proof: [
    zh`在原点以外，$f$ 是分母不为零的有理函数，偏导数存在。在两条坐标轴上 $f=0$，所以原点处的两个偏导数都存在，且等于 $0$。`,
    zh`在直线 $y=x$ 上，除原点外 $f=1/2$，它不趋于 $f(0,0)$。所以 $f$ 在原点不连续。`,
  ],
  repair: zh`再要求两个偏导数在该点附近**有界**。沿水平与竖直方向各用一次中值定理，就得到连续性。`,
  view: defineView({
    controls: {
      k: { label: zh`$k$ 斜率`, min: -1, max: 1, step: 0.25, initial: 1 },
      t: { label: zh`$t$ 横坐标`, min: 0.001, max: 1, step: 0.001, initial: 0.5 },
    },
    lookFor: zh`沿直线 $y=kx$ 走向原点，函数值只与 $k$ 有关。偏导数只看坐标轴，看不到别的方向。`,
    show: ({ k, t }) => ({
      ...surfaceWithPath(surface, {
        at: (x) => [x, k * x],
        over: [0, 1],
        probe: t,
        label: zh`$y=kx$`,
      }),
      readouts: [
        { name: '到原点的距离', quantity: valueOf(`${t}*sqrt(1+(${k})^2)`) },
        { name: '函数值', quantity: valueOf(applied('x/(1+x^2)', k)) },
      ],
    }),
  }),
  related: ['parabola-ridge', 'root-of-product'],
};
