import { type Counterexample } from '@/lib/atlas/entry';
import { surfaceWithPath, type Surface } from '@/lib/atlas/views/surface';
import { valueOf } from '@/lib/atlas/views/values';
import { defineView } from '@/lib/atlas/views/view';
import { zh } from '@/lib/text/rich';

const surface: Surface = {
  f: (x, y) => (x * y * (x * x - y * y)) / (x * x + y * y),
  side: [-1, 1],
  peak: 0.3,
  summary: '函数值在八个扇形里正负相间，一条线段从原点通向所选的点',
};

export const unequalMixedPartials: Counterexample = {
  id: 'unequal-mixed-partials',
  name: '不相等的混合偏导数',
  aliases: ['xy(x^2-y^2)/(x^2+y^2)', '求导次序', 'Schwarz', 'Clairaut'],
  topic: 'multivariable',
  point: '换一下求导的次序，结果就变号',
  claim: zh`两个混合偏导数只要都存在，就相等。`,
  construction: [zh`在原点以外令$$f(x,y)=xy\,\frac{x^2-y^2}{x^2+y^2},$$并令 $f(0,0)=0$。`],
  proof: [
    zh`$f$ 在两条坐标轴上为 $0$。固定 $y\ne0$，让 $x\to0$，得 $f(x,y)/x\to-y$。所以 $f_x(0,y)=-y$，此式对 $y=0$ 也成立。同理 $f_y(x,0)=x$。`,
    zh`在原点，先对 $x$ 后对 $y$ 求导得 $-1$，先对 $y$ 后对 $x$ 求导得 $1$。`,
  ],
  repair: zh`再要求两个混合偏导数在该点附近存在，并且**在该点连续**，它们就在该点相等。`,
  view: defineView({
    controls: {
      x: { label: zh`$x$ 横坐标`, min: 0.01, max: 1, step: 0.01, initial: 0.3 },
      y: { label: zh`$y$ 纵坐标`, min: 0.01, max: 1, step: 0.01, initial: 0.8 },
    },
    lookFor: zh`两个混合偏导数是 $f/(xy)$ 的两个累次极限。先减小 $x$，它靠近 $-1$；先减小 $y$，它靠近 $1$。`,
    show({ x, y }) {
      const quotient = `(${x}^2-${y}^2)/(${x}^2+${y}^2)`;
      return {
        ...surfaceWithPath(surface, {
          at: (t) => [t * x, t * y],
          over: [0, 1],
          probe: 1,
          label: zh`路径 $(tx,ty)$`,
        }),
        readouts: [
          { name: '函数值', quantity: valueOf(`${x}*${y}*${quotient}`) },
          { name: '二阶差商', symbol: zh`$f/(xy)$`, quantity: valueOf(quotient) },
        ],
      };
    },
  }),
  related: ['unequal-iterated-integrals'],
};
