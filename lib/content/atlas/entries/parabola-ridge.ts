import { type Counterexample } from '@/lib/atlas/entry';
import { type Point } from '@/lib/atlas/views/shapes';
import { surfaceWithPath, type Surface } from '@/lib/atlas/views/surface';
import { applied, valueOf } from '@/lib/atlas/views/values';
import { defineView } from '@/lib/atlas/views/view';
import { zh } from '@/lib/text/rich';

const ridge: Surface = {
  f: (x, y) => (x * x * y) / (x ** 4 + y * y),
  side: [-1, 1],
  peak: 0.5,
  atOrigin: 0,
  summary: '函数值的深浅图上有一条通向原点的路径，另一幅图是沿这条路径的函数值',
};

export const parabolaRidge: Counterexample = {
  id: 'parabola-ridge',
  name: zh`$x^2y/\allowbreak(x^4+y^2)$`,
  aliases: ['x^2y/(x^4+y^2)', '二重极限', '抛物线路径', 'Parabola ridge'],
  topic: 'multivariable',
  point: '沿每条直线都趋于零，极限却不存在',
  claim: zh`二元函数若沿每条直线趋于某点时极限都相同，在该点就有极限。`,
  construction: [zh`在原点以外令$$f(x,y)=\frac{x^2y}{x^4+y^2},$$并令 $f(0,0)=0$。`],
  proof: [
    zh`在两条坐标轴上 $f=0$。沿直线 $y=kx$（$k\ne0$），当 $x\to0$ 时$$f(x,kx)=\frac{kx}{x^2+k^2}\to0.$$`,
    zh`沿抛物线 $y=x^2$，只要 $x\ne0$ 就有 $f=1/2$。原点的每个去心邻域里，$f$ 既取 $0$ 又取 $1/2$，所以极限不存在。`,
  ],
  repair: zh`要求收敛**关于方向一致**：$r\to0$ 时，$f(r\cos\theta,r\sin\theta)$ 对 $\theta$ 一致地趋于同一个数。`,
  view: defineView({
    controls: {
      path: {
        label: '路径',
        options: { line: zh`$y=x$`, shallow: zh`$y=x/4$`, parabola: zh`$y=x^2$` },
      },
      t: { label: zh`$t$ 横坐标`, min: 0.001, max: 1, step: 0.001, initial: 0.5 },
    },
    lookFor: zh`把 $t$ 移向 $0$：直线终究要离开蓝色最浓的山脊，抛物线却一直走在脊上。`,
    show({ path, t }) {
      const y = { line: 'x', shallow: 'x/4', parabola: 'x^2' }[path];
      const at = (x: number): Point => [x, { line: x, shallow: x / 4, parabola: x * x }[path]];
      return {
        ...surfaceWithPath(ridge, { at, over: [0, 1], probe: t, label: '路径' }),
        readouts: [
          { name: '到原点的距离', quantity: valueOf(applied(`sqrt(x^2+(${y})^2)`, t)) },
          { name: '函数值', quantity: valueOf(applied(`x^2*(${y})/(x^4+(${y})^2)`, t)) },
        ],
      };
    },
  }),
  related: [],
};
