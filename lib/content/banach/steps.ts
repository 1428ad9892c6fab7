import { zh, type Rich } from '@/lib/text/rich';

interface StepText {
  title: string;
  idea: Rich;
  /** The step in one line of symbols. */
  formula: Rich;
  /** Whether the axiom of choice has been used yet, and why. */
  choice: string;
  details: readonly { tag: '证明' | '细节'; title: string; paragraphs: readonly Rich[] }[];
}

const claim: StepText = {
  title: '一个球，拼成两个',
  idea: zh`实心球可以分成有限个点集，只经旋转和平移，就拼成两个与原来一样大的球。这似乎不可能。先看一个小把戏：自然数集能吞下一个多出的点。`,
  formula: zh`$\textcolor{s1}{\mathbb N}\sqcup\textcolor{s2}{\{p\}}\sim\mathbb N$`,
  choice: '还没用到：只做了平移',
  details: [
    {
      tag: '细节',
      title: '“拼成”是什么意思',
      paragraphs: [
        zh`若 $X$ 能分成有限个互不相交的子集，每个子集各做一次刚体运动后仍互不相交，并且合起来恰好是 $Y$，就说二者**等度可分解**，记作 $X\sim Y$。符号 $\sqcup$ 表示不相交的并。`,
        zh`这个关系可以传递：$X\sim Y$ 用了 $m$ 块，$Y\sim Z$ 用了 $n$ 块，把 $Y$ 的两种分法叠在一起，至多 $mn$ 块就给出 $X\sim Z$。所以证明可以分几次拼。`,
        zh`定理说，三维空间里的一个闭球与两个互不相交、半径与它相同的闭球之并等度可分解。这里的“块”是任意点集，不必连成一片，也不是刀能切出来的。`,
      ],
    },
  ],
};

const freeGroup: StepText = {
  title: '四个字母的自由群',
  idea: zh`把 $a$、$b$ 和它们的逆排成一串，叫做字。相邻的互逆字母可以消去，消完得到**既约字**。全体既约字组成自由群 $F$，每个字是树上的一个顶点。`,
  formula: zh`$aa^{-1}=a^{-1}a=bb^{-1}=b^{-1}b=e$`,
  choice: '还没用到：消去有固定规则',
  details: [
    {
      tag: '细节',
      title: '怎样读这棵树',
      paragraphs: [
        zh`中心是没有字母的空字 $e$。从左往右读一个字：$a$ 向右，$a^{-1}$ 向左，$b$ 向上，$b^{-1}$ 向下。这棵树叫凯莱图；越往外边画得越短，只是为了放得下。`,
        zh`消去一对字母，就是删掉一段去而复返的路，终点不变。树上从中心到终点不走回头路的走法只有一种，所以无论先消哪一对，得到的既约字都相同。`,
        zh`两个字相乘，就是连起来再消去。$e$ 是单位元；把一个字倒过来写，再把每个字母换成它的逆，就得到逆元。长度不超过 $n$ 的既约字有 $2\cdot3^n-1$ 个，所以 $F$ 可数。`,
      ],
    },
  ],
};

const paradox: StepText = {
  title: '一个群，拼出两个自己',
  idea: zh`按首字母把 $F$ 分成四枝，再把 $e$ 和 $a^{-1}$ 的各次幂划给 $\textcolor{s2}{P_1}$。用 $a$ 左乘 $\textcolor{s1}{P_2}$，首字母被消去，这一块就铺满了 $\textcolor{s2}{P_1}$ 以外的全部。另两块同理。`,
  formula: zh`$F=\textcolor{s2}{P_1}\sqcup a\textcolor{s1}{P_2}=\textcolor{s3}{P_3}\sqcup b\textcolor{s4}{P_4}$`,
  choice: '还没用到：四块都明确写出',
  details: [
    {
      tag: '证明',
      title: '不重不漏的四块',
      paragraphs: [
        zh`记 $S(g)$ 为最左边的字母是 $g$ 的既约字全体，$T=\{e,a^{-1},a^{-2},\dots\}$。令$$\textcolor{s2}{P_1}=S(a)\cup T,\quad\textcolor{s1}{P_2}=S(a^{-1})\setminus T,$$$$\textcolor{s3}{P_3}=S(b),\quad\textcolor{s4}{P_4}=S(b^{-1}).$$每个既约字恰好属于其中一块。`,
        zh`$b^{-1}w$ 是既约字，当且仅当既约字 $w$ 不以 $b$ 开头。所以 $bP_4=F\setminus P_3$。`,
        zh`同理 $aS(a^{-1})=F\setminus S(a)$。从 $S(a^{-1})$ 里拿走的 $a^{-1},a^{-2},\dots$ 左乘 $a$ 后恰好是 $T$，所以 $aP_2=F\setminus P_1$。`,
        zh`为什么要有 $T$？空字没有首字母，只按首字母分会漏掉它。让一整列字各挪一位，就给它腾出了位置，这正是第 1 步的把戏。`,
      ],
    },
  ],
};

