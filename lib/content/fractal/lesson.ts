import type { Lesson } from '@/lib/content/lesson';
import type { Shape } from '@/lib/math/fractals';
import type { FractalParams } from '@/lib/modules/fractal/params';
import { zh, type Rich } from '@/lib/text/rich';

type FractalLesson = Lesson<FractalParams>;

const tries: FractalLesson['tries'] = [
  {
    title: '网格恰好对齐',
    lookFor: zh`康托尔集的方格数每行正好翻倍，各点全落在参照线上。`,
    params: { shape: 'cantor', level: 6, kMax: 8, k: 3 },
  },
  {
    title: '只用最粗的三种方格',
    lookFor: zh`科赫曲线的斜率明显偏小；再把 $k$ 的最大值调大，看它怎样变。`,
    params: { shape: 'koch', level: 6, kMax: 2, k: 2 },
  },
  {
    title: '粗方格带来的偏差',
    lookFor: '谢尔宾斯基三角形最后几行的相邻斜率，比整体拟合更接近维数。',
    params: { shape: 'sierpinski', level: 7, kMax: 8, grid: 2, k: 4 },
  },
];

/** These hold for any of the figures, given the blocks that its own first proof sets up. */
const sharedProofs: FractalLesson['proofs'] = [
  {
    title: zh`豪斯多夫维数等于 $d$`,
    paragraphs: [
      zh`用可数个直径不超过 $\delta$ 的集合 $U_i$ 盖住 $K$，记直径为 $|U_i|$。对 $\sum|U_i|^s$ 取下确界，再令 $\delta\to0$，得到豪斯多夫测度 $H^s(K)$。使它为零的 $s$ 的下确界叫豪斯多夫维数。若 $s<t$，则$$\textstyle\sum|U_i|^t\le\delta^{t-s}\sum|U_i|^s,$$所以只要证明 $0<H^d(K)<\infty$，维数就是 $d$。`,
      zh`**上界。**第 $n$ 级的 $m^n$ 个块盖住 $K$，直径都是 $b^{-n}$，而 $m^n(b^{-n})^d=1$。所以 $H^d(K)\le1$。`,
      zh`**一个集合碰不到太多的块。**设 $0<|U|<1$，取 $n$ 使 $b^{-n}\le|U|<b^{1-n}$。与 $U$ 相交的第 $n$ 级块，都在以 $U$ 中一点为心、半径为 $2|U|$ 的圆盘里。它们内部互不相交，每块的面积大于 $A|U|^2/b^2$，其中 $A$ 是 $T$ 的面积。比较面积，块数不超过常数 $c=4\pi b^2/A$。对直线上的康托尔集改为比较长度，得 $c=4b$。`,
      zh`**下界。**任取 $K$ 的一个覆盖，各直径小于 $1$。把每个 $U_i$ 稍稍扩大成开集，$\sum|U_i|^d$ 的增量可以任意小；$K$ 是紧集，于是只需考虑有限个非空开集。按上一段为 $U_i$ 取 $n_i$，再取不小于所有 $n_i$ 的 $L$。`,
      zh`第 $L$ 级的每个块都含有 $K$ 的点，因而碰到某个 $U_i$，它所属的第 $n_i$ 级块也就碰到 $U_i$。数一数第 $L$ 级的块，得 $m^L\le\sum c\,m^{L-n_i}$，所以$$\textstyle\sum|U_i|^d\ge\sum m^{-n_i}\ge1/c.$$因此 $H^d(K)\ge1/c>0$。`,
    ],
  },
  {
    title: zh`盒维数也等于 $d$`,
    paragraphs: [
      zh`设边长为 $\varepsilon$ 的方格中有 $M(\varepsilon)$ 个与 $K$ 相交。盒维数是 $\varepsilon\to0$ 时 $\ln M(\varepsilon)/\ln(1/\varepsilon)$ 的极限。`,
      zh`设 $\varepsilon<1/2$，取 $n$ 使 $b^{-n}\le\varepsilon<b^{1-n}$。第 $n$ 级的每个块至多碰到 $4$ 个方格，所以$$M(\varepsilon)\le4m^n\le4m\,\varepsilon^{-d}.$$`,
      zh`这些方格又是 $K$ 的一个覆盖，直径不超过 $\sqrt2\,\varepsilon$。由上一个证明的下界，$$M(\varepsilon)\,(\sqrt2\,\varepsilon)^d\ge1/c.$$于是 $\ln M(\varepsilon)$ 与 $d\ln(1/\varepsilon)$ 之差有界，所求极限是 $d$。`,
      zh`这个有界的差随网格而变，在有限几个 $\varepsilon$ 上会带偏斜率；表中的 $N(\varepsilon)$ 数的又是有限层级的图形。所以方格数虽然精确，斜率仍只是估计。`,
    ],
  },
  {
    title: '两种维数并不总是相等',
    paragraphs: [
      zh`取 $E=\mathbb{Q}\cap[0,1]$。它在 $[0,1]$ 中稠密，那里的每个方格都碰到它，方格数与 $1/\varepsilon$ 至多差 $1$，所以盒维数是 $1$。`,
      zh`$E$ 又是可数集。用长为 $\delta/2^i$ 的区间盖住第 $i$ 个点，则对任何 $s>0$，$$\sum_{i=1}^{\infty}(\delta/2^i)^s=\frac{\delta^s}{2^s-1},$$它随 $\delta$ 趋于 $0$，所以豪斯多夫维数是 $0$。区别在于：方格必须一样大，豪斯多夫的覆盖可以有大有小。`,
    ],
  },
];

