import type { Verdict } from '@/lib/content/lesson';
import type { Implication } from '@/lib/modules/convergence/implications';
import { zh } from '@/lib/text/rich';

import { modeText } from './modes';
import { sequenceText } from './sequences';

export const mapText = {
  title: '谁能推出谁',
  domain: '定义域',
  finite: '定义域测度有限',
  infinite: '定义域测度无穷',
  summary: '五种收敛之间的蕴含关系图，下面的表格逐对列出这些关系',
  legend: { always: '总成立', finiteOnly: '需测度有限', partial: '需减弱结论' },
  /** By theorem id. */
  converses: { egorov: '叶戈罗夫：去掉小测度集', riesz: '里斯：取子列' } as Record<string, string>,
  hint: '左边的能推出上边的吗？点一格，看证明或反例。',
  cell: (from: string, to: string, holds: boolean): string =>
    `${from}，${holds ? '能推出' : '推不出'}，${to}`,
  extended: zh`在 $[0,1]$ 之外让各项和极限都取 $0$，它就成了 $[0,\infty)$ 上的反例。`,
  load: '载入这个反例',
  read: '在图鉴中查看',
  partial: '不过，减弱结论就能成立：',
};

export function pairVerdict(pair: Implication): Verdict {
  const [from, to] = [modeText[pair.from].name, modeText[pair.to].name];
  if (pair.holds) {
    return {
      tone: 'holds',
      title: zh`${from} $\Rightarrow$ ${to}`,
      reason: pair.needsFiniteMeasure
        ? '成立，但离不开“测度有限”这个条件'
        : '不论测度是否有限，都成立',
    };
  }
  const { name, formula } = sequenceText[pair.refutation.sequence];
  return {
    tone: 'fails',
    title: zh`${from} $\nRightarrow$ ${to}`,
    reason: zh`反例是${name}：${formula}`,
  };
}
