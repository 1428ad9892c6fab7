import type { Lesson } from '@/lib/content/lesson';
import { tenths, type Tool, type WorkbenchParams } from '@/lib/modules/workbench/params';
import { zh } from '@/lib/text/rich';

const AT_ZERO = { x0: '0', hList: tenths(8), row: 1 };
const UNIT = { a: '0', b: '1' };

export const workbenchLessons: Record<Tool, Lesson<WorkbenchParams>> = {
  diffquot: {
    intuition: zh`步长越取越小，差商稳定在一个数上，函数似乎就在这一点可导。`,
    truth: zh`可导要求 $h$ 从两侧、沿**任何**方式趋于 $0$ 时，差商都趋于同一个有限的数。中心差商会把尖角两侧的斜率平均掉，挑得凑巧的步长会躲开振荡。表格能提示答案，证明才能给出答案。`,
    tries: [
      {
        title: zh`$|x|$ 的尖角`,
        lookFor: zh`中心差商恒为 $0$，两个单侧差商却是 $1$ 和 $-1$。`,
        params: { ...AT_ZERO, expr: 'abs(x)', fx0: null },
      },
      {
        title: '步长恰好躲开振荡',
        lookFor: zh`$x\sin(\pi/x)$ 的差商全是 $0$。再添上步长 2/5、2/41、2/401，向前差商却都是 $1$。`,
        params: { ...AT_ZERO, expr: 'x*sin(pi/x)', fx0: '0', hList: tenths(4) },
      },
      {
        title: '振荡不停，却可导',
        lookFor: zh`$x^2\sin(1/x)$ 的差商时正时负，绝对值却不超过 $h$。`,
        params: { ...AT_ZERO, expr: 'x^2*sin(1/x)', fx0: '0', row: 2 },
      },
    ],
    proofs: [
      {
        title: '中心差商收敛，推不出可导',
        paragraphs: [
          zh`中心差商是两个单侧差商的平均：在 $f(x_0+h)-f(x_0-h)$ 中减去再加上 $f(x_0)$，然后除以 $2h$ 即得。所以 $f$ 在 $x_0$ 可导时，中心差商趋于 $f'(x_0)$。`,
          zh`反过来不成立。任何偶函数在 $0$ 处的中心差商都恒为 $0$，而 $|x|$ 的右导数是 $1$，左导数是 $-1$，它在 $0$ 处不可导。`,
        ],
      },
      {
        title: '一列步长，推不出可导',
        paragraphs: [
          zh`设 $f(x)=x\sin(\pi/x)$，并补充 $f(0)=0$。它在 $0$ 处的向前差商是 $$\frac{f(h)-f(0)}{h}=\sin\frac{\pi}{h}.$$`,
          zh`取 $h=10^{-k}$，差商恒为 $0$；取 $h=2/(4k+1)$，差商恒为 $1$。两列步长都趋于 $0$，差商的极限却不同，所以 $f'(0)$ 不存在。`,
        ],
      },
    ],
  },
  darboux: {
    intuition: zh`每个小区间里多取些点，其中的最大值似乎就能当作上确界。`,
    truth: zh`采样只看得见有限个点。采样上和不会大于真正的上和，采样下和不会小于真正的下和，所以两者靠得再近，也证明不了可积。这里的达布和用区间运算算出，小区间里的每一点都考虑在内。`,
    tries: [
      {
        title: '藏在采样点之间的尖峰',
        lookFor: zh`上和约为 $1/7$，采样上和却几乎是 $0$，比积分还小。`,
        params: { ...UNIT, expr: 'exp(-1e8*(x-0.3)^2)', n: 7, m: 50 },
      },
      {
        title: '跨过极点',
        lookFor: zh`$\tan x$ 在 $\pi/2$ 附近无界，采样却照样给出有限的数。`,
        params: { expr: 'tan(x)', a: '0', b: '2', n: 10, m: 50 },
      },
      {
        title: '单调函数，两个点就够',
        lookFor: zh`确界都在端点取到，采样没有遗漏。拖动 $n$，$U-L$ 总是 $1/n$。`,
        params: { ...UNIT, expr: '2^x', n: 4, m: 2 },
      },
    ],
    proofs: [
      {
        title: '采样为什么只会低估上下和之差',
        paragraphs: [
          zh`设 $f$ 在第 $i$ 个小区间上的上、下确界是 $M_i$ 和 $m_i$。每个采样值都介于两者之间，所以最大的采样值不超过 $M_i$，最小的不低于 $m_i$。`,
          zh`乘以小区间的长度再求和，记采样得到的上、下和为 $U'$ 和 $L'$，就有 $$L\le L'\le U'\le U.$$ 证明可积要的是 $U-L$ 的上界，而 $U'-L'$ 只是它的下界。`,
        ],
      },
      {
        title: '闭区间上的单调函数黎曼可积',
        paragraphs: [
          zh`不妨设 $f$ 递增。每个小区间的上确界在右端点取到，下确界在左端点取到。$n$ 等分时，相邻的项互相抵消，只剩 $$U-L=\frac{b-a}{n}\*\bigl(f(b)-f(a)\bigr).$$ 它随 $n$ 增大而趋于 $0$，所以 $f$ 黎曼可积。`,
        ],
      },
    ],
  },
  volume: {
    intuition: zh`面积有限的区域转上一圈，得到的体积似乎也该有限。`,
    truth: zh`绕 $x$ 轴时积的是 $f^2$，高处被放大；绕 $y$ 轴时要乘上半径，靠近轴的部分被缩小。$1/\sqrt{x}$ 在 $(0,1]$ 上围出的面积是 $2$，绕 $x$ 轴的体积是无穷大，绕 $y$ 轴的却只有 $4\pi/3$。`,
    tries: [
      {
        title: '用圆盘叠出一个球',
        lookFor: zh`体积趋于 $4\pi/3$。$n$ 每增大到 $10$ 倍，误差缩小到 $1/100$。`,
        params: { expr: 'sqrt(1-x^2)', a: '-1', b: '1', n: 24, method: 'disk' },
      },
      {
        title: '面积有限，体积无穷',
        lookFor: zh`收敛表每往下一行都增加约 $\pi\ln 10$。再换成柱壳法看看。`,
        params: { ...UNIT, expr: '1/sqrt(x)', n: 24, method: 'disk' },
      },
      {
        title: '面积无穷，体积有限',
        lookFor: zh`$1/x$ 绕 $y$ 轴：每个柱壳的体积都相同，总和恒为 $2\pi$。`,
        params: { ...UNIT, expr: '1/x', n: 12, method: 'shell' },
      },
    ],
    proofs: [
      {
        title: '同一块区域，一个体积无穷，一个有限',
        paragraphs: [
          zh`取 $f(x)=1/\sqrt{x}$，先只看 $[\varepsilon,1]$ 上的部分。它的面积是 $2-2\sqrt{\varepsilon}$，在 $\varepsilon\to0^+$ 时趋于 $2$。`,
          zh`绕 $x$ 轴，体积是 $$\pi\int_\varepsilon^1\frac{\mathrm{d}x}{x}=\pi\ln\frac1\varepsilon\to+\infty.$$`,
          zh`绕 $y$ 轴，体积是 $$2\pi\int_\varepsilon^1\sqrt{x}\,\mathrm{d}x\to\frac{4\pi}{3}.$$ 这些部分随 $\varepsilon$ 减小而递增，并起来就是整体。由测度的下连续性，上面的极限就是整体的面积和体积。`,
        ],
      },
      {
        title: '中点法的误差有多大',
        paragraphs: [
          zh`设被积函数 $g$ 有连续的二阶导数，且 $|g''|\le K$。在长为 $\Delta$、中点为 $c$ 的小区间上，$g(x)$ 与 $g(c)+g'(c)(x-c)$ 相差不超过 $K(x-c)^2/2$。一次项的积分是 $0$，所以这一段的误差不超过 $K\Delta^3/24$。`,
          zh`把 $n$ 段加起来，总误差不超过 $$\frac{K(b-a)^3}{24n^2}.$$ 被积函数有跳跃或者无界时，这个估计不再适用。`,
        ],
      },
    ],
  },
};
