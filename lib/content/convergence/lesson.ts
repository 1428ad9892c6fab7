import type { Lesson } from '@/lib/content/lesson';
import type { SequenceId } from '@/lib/modules/convergence/ids';
import type { ConvergenceParams } from '@/lib/modules/convergence/params';
import { zh } from '@/lib/text/rich';

type SequenceLesson = Lesson<ConvergenceParams>;
type Proof = SequenceLesson['proofs'][number];

const boundedThreshold: Proof = {
  title: zh`一致收敛，就是 $N(\varepsilon,x)$ 对 $x$ 有界`,
  paragraphs: [
    zh`设 $f_n$ 逐点收敛到 $f$。记 $N(\varepsilon,x)$ 为最小的正整数 $N$，使得对一切 $n\ge N$ 都有 $|f_n(x)-f(x)|\le\varepsilon$。`,
    zh`若对每个 $\varepsilon>0$，$N(\varepsilon,x)$ 都有与 $x$ 无关的上界 $M$，则 $n\ge M$ 时每一点的误差都不超过 $\varepsilon$，于是 $\sup|f_n-f|\le\varepsilon$，收敛是一致的。`,
    zh`反过来，若收敛是一致的，取 $M$ 使 $n\ge M$ 时 $\sup|f_n-f|\le\varepsilon$。这个 $M$ 对每一点都合用，由最小性得 $N(\varepsilon,x)\le M$。`,
  ],
};

const powerNumbers: Proof = {
  title: '表中三个数的来历',
  paragraphs: [
    zh`在 $[0,1)$ 上误差等于 $x^n$，它小于 $1$，且在 $x\to1^-$ 时趋于 $1$；$x=1$ 处的误差不超过 $1$。所以上确界恰好是 $1$。`,
    zh`对 $0<\varepsilon<1$，$x^n>\varepsilon$ 等价于 $x>\varepsilon^{1/n}$。端点不影响测度，超差集的测度是 $1-\varepsilon^{1/n}$。因为 $(\ln\varepsilon)/n\to0$，它趋于 $0$。`,
    zh`最后，$$\|f_n-f\|_p^p=\int_0^1x^{np}\,\mathrm dx=\frac1{np+1}.$$`,
  ],
};

const blockNumbers: Proof = {
  title: '一个方块的三种大小',
  paragraphs: [
    zh`$\chi_I$ 是区间 $I$ 的特征函数：在 $I$ 上为 $1$，在别处为 $0$。设 $g=h\chi_I$，其中 $h>0$，$I$ 的长度为 $w>0$。那么 $\sup|g|=h$，只看高度。`,
    zh`$h>\varepsilon$ 时 $\{|g|>\varepsilon\}$ 就是这个区间，测度为 $w$；$h\le\varepsilon$ 时它是空集。高度只决定算不算，大小只看宽度。`,
    zh`$\int|g|^p\,\mathrm dx=h^pw$，所以 $\|g\|_p=hw^{1/p}$，高度和宽度都起作用。代入 $f_n$ 的高和宽，就得到表中的数。`,
  ],
};

