import type { Lesson } from '@/lib/content/lesson';
import type { IntegralParams } from '@/lib/modules/integral/params';
import { zh } from '@/lib/text/rich';

const unit = { a: '0', b: '1', cut: 'x' } as const;

const agreement = {
  title: '黎曼可积时，两种积分相等',
  paragraphs: [
    zh`设 $f$ 在 $[a,b]$ 上黎曼可积。把区间 $2^k$ 等分，在每个小区间上分别取 $f$ 的下确界与上确界，得到阶梯函数 $\varphi_k$ 与 $\psi_k$，它们的勒贝格积分正是下和与上和。全部分点只有可数个，下面略去不计。`,
    zh`分割逐次加细，所以 $\varphi_k$ 递增，$\psi_k$ 递减，极限 $\varphi$ 与 $\psi$ 可测，且 $\varphi\le f\le\psi$。由有界收敛定理，$\int\varphi$ 与 $\int\psi$ 是下和与上和的极限，都等于黎曼积分。`,
    zh`非负函数 $\psi-\varphi$ 的积分为 $0$，故 $\varphi=f=\psi$ 几乎处处成立。勒贝格测度是完备的，所以 $f$ 可测，它的勒贝格积分等于 $\int\varphi$，即黎曼积分。`,
  ],
};

