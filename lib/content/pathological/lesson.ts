import type { Lesson } from '@/lib/content/lesson';
import type { PathologicalParams } from '@/lib/modules/pathological/params';
import { zh } from '@/lib/text/rich';

export const pathologicalLesson: Lesson<PathologicalParams> = {
  intuition: zh`连续的曲线除了少数尖角，放大以后似乎总该像一条直线。`,
  truth: zh`每添一项，波纹的高度乘以 $a$，宽度除以 $b$，坡度便乘以 $ab$。高度的总和有限，所以和函数 $W$ 连续；可只要 $ab\ge1$，坡度就不衰减，无论放大多少倍，总有更细的波纹不让它变直。`,
  tries: [
    {
      title: '放大一百万倍',
      lookFor: zh`窗口只有 $10^{-6}$ 宽，图像依然起伏不平。`,
      params: {
        a: 0.5,
        b: 13,
        N: 30,
        x0: '0.2999995',
        x1: '0.3000005',
        probeX: '0.3',
        kMax: 10,
        table: 'partial',
      },
    },
    {
      title: '让坡度衰减',
      lookFor: zh`$ab=0.6$：放大后图像变直，三列差商趋于同一个数。`,
      params: {
        a: 0.2,
        b: 3,
        N: 30,
        x0: '0.29985',
        x1: '0.30015',
        probeX: '0.3',
        kMax: 12,
        table: 'limit',
      },
    },
    {
      title: '照着证明取步长',
      lookFor: '两条割线一升一降；继续在探针处放大，斜率的绝对值无限增大。',
      params: {
        a: 0.5,
        b: 13,
        N: 30,
        x0: '0.288',
        x1: '0.312',
        probeX: '0.3',
        kMax: 8,
        table: 'witness',
      },
    },
  ],
  proofs: [
    {
      title: zh`$W$ 处处连续；$ab<1$ 时还可导`,
      paragraphs: [
        zh`设 $0<a<1$。通项 $a^n\cos(b^n\pi x)$ 的绝对值不超过 $a^n$，所以级数处处收敛，记它的和为 $W(x)$。对一切 $x$ 都有 $$|W(x)-W_N(x)|\le\frac{a^N}{1-a}.$$`,
        zh`右端与 $x$ 无关并且趋于 $0$，即 $W_N$ 一致收敛于 $W$。每个 $W_N$ 都连续，连续函数的一致极限也连续。`,
        zh`若 $ab<1$，通项导数的绝对值不超过 $\pi(ab)^n$，逐项求导所得的级数也一致收敛。因此 $W$ 可导，导数 $$W'(x)=-\pi\sum_{n=0}^{\infty}(ab)^n\*\sin(b^n\pi x)$$还是连续的。`,
      ],
    },
    {
      title: '经典条件下处处不可导',
      paragraphs: [
        zh`设 $b$ 是正奇数，$0<a<1$，$ab>1+3\pi/2$。任取一点 $x_0$，我们找两列趋于它的点，使差商无界。`,
        zh`**选点。**对正整数 $m$，取整数 $\alpha_m$，使 $\xi=b^mx_0-\alpha_m$ 落在 $(-\frac12,\frac12]$ 中。令 $t$ 是 $(\alpha_m\pm1)/b^m$ 中的任何一个，则 $t-x_0=(\pm1-\xi)/b^m$。这两点分居 $x_0$ 两侧，并且 $$0<|t-x_0|\le\frac{3}{2b^m}.$$`,
        zh`**拆开。**把差商写成 $$\frac{W(t)-W(x_0)}{t-x_0}=S+R,$$其中 $S$ 来自 $n<m$ 的各项，$R$ 来自 $n\ge m$ 的各项。`,
        zh`**前段不大。**由 $|\cos u-\cos v|\le|u-v|$，$$|S|\le\pi\sum_{n=0}^{m-1}(ab)^n<\frac{\pi(ab)^m}{ab-1}.$$`,
        zh`**后段同号。**记 $\sigma=(-1)^{\alpha_m}$。当 $n\ge m$ 时 $b^{n-m}$ 是奇数，所以 $\cos(b^n\pi t)=-\sigma$，而 $\cos(b^n\pi x_0)=\sigma\cos(b^{n-m}\pi\xi)$。于是 $R=-\sigma T/(t-x_0)$，其中 $$T=\sum_{n=m}^{\infty}a^n(1+c_n),\quad c_n=\cos(b^{n-m}\pi\xi).$$`,
        zh`$T$ 的每一项都非负；又因为 $\cos\pi\xi\ge0$，首项不小于 $a^m$。所以 $$|R|\ge\frac{a^m}{|t-x_0|}\ge\frac23(ab)^m.$$`,
        zh`**比较。**条件 $ab>1+3\pi/2$ 恰好就是 $\frac23>\frac{\pi}{ab-1}$。因此 $|R|>|S|$，差商与 $R$ 同号，并且 $$|S+R|\ge(ab)^m\*\Bigl(\frac23-\frac{\pi}{ab-1}\Bigr).$$`,
        zh`令 $m\to\infty$，则 $t\to x_0$，而右端趋于无穷，所以 $W$ 在 $x_0$ 不可导。两侧的 $t-x_0$ 异号，两个差商也就异号，因此差商的极限连 $+\infty$ 或 $-\infty$ 也不是。`,
      ],
    },
    {
      title: zh`哈代定理：$ab\ge1$ 就够了`,
      paragraphs: [
        zh`这里对整数 $b\ge3$ 证明：只要 $W$ 在某一点 $x_0$ 有有限的导数，就必有 $ab<1$。想法是用一个积分，在 $x_0$ 附近单独量出频率为 $b^m$ 的那一项。`,
        zh`**减去切线。**令 $$g(t)=W(x_0+t)-W(x_0)-W'(x_0)\frac{\sin\pi t}{\pi}.$$它连续，以 $2$ 为周期，并且 $t\to0$ 时 $g(t)/t\to0$。把它写成 $e^{ij\pi t}$ 的一致收敛级数，出现的频率 $j$ 只有 $0$ 和 $\pm b^n$。`,
        zh`**取一个核。**对 $m\ge1$，令 $L=\lfloor b^m/3\rfloor$，$$K(t)=c\left(\frac{\sin(L\pi t/2)}{\sin(\pi t/2)}\right)^4,$$常数 $c$ 使 $K$ 在 $[-1,1]$ 上的积分为 $1$。括号里的比值是 $L$ 项等比数列 $e^{i(k-(L-1)/2)\pi t}$（$0\le k<L$）的和，所以 $K$ 是频率不超过 $2L-2$ 的三角多项式。`,
        zh`**量出一项。**$g$ 的其他频率与 $b^m$ 至少相差 $2b^m/3$，比 $2L-2$ 大。逐项积分时它们都消失，只剩 $$\biggl|\int_{-1}^{1}g(t)K(t)\*e^{-ib^m\pi t}\,\mathrm dt\biggr|=\frac{a^m}{2}.$$`,
        zh`**核很集中。**在 $[-1,1]$ 上，那个比值的绝对值既不超过 $L$，也不超过 $1/|t|$；当 $|t|\le1/L$ 时它不小于 $2L/\pi$，由此 $c\le4/L^3$。于是 $K(t)\le4L$，且 $K(t)\le4/(L^3t^4)$。以 $|t|=1/L$ 为界分段积分，得 $$\int_{-1}^{1}|t|K(t)\,\mathrm dt\le\frac8L.$$`,
        zh`**估计。**任给 $\varepsilon>0$，取 $\delta\in(0,1)$，使 $|t|\le\delta$ 时 $|g(t)|\le\varepsilon|t|$。记 $|g|$ 的最大值为 $G$，以 $|t|=\delta$ 为界分段，得 $$\frac{a^m}{2}\le\frac{8\varepsilon}{L}+\frac{8G}{L^3\delta^4}.$$`,
        zh`两边乘以 $L$，令 $m\to\infty$，再由 $\varepsilon$ 的任意性，得 $La^m\to0$。而 $L/b^m\to1/3$，所以 $(ab)^m\to0$，即 $ab<1$。`,
      ],
    },
  ],
};