const rotations: StepText = {
  title: '把字母变成旋转',
  idea: zh`让 $a$ 绕 $z$ 轴、$b$ 绕 $x$ 轴各转 $\arccos(1/3)$。每个字从右往左执行，就是一个旋转。只要不走回头路，点 $p=(0,1,0)$ 就再也回不到原处。`,
  formula: zh`$wp=(x,\,y\sqrt2,\,z)\,/\,\allowbreak(3^n\sqrt2)$`,
  choice: '还没用到：只是整数运算',
  details: [
    {
      tag: '证明',
      title: '不同的字是不同的旋转',
      paragraphs: [
        zh`转角的余弦是 $1/3$，正弦是 $2\sqrt2/3$。按上式记录长为 $n$ 的字 $w$ 把 $p$ 送到的位置，每个字母就把整数组 $(x,y,z)$ 变成整数组：$$a^{\pm1}:\ (x\mp4y,\ \allowbreak y\pm2x,\ 3z),$$$$b^{\pm1}:\ (3x,\ \allowbreak y\mp2z,\ z\pm4y).$$`,
        zh`以下都模 3 来看。刚做完 $a^{\pm1}$ 时，$x\equiv\mp y$ 且 $z\equiv0$；刚做完 $b^{\pm1}$ 时，$z\equiv\pm y$ 且 $x\equiv0$。第一个字母做完后 $y=1$。`,
        zh`既约字的下一个字母不会是上一个的逆。若重复上一个字母，新的 $y$ 同余于 $-y$；若换一根轴，新的 $y$ 同余于 $y$。所以 $y$ 永远不是 3 的倍数。连同起点，“上一个字母加三个余数”总共只有九种状态。`,
        zh`而 $wp=p$ 要求 $y=3^n$，当 $n\ge1$ 时它是 3 的倍数。因此非空的既约字都会移动 $p$。若 $up=vp$，则 $v^{-1}u$ 固定 $p$，只能 $u=v$。这些旋转组成的群就与 $F$ 同构。`,
      ],
    },
  ],
};

const poles: StepText = {
  title: '先拿掉转不动的点',
  idea: zh`一个点被所有的字送到的位置，组成它的**轨道**。可是 $e$ 以外的每个旋转都固定两个**极点**，按字着色会在那里冲突。先拿掉全体极点 $D$。`,
  formula: zh`$x\in S^2\setminus D,\ u\ne v\ \Rightarrow\ ux\ne vx$`,
  choice: '还没用到：极点能逐个列出',
  details: [
    {
      tag: '证明',
      title: '剩下的每条轨道都是群的副本',
      paragraphs: [
        zh`记单位球面为 $S^2$。不是恒等的旋转在球面上恰好固定转轴的两端。把非空既约字按长度和字母顺序排队，每个字的两个极点按坐标的字典序排队，就列出了整个 $D$。所以 $D$ 可数，而球面不可数。`,
        zh`若 $w\ne e$ 固定 $x$，则 $gwg^{-1}\ne e$ 固定 $gx$。所以极点的轨道里全是极点，$F$ 把 $S^2\setminus D$ 仍然变到 $S^2\setminus D$。`,
        zh`设 $x\notin D$ 且 $ux=vx$，则 $v^{-1}u$ 固定 $x$，只能 $u=v$。于是 $w\mapsto wx$ 是从 $F$ 到这条轨道的双射。这样的作用叫做**自由作用**。`,
      ],
    },
  ],
};

const representatives: StepText = {
  title: '每条轨道选一个代表',
  idea: zh`定下起点 $m$，一条轨道就能像 $F$ 那样分成四块、拼出两份。但轨道有不可数条，也没有现成的起点。**选择公理**断言：有一个集合 $M$，恰含每条轨道的一个点。`,
  formula: zh`$S^2\setminus D=\textcolor{s2}{P_1M}\sqcup a\textcolor{s1}{P_2M}=\textcolor{s3}{P_3M}\sqcup b\textcolor{s4}{P_4M}$`,
  choice: '就在这里用到，只此一次',
  details: [
    {
      tag: '证明',
      title: '从一条轨道到所有轨道',
      paragraphs: [
        zh`各条轨道非空、互不相交，合起来是 $S^2\setminus D$。由选择公理取出 $M$。每个点都能唯一地写成 $wm$，其中 $w\in F$，$m\in M$：所在的轨道决定 $m$，作用自由又决定了 $w$。`,
        zh`令 $P_iM=\{wm:w\in P_i,\ \allowbreak m\in M\}$。由写法唯一，这四个集合不重不漏地分完 $S^2\setminus D$；第 3 步的两个等式也逐条轨道地成立。`,
        zh`所有轨道用的是同一个旋转 $a$，所以整块 $P_2M$ 只做了一次刚体运动，$P_4M$ 也一样。`,
      ],
    },
    {
      tag: '细节',
      title: '为什么不能定一条挑选的规则',
      paragraphs: [
        zh`“取最高的点”似乎可行，但每条轨道都在球面上稠密，可以任意接近北极，而北极属于 $D$，所以没有最高点。“取字最短的点”也不行：要先有起点，点才有对应的字。`,
        zh`图中只有一条轨道，起点是指定的 $(0,1,0)$，这不需要公理。需要公理的是同时给所有轨道指定起点；它只保证 $M$ 存在，不给出找法。`,
      ],
    },
  ],
};