export const integralLessons: Record<IntegralParams['fn'], Lesson<IntegralParams>> = {
  dirichlet: {
    intuition: zh`函数有界，只要分得足够细，上和与下和似乎总会靠拢。`,
    truth: zh`再小的区间里也同时有取 $1$ 和取 $0$ 的点，切 $x$ 轴永远分不开它们。勒贝格按函数值归类，一刀就分开了：取 $1$ 的点集测度为 $0$，积分也就是 $0$。`,
    tries: [
      {
        title: '分成 2000 份',
        lookFor: zh`上和仍是 $1$，下和仍是 $0$。`,
        params: { ...unit, n: 2000 },
      },
      {
        title: '改切纵轴',
        lookFor: zh`最高一层的原像处处稠密，测度却是 $0$。`,
        params: { cut: 'y', slices: 4, slice: 4 },
      },
      {
        title: '换成托马函数',
        lookFor: '同样只在有理数处不为零，上和却降下来了。',
        params: { ...unit, fn: 'thomae', n: 200 },
      },
    ],
    proofs: [
      {
        title: '黎曼不可积，勒贝格可积',
        paragraphs: [
          zh`有理数与无理数都在实数中稠密，所以任何分割的每个小区间上，$D$ 的上确界是 $1$，下确界是 $0$。于是 $U(P)-L(P)=b-a$ 与分割无关，不能任意小，$D$ 黎曼不可积。`,
          zh`把 $[a,b]$ 中的有理数排成一列，用长为 $\varepsilon/2^k$ 的开区间盖住第 $k$ 个（$k\ge1$），总长为 $\varepsilon$。$\varepsilon$ 可以任意小，所以这个点集可测，测度为 $0$。$D$ 是它的特征函数，勒贝格积分就是这个测度。`,
        ],
      },
    ],
  },
  thomae: {
    intuition: zh`间断点处处稠密，这样的函数似乎不可能黎曼可积。`,
    truth: zh`给定任何正的高度，超过它的点都只有有限个，能被总长很小的几个小区间包住，所以上和可以任意小。起作用的是间断点集的测度，与它是否稠密无关。`,
    tries: [
      {
        title: '从 11 份到 12 份',
        lookFor: zh`再按一次加号：上和从 $2/5$ 升到 $31/72$。`,
        params: { ...unit, n: 11 },
      },
      {
        title: '分成 1000 份',
        lookFor: zh`高的矩形还在，但越来越窄，上和已不到 $0.04$。`,
        params: { ...unit, n: 1000 },
      },
      {
        title: '改切纵轴',
        lookFor: '除了最低的一层，每层的原像都是有限集。',
        params: { ...unit, cut: 'y', slices: 8, slice: 2 },
      },
    ],
    proofs: [
      {
        title: '托马函数黎曼可积，积分为零',
        paragraphs: [
          zh`每个小区间里都有无理数，而 $T\ge0$，所以下和恒为 $0$。`,
          zh`任给 $\varepsilon>0$。$T(x)>\varepsilon$ 的点是分母小于 $1/\varepsilon$ 的既约分数，在 $[a,b]$ 中只有有限个，设为 $K$ 个。把区间 $n$ 等分，每个这样的点至多属于两个闭的小区间。这至多 $2K$ 个小区间上，上确界不超过 $1$；其余小区间上不超过 $\varepsilon$。因此$$U(P)\le\frac{2K(b-a)}{n}+\varepsilon(b-a).$$`,
          zh`当 $n>2K/\varepsilon$ 时 $U(P)<2\varepsilon(b-a)$。所以上和趋于 $0$，$T$ 黎曼可积，积分为 $0$。`,
        ],
      },
      agreement,
    ],
  },
  step: {
    intuition: zh`跳跃处的上、下确界永远不相等，上和与下和似乎合不拢。`,
    truth: zh`跳跃的高度不变，跨过它的小区间却越来越窄。两种积分在这里给出同一个数，只是相加的次序不同：黎曼从左到右，勒贝格从低到高。`,
    tries: [
      {
        title: '分成 10 份',
        lookFor: zh`只有两个小区间上下有别，$U-L=3/10$。`,
        params: { ...unit, n: 10 },
      },
      {
        title: '改切纵轴',
        lookFor: zh`只分四层，勒贝格和就恰好是 $25/12$。`,
        params: { ...unit, cut: 'y', slices: 4, slice: 4 },
      },
    ],
    proofs: [
      {
        title: '阶梯函数黎曼可积',
        paragraphs: [
          zh`在不含 $1/3$ 与 $3/4$ 的小区间上，函数是常数，上、下确界相等。含有这两点之一的闭小区间至多四个，每个上面两个确界之差不超过 $2$。所以 $n$ 等分时 $U(P)-L(P)\le 8(b-a)/n$，它趋于 $0$。`,
          zh`在 $[0,1]$ 上，积分是三个函数值各乘以对应区间的长度：$$1\cdot\frac13+3\cdot\frac5{12}+2\cdot\frac14=\frac{25}{12}.$$`,
        ],
      },
      agreement,
    ],
  },
  expr: {
    intuition: zh`多取一些点，用其中最大的值当上确界，似乎就够准了。`,
    truth: zh`两个采样点之间可以藏着尖峰，甚至藏着无穷大。这里用区间运算界住每个小区间上的**全部**函数值，上和与下和因此是证明出来的；证不出时，就写“未能判定”。`,
    tries: [
      {
        title: '一根极窄的尖峰',
        lookFor: zh`真正的上和约为 $1/7$，采样却几乎什么也没看到。`,
        params: { ...unit, expr: 'exp(-1e8*(x-0.3)^2)', n: 7 },
      },
      {
        title: '无界，却勒贝格可积',
        lookFor: zh`上和总是 $+\infty$，勒贝格积分是 $2$。`,
        params: { ...unit, expr: '1/sqrt(x)', n: 24 },
      },
      {
        title: '振荡无穷多次',
        lookFor: '原点附近的振幅不减，上和与下和仍会靠拢。',
        params: { ...unit, expr: 'sin(1/x)', n: 100 },
      },
    ],
    proofs: [
      {
        title: '无界的函数黎曼不可积',
        paragraphs: [
          zh`设 $f$ 在 $[a,b]$ 上无界。任何分割都只有有限个小区间，$f$ 必在其中某一个上无界。固定其余小区间里的取样点，只改变这一个里的取样点，黎曼和的绝对值就可以任意大。所以无论分割多细，黎曼和都不会全部靠近同一个数。`,
        ],
      },
      agreement,
    ],
  },
};