interface OwnText {
  intuition: Rich;
  /** Why the dimension is what it is. */
  similarity: Rich;
  /** Sets up the blocks T, the numbers m, b and d, and the limit K. */
  blocks: Rich[];
  /** Proves the verdict's reason and the bound on the distance to the limit. */
  size: Rich[];
}

function lessonOf({ intuition, similarity, blocks, size }: OwnText): FractalLesson {
  return {
    intuition,
    truth: zh`${similarity}数方格估计的是**盒维数**；图形自相似，各个副本又互不重叠（开集条件），所以它等于**豪斯多夫维数**。`,
    tries,
    proofs: [
      { title: '自相似与开集条件', paragraphs: blocks },
      ...sharedProofs,
      { title: '极限有多大，图形离它多远', paragraphs: size },
    ],
  };
}

export const fractalLessons: Record<Shape, FractalLesson> = {
  cantor: lessonOf({
    intuition: zh`长度为零、碎得不含任何区间的集合，似乎和单个点一样是零维的。`,
    similarity: zh`把 $d$ 维的东西缩小到 $1/3$，它的“分量”变为 $3^{-d}$ 倍。康托尔集是 $2$ 个这样的副本之并，于是 $2\cdot3^{-d}=1$，即 $d=\ln2/\ln3$。`,
    blocks: [
      zh`取 $T=[0,1]$。映射 $x/3$ 与 $(x+2)/3$ 把它变成 $[0,1/3]$ 与 $[2/3,1]$：两者都含于 $T$，内部互不相交。这就是开集条件。`,
      zh`记 $m=2$，$b=3$，$d=\ln m/\ln b$。重复 $n$ 次，得到 $m^n$ 个直径为 $b^{-n}$、内部互不相交的闭区间，称为第 $n$ 级的块。各级块的并逐级缩小，它们的交就是康托尔集 $K$。它是紧集，并含有每个块的端点。`,
    ],
    size: [
      zh`$K$ 含于第 $n$ 级各块之并，长度不超过 $(2/3)^n$，所以是 $0$。每一串无穷的“向左、向右”由闭区间套定出 $K$ 的一个点，不同的串给出不同的点，所以 $K$ 不可数。`,
      zh`第 $n$ 级图形中不属于 $K$ 的点，落在以后挖掉的某个空隙里。空隙至多长 $3^{-n-1}$，两端都属于 $K$，所以该点离 $K$ 不超过 $3^{-n}/6$。`,
    ],
  }),
  koch: lessonOf({
    intuition: zh`一笔画成、又不占面积的曲线，维数似乎只能是 $1$。`,
    similarity: zh`把 $d$ 维的东西缩小到 $1/3$，它的“分量”变为 $3^{-d}$ 倍。科赫曲线是 $4$ 个这样的副本之并，于是 $4\cdot3^{-d}=1$，即 $d=\ln4/\ln3$。`,
    blocks: [
      zh`取以 $[0,1]$ 为底、高为 $\sqrt3/6$ 的等腰闭三角形 $T$。在第 $1$ 级折线的 $4$ 条线段上方，各立一个缩小到 $1/3$ 的 $T$。它们的顶点都在 $T$ 的边上，所以都含于 $T$；它们的内部被直线 $x=1/3$、$x=1/2$、$x=2/3$ 隔开，所以互不相交。这就是开集条件。`,
      zh`记 $m=4$，$b=3$，$d=\ln m/\ln b$。重复 $n$ 次，得到 $m^n$ 个直径为 $b^{-n}$、内部互不相交的闭三角形，称为第 $n$ 级的块，它们的底边连成第 $n$ 级折线。各级块的并逐级缩小，它们的交就是极限曲线 $K$。它是紧集，并含有每个块底边的端点。`,
    ],
    size: [
      zh`让各级折线都在单位时间内匀速走完。同一时刻，第 $n$ 级及以后各级的位置都在同一个第 $n$ 级块里，所以折线一致收敛到一条连续曲线。它含于 $K$，又经过每个块，因此恰好走遍 $K$。`,
      zh`第 $n$ 级折线的顶点依次落在极限曲线上，所以它是一条内接折线，长为 $(4/3)^n$。曲线的长度是内接折线长度的上确界，因而是无穷。第 $n$ 级各块的总面积是 $T$ 的 $(4/9)^n$ 倍，所以 $K$ 的面积是 $0$。`,
      zh`$K$ 的每个点都在某个第 $n$ 级块里，离底边不超过块的高 $3^{-n}\sqrt3/6$。反过来，曲线在块内连接底边的两端，过底边任一点的垂线都在块内与它相交，所以折线的点离 $K$ 也不超过这个数。`,
    ],
  }),
  sierpinski: lessonOf({
    intuition: zh`三角形的面积挖光以后，似乎只剩下一些一维的边。`,
    similarity: zh`把 $d$ 维的东西缩小到 $1/2$，它的“分量”变为 $2^{-d}$ 倍。这个图形是 $3$ 个这样的副本之并，于是 $3\cdot2^{-d}=1$，即 $d=\ln3/\ln2$。`,
    blocks: [
      zh`取边长为 $1$ 的闭正三角形 $T$。分别以三个顶点为中心把它缩小一半，得到的三个三角形都含于 $T$，彼此只在 $T$ 各边的中点相接，内部互不相交。这就是开集条件。`,
      zh`记 $m=3$，$b=2$，$d=\ln m/\ln b$。重复 $n$ 次，得到 $m^n$ 个直径为 $b^{-n}$、内部互不相交的闭三角形，称为第 $n$ 级的块。各级块的并逐级缩小，它们的交就是极限图形 $K$。它是紧集，并含有每个块的顶点。`,
    ],
    size: [
      zh`第 $n$ 级各块的总面积是 $T$ 的 $(3/4)^n$ 倍，所以 $K$ 的面积是 $0$。每个块的边都由下一级块的边拼成，因而整条留在 $K$ 里。同级的块至多在顶点相接，所以这些边共长 $3\,(3/2)^n$，随 $n$ 趋于无穷。`,
      zh`第 $n$ 级图形中不属于 $K$ 的点，落在以后挖掉的某个正三角形里。它的边长至多是 $2^{-n-1}$，三条边都属于 $K$，所以该点离 $K$ 不超过内切圆半径的最大值 $2^{-n}\sqrt3/12$。`,
    ],
  }),
};
