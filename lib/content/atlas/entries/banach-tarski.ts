import { type Counterexample } from '@/lib/atlas/entry';
import { defineView } from '@/lib/atlas/views/view';
import { pieceOf, REASSEMBLIES, wordsUpTo } from '@/lib/math/free-group';
import { exact } from '@/lib/math/quantity';
import { coverOf } from '@/lib/modules/banach/analyse';
import { PHASES } from '@/lib/modules/banach/pieces';
import { piecesFigure } from '@/lib/modules/banach/tree-figures';
import { zh } from '@/lib/text/rich';

/** A tree of this depth, once moved, covers the words that are one letter shorter. */
const DEPTH = 5;

export const banachTarski: Counterexample = {
  id: 'banach-tarski',
  name: '巴拿赫-塔斯基分球',
  aliases: ['分球悖论', '分球怪论', '巴拿赫-塔尔斯基悖论', 'Banach-Tarski paradox'],
  topic: 'measure',
  point: '一个球分成有限块，拼出同样的两个',
  claim: zh`把一个立体分成有限块，经刚体运动拼成另一个立体，体积不变。`,
  construction: [
    zh`设 $a$、$b$ 分别是绕 $z$ 轴、$x$ 轴转 $\arccos(1/3)$ 的旋转，$A$、$B$ 是它们的逆。由这四个字母写成、互逆字母不相邻的字叫既约字，连同空字 $e$ 组成群 $F$。`,
    zh`按最左边的字母是 $a$、$A$、$b$、$B$，把既约字分成 $P_1$ 到 $P_4$，但把 $e,A,A^2,\dots$ 都归入 $P_1$。消去首字母可知$$F=P_1\sqcup aP_2=P_3\sqcup bP_4.$$`,
  ],
  proof: [
    zh`**不同的既约字是不同的旋转。**长为 $n$ 的字把 $(0,\sqrt2,0)$ 送到 $(x,y\sqrt2,z)/3^n$，其中 $v=(x,y,z)$ 是整数向量。再作用 $a^{\pm1}$ 或 $b^{\pm1}$，$v$ 分别变成$$(x\mp4y,\ \allowbreak y\pm2x,\ 3z),$$$$(3x,\ y\mp2z,\ \allowbreak z\pm4y).$$`,
    zh`模 $3$ 看，这是把 $v$ 变成 $(u\cdot v)u$，其中 $u$ 分别是 $(\mp1,1,0)$ 和 $(0,1,\pm1)$。起点 $(0,1,0)$ 与每个 $u$ 的内积是 $1$；两个 $u$ 的内积只在字母互逆时才是 $3$ 的倍数。所以非空既约字给出的 $y$ 不被 $3$ 整除，不等于 $3^n$，这个字不是恒等旋转。`,
    zh`**复制球面的大部分。**每个非恒等旋转在单位球面上恰有两个不动点，$F$ 的这些点组成可数集 $D$。若 $p$ 是 $w$ 的不动点，则 $gp$ 是 $gwg^{-1}$ 的不动点，所以 $F$ 保持 $D$ 不变，球面的其余部分 $X$ 分成 $F$ 的轨道。用选择公理从每条轨道取一点组成 $M$，则 $X$ 的每一点唯一地写成 $wp$，其中 $w\in F$，$p\in M$。于是四块 $P_iM$ 分割 $X$；$P_1M$ 与 $aP_2M$ 拼成一个 $X$，$P_3M$ 与 $bP_4M$ 拼成另一个。`,
    zh`**补上可数个洞。**取一条不经过 $D$ 的直径为轴。转若干次后能把 $D$ 的某点送入 $D$ 的角只有可数个，避开它们，得到旋转 $\rho$，使 $D,\rho D,\rho^2D,\dots$ 互不相交。$\rho$ 把它们的并 $H$ 变成 $H\setminus D$，所以球面分成两块就能拼成 $X$，反过来也一样。`,
    zh`**从球面到球。**把每个点换成通向它的半径，就复制了去掉球心的球。在球内取一个过球心的小圆，沿它每次转 $1$ 弧度，球心和它的各次像互不相同；把这列点转一次，恰好空出球心。有限次“分成有限块再拼合”的复合仍是这样的操作，所以一个球能拼成两个，体积加倍。`,
  ],
  repair: zh`要求每一块都**勒贝格可测**。测度有限可加，又在刚体运动下不变，体积就不会改变。`,
  view: defineView({
    controls: {
      by: { label: '拼法', options: { a: zh`$P_1\sqcup aP_2$`, b: zh`$P_3\sqcup bP_4$` } },
      t: { label: zh`$t$ 移动的进度`, min: 0, max: 1, step: 0.02, initial: 0 },
    },
    lookFor: zh`把 $t$ 拖到 $1$：只用两块就铺满整棵树；换一种拼法，另两块又铺满一棵。读数只数长度不超过 $4$ 的 $161$ 个字。`,
    schematic: zh`球的各块画不出来；图中是群 $F$ 的四块，每个顶点是一个既约字。`,
    show({ by, t }) {
      const { stays, moves } = REASSEMBLIES[by];
      const words = wordsUpTo(DEPTH - 1).filter((w) => [stays, moves].includes(pieceOf(w)));
      const { stayed, moved } = coverOf(by, DEPTH);
      return {
        figure: piecesFigure(DEPTH, t * PHASES[by]),
        readouts: [
          { name: '两块原有的字数', quantity: exact(words.length) },
          { name: '拼好后的字数', quantity: exact(stayed + moved) },
        ],
      };
    },
  }),
  related: ['vitali-set'],
  module: { id: 'banach' },
};