const holes: StepText = {
  title: '补上极点和球心',
  idea: zh`圆周缺了一点。从缺口起每隔 1 弧度取一个点，它们永不重合。把这一列点倒转 1 弧度，缺口就补上了，也不留新的缺口。球心就这样补；选一个合适的旋转 $\rho$，还能一次补上整个 $D$。`,
  formula: zh`$E=D\sqcup\rho D\sqcup\rho^2D\sqcup\cdots,\quad\rho E=E\setminus D$`,
  choice: '已经用过，这一步不需要',
  details: [
    {
      tag: '证明',
      title: '一次补上所有极点',
      paragraphs: [
        zh`$D$ 可数，所以有一条过球心的直线不碰到 $D$，以它为轴。对 $D$ 中的两点 $x,y$（可以相同）和正整数 $n$，连转 $n$ 次把 $x$ 送到 $y$ 的转角在一周之内至多有 $n$ 个。这样的角总共可数，取此外的一个角，记这个旋转为 $\rho$。`,
        zh`于是 $D,\rho D,\rho^2D,\dots$ 两两不交。记它们的并为 $E$，则 $\rho E=E\setminus D$。转动 $E$，其余不动，就得到 $S^2\sim S^2\setminus D$。`,
        zh`先这样去掉 $D$，按第 6 步拼成两份，把其中一份平移开，再各自补回 $D$，一个球面就成了两个。`,
      ],
    },
    {
      tag: '证明',
      title: '从球面到实心球',
      paragraphs: [
        zh`把球面上的每个点 $x$ 换成半径 $\{tx:0<t\le1\}$。旋转把半径变成半径，所以同样的分法把一个去掉球心的球拼成两个。`,
        zh`在球内取一个经过球心、半径为 $1/3$ 的圆。从球心起沿圆每隔 1 弧度取一个点；$\pi$ 是无理数，这些点互不相同。把球心以外的这列点绕圆的轴倒转 1 弧度，球心就补上了。`,
        zh`所以实心球与去掉球心的球等度可分解。再用一次传递性，定理得证。`,
      ],
    },
  ],
};

const volume: StepText = {
  title: '体积并没有翻倍',
  idea: zh`假如每一块 $X_i$ 都有体积，搬动又不改变体积，就会得出下面的矛盾。所以至少有一块是**不可测集**：不是体积为零，而是根本没有体积可言。`,
  formula: zh`$V=\operatorname{vol}X_1+\dots+\operatorname{vol}X_k=2V$`,
  choice: '已经用过，不可测集源于它',
  details: [
    {
      tag: '证明',
      title: '至少有一块不可测',
      paragraphs: [
        zh`单位球的体积是 $V=4\pi/3$。若各块都勒贝格可测，由可加性，它们的测度之和是 $V$。刚体运动保持可测性和测度，搬动后各块不重不漏地组成两个球，同一个和又等于 $2V$。这与 $0<V<\infty$ 矛盾。`,
        zh`这并没有说每一块都不可测。例如补球心时搬动的那一列点是可数集，它可测，测度为零。`,
      ],
    },
    {
      tag: '细节',
      title: '能不能绕开选择公理',
      paragraphs: [
        zh`不能完全绕开。索洛维在 1970 年发表的结果是：若“存在不可达基数”与 ZFC 相容，则有一个满足 ZF 和依赖选择公理的模型，其中欧氏空间的每个子集都勒贝格可测。在那里球不能加倍。`,
        zh`所以在这个相容性假设下，ZF 加上依赖选择公理证明不了本定理。分析课里逐项选出一个数列，用到的至多是依赖选择。`,
      ],
    },
    {
      tag: '细节',
      title: '线段和圆盘为什么不行',
      paragraphs: [
        zh`巴拿赫证明了，长度和面积可以延拓到直线和平面的全部有界子集上，保持有限可加，并且在等距变换下不变。这时每一块都有“面积”，上面的矛盾躲不掉，所以线段和圆盘不能靠有限分块和等距变换加倍。`,
        zh`差别在群：直线和平面的等距变换群是可解群，装不下 $F$；三维的旋转群装得下。`,
      ],
    },
    {
      tag: '细节',
      title: '最少要几块',
      paragraphs: [
        zh`这里的证明只保证有限块，补极点和球心时还要把四块再分细。鲁滨逊在 1947 年用更精细的论证得到：实心球分五块就够，四块不够。`,
      ],
    },
  ],
};

export const steps: readonly StepText[] = [
  claim,
  freeGroup,
  paradox,
  rotations,
  poles,
  representatives,
  holes,
  volume,
];
