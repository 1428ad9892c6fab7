import { type Counterexample } from '@/lib/atlas/entry';
import { surfaceWithPath, type Surface } from '@/lib/atlas/views/surface';
import { valueOf } from '@/lib/atlas/views/values';
import { defineView } from '@/lib/atlas/views/view';
import { zh } from '@/lib/text/rich';

const surface: Surface = {
  f: (x, y) => Math.sqrt(Math.abs(x * y)),
  side: [-1, 1],
  peak: 1,
  summary: '函数在两条坐标轴上为零，沿其他通向原点的直线则像圆锥的母线一样倾斜',
};

export const rootOfProduct: Counterexample = {
  id: 'root-of-product',
  name: zh`$\sqrt{|xy|}$`,
  aliases: ['sqrt(|xy|)', '可偏导但不可微'],
  topic: 'multivariable',
  point: '连续且有偏导数，却没有切平面',
  claim: zh`在一点连续且两个偏导数都存在的函数，在该点可微。`,
  construction: [zh`在平面上取连续函数 $f(x,y)=\sqrt{|xy|}$，考察原点。`],
  proof: [
    zh`在两条坐标轴上 $f=0$，所以 $f_x(0,0)=f_y(0,0)=0$。若 $f$ 在原点可微，微分只能是 $0$，即 $f(x,y)$ 与到原点的距离之比趋于 $0$。`,
    zh`但在直线 $y=x$ 上，这个比值恒为 $|x|/\sqrt{2x^2}=1/\sqrt2$。所以 $f$ 在原点不可微。`,
  ],
  repair: zh`再要求两个偏导数在该点附近存在，并且**在该点连续**。`,
  view: defineView({
    controls: {
      k: { label: zh`$k$ 斜率`, min: -1, max: 1, step: 0.25, initial: 1 },
      t: { label: zh`$t$ 横坐标`, min: 0.001, max: 1, step: 0.001, initial: 0.5 },
    },
    lookFor: zh`可微要求最后的比值随 $t$ 趋于 $0$。只要 $k\ne0$，它就停在一个正数上。`,
    show({ k, t }) {
      const value = `${t}*sqrt(${Math.abs(k)})`;
      return {
        ...surfaceWithPath(surface, {
          at: (x) => [x, k * x],
          over: [-1, 1],
          probe: t,
          label: zh`$y=kx$`,
        }),
        readouts: [
          { name: '函数值', quantity: valueOf(value) },
          { name: '函数值与距离之比', quantity: valueOf(`${value}/(${t}*sqrt(1+(${k})^2))`) },
        ],
      };
    },
  }),
  related: ['discontinuous-partials'],
};