export const lessons: Record<SequenceId, SequenceLesson> = {
  power: {
    intuition: zh`每一点都收敛，似乎步调也该一致。`,
    truth: zh`$x$ 从左侧越靠近 $1$，$x^n$ 降得越慢。每一点都有落进 $\varepsilon$ 带的时刻，却没有一个时刻对所有点都够用。`,
    tries: [
      {
        title: zh`把 $n$ 推到 $200$`,
        lookFor: zh`超差集缩成细细一条，上确界仍然是 $1$。`,
        params: { n: 200, eps: 0.1 },
      },
      {
        title: zh`站到 $x=0.99$`,
        lookFor: zh`这一点要等到第 $230$ 项，而 $x=0.9$ 只要等到第 $22$ 项。`,
        params: { n: 50, eps: 0.1, x: '0.99' },
      },
      {
        title: '换一列一致收敛的',
        lookFor: zh`$N(\varepsilon,x)$ 的图有了顶。`,
        params: { sequence: 'tent', n: 4, eps: 0.1 },
      },
    ],
    proofs: [powerNumbers, boundedThreshold],
  },
  alternating: {
    intuition: zh`图像一上一下地翻个不停，似乎谈不上收敛。`,
    truth: zh`除了 $x=1$，每一点的摆幅都缩向 $0$。一个点足以破坏逐点收敛，测度和积分却察觉不到它。`,
    tries: [
      {
        title: zh`站到 $x=1$`,
        lookFor: zh`误差永远是 $1$，$N(\varepsilon,x)$ 不存在。`,
        params: { n: 25, x: '1' },
      },
      {
        title: zh`退到 $x=0.95$`,
        lookFor: zh`从第 $45$ 项起，这一点再也不离开 $\varepsilon$ 带。`,
        params: { n: 45, eps: 0.1, x: '0.95' },
      },
    ],
    proofs: [powerNumbers],
  },
  spike: {
    intuition: zh`函数处处趋于 $0$，它下方的面积似乎也该趋于 $0$。`,
    truth: zh`宽度缩成 $1/n$ 的同时，高度长到了 $n$。面积挤进越来越窄的缝里，一点也没有少，所以极限与积分不能随意交换。`,
    tries: [
      {
        title: zh`取 $p=1$`,
        lookFor: zh`范数就是面积，怎样拖动 $n$ 它都是 $1$。`,
        params: { n: 5, p: 1 },
      },
      {
        title: zh`站到 $x=0.1$`,
        lookFor: zh`第 $9$ 项在这里高达 $9$，再走一步就永远是 $0$。`,
        params: { n: 9, x: '0.1' },
      },
    ],
    proofs: [blockNumbers, boundedThreshold],
  },
  typewriter: {
    intuition: zh`出错的范围越来越小，似乎总有些点会安定下来。`,
    truth: zh`范围在变小，位置却在变动。方块像打字机那样一行一行地扫过 $[0,1]$，每一点都会被再次扫到。不过只留下每行的第一项，得到的子列就几乎处处收敛。`,
    tries: [
      {
        title: zh`从第 $16$ 项开始一轮`,
        lookFor: zh`按下播放，方块在第 $21$ 项盖住 $x=1/3$，第 $42$ 项又回来。`,
        params: { n: 16, x: '1/3' },
      },
      {
        title: zh`跳到第 $128$ 项`,
        lookFor: zh`子列 $f_{2^k}$ 的方块总贴着原点，只在 $x=0$ 处不趋于 $0$。`,
        params: { n: 128 },
      },
    ],
    proofs: [blockNumbers],
  },
  tent: {
    intuition: zh`各点落下的快慢不同，似乎就不算一致收敛。`,
    truth: zh`一致收敛不要求一样快，只要求有一个共同的期限。这里最慢的是峰顶，它落进 $\varepsilon$ 带时，别的点都已经在里面了。`,
    tries: [
      {
        title: '只差一步',
        lookFor: zh`第 $9$ 项的峰顶还露在带外，第 $10$ 项起超差集是空集。`,
        params: { n: 9, eps: 0.1, x: '0.5' },
      },
      {
        title: zh`把 $\varepsilon$ 收紧到 $0.01$`,
        lookFor: zh`共同的期限推迟到第 $100$ 项，但依然存在。`,
        params: { n: 20, eps: 0.01 },
      },
    ],
    proofs: [
      {
        title: '表中三个数的来历',
        paragraphs: [
          zh`图像是底为 $1$、高为 $1/n$ 的三角形，上确界是 $1/n$。当 $n\varepsilon<1$ 时，高过 $\varepsilon$ 的部分是与它相似的小三角形，底长 $1-n\varepsilon$；否则没有这一部分。`,
          zh`左右两半对称，所以 $$\|f_n\|_p^p=2\int_0^{1/2}\Bigl(\frac{2x}n\Bigr)^p\mathrm dx=\frac{n^{-p}}{p+1}.$$`,
        ],
      },
      boundedThreshold,
    ],
  },
  custom: {
    intuition: zh`$p$ 只是换一把尺子，似乎不会改变收敛与否。`,
    truth: zh`$p$ 越大，范数越看重高度。高 $n^\alpha$、宽 $n^{-\beta}$ 的方块在 $L^p$ 中趋于 $0$，当且仅当 $\alpha p<\beta$。`,
    tries: [
      {
        title: zh`停在临界的 $p$ 之前`,
        lookFor: zh`把 $p$ 从 $1.5$ 调到 $2$，最后一行就不再成立。`,
        params: { alpha: 0.5, beta: 1, p: 1.5 },
      },
      {
        title: '只变矮，不变窄',
        lookFor: '五种收敛全部成立。',
        params: { alpha: -0.5, beta: 0 },
      },
      {
        title: '只变窄，不变矮',
        lookFor: '只有一致收敛不成立。',
        params: { alpha: 0, beta: 0.5 },
      },
    ],
    proofs: [blockNumbers, boundedThreshold],
  },
  escape: {
    intuition: zh`每一点最终都不再出错，出错的范围似乎必定缩小。`,
    truth: zh`定义域的测度有限时确实如此。在 $[0,\infty)$ 上，方块不必缩小，只要一直向右走，就能离开每一点。`,
    tries: [
      {
        title: zh`在 $x=10.5$ 等它经过`,
        lookFor: zh`只有第 $10$ 项盖住这一点，此后永远是 $0$。`,
        params: { n: 10, x: '10.5' },
      },
      {
        title: zh`追到第 $200$ 项`,
        lookFor: zh`上确界、超差集的测度和范数仍然都是 $1$。`,
        params: { n: 200 },
      },
    ],
    proofs: [blockNumbers, boundedThreshold],
  },
  flat: {
    intuition: zh`一致收敛是很强的条件，似乎足以让积分也收敛。`,
    truth: zh`误差的积分不超过高度乘以定义域的测度。测度无穷时这个估计不再有用：薄层虽然越来越矮，面积 $n^{3/4}$ 却趋于无穷。`,
    tries: [
      {
        title: '看超差集突然消失',
        lookFor: zh`第 $15$ 项时测度是 $15$，第 $16$ 项时是 $0$。`,
        params: { n: 15, eps: 0.5 },
      },
      {
        title: zh`取 $p=4$`,
        lookFor: zh`变矮与变宽恰好抵消，范数恒为 $1$。`,
        params: { p: 4 },
      },
    ],
    proofs: [blockNumbers, boundedThreshold],
  },
  typed: {
    intuition: zh`算到第 $200$ 项，走势似乎已经足够说明问题。`,
    truth: zh`极限只取决于尾部，前 $200$ 项可以与它毫无关系。数值能帮你猜出结论、找到该盯住的点，证明还得自己写。`,
    tries: [
      {
        title: '不肯变矮的峰',
        lookFor: zh`峰顶在 $x=1/n$，高度总是 $1/2$。`,
        params: { expr: 'n*x/(1+(n*x)^2)', limit: '0' },
      },
      {
        title: '逼近指数函数',
        lookFor: zh`误差在 $x=1$ 处最大，$n$ 较大时约为 $\mathrm e/(2n)$。`,
        params: { expr: '(1+x/n)^n', limit: 'exp(x)' },
      },
      {
        title: '骗人的走势',
        lookFor: zh`前 $200$ 项的误差一路上升，它却一致收敛到 $0$。`,
        params: { expr: 'x*(n/100)*exp(-n/1000)', limit: '0' },
      },
    ],
    proofs: [
      {
        title: '有限多项决定不了极限',
        paragraphs: [
          zh`任取 $[0,1]$ 上的前 $M$ 项 $f_1,\dots,f_M$ 和函数 $f$。若对 $n>M$ 令 $f_n=f$，五种收敛全部成立。`,
          zh`若改令 $f_n=f+1$，误差处处为 $1$，五种收敛全部不成立。两列函数的前 $M$ 项完全相同，所以只看这些项的数值无法区分它们。`,
        ],
      },
    ],
  },
};
