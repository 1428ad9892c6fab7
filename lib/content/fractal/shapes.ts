import type { Verdict } from '@/lib/content/lesson';
import type { Shape } from '@/lib/math/fractals';
import { zh, type Rich } from '@/lib/text/rich';

interface ShapeText {
  name: string;
  /** What one stage is called. */
  stage: string;
  dimension: Rich;
  /** The name of a stage's length or area. */
  size: { name: string; symbol: Rich };
  /** When a box is counted. */
  rule: string;
  verdict: Verdict;
}

export const shapeText: Record<Shape, ShapeText> = {
  cantor: {
    name: '康托尔集',
    stage: '区间',
    dimension: zh`$\ln 2/\ln 3$`,
    size: { name: '总长度', symbol: zh`$(2/3)^n$` },
    rule: '直线上的方格就是左闭右开的小区间。含有一段图形的才计入，只碰到端点的不算。',
    verdict: {
      tone: 'finding',
      title: '维数介于 0 与 1 之间',
      reason: '极限集合有不可数个点，长度为零',
    },
  },
  koch: {
    name: '科赫曲线',
    stage: '曲线',
    dimension: zh`$\ln 4/\ln 3$`,
    size: { name: '折线长度', symbol: zh`$(4/3)^n$` },
    rule: '每格含左边与下边。含有一段曲线的才计入，只碰到个别点的不算。',
    verdict: {
      tone: 'finding',
      title: '维数介于 1 与 2 之间',
      reason: '极限曲线长度无穷，面积为零',
    },
  },
  sierpinski: {
    name: '谢尔宾斯基三角形',
    stage: '图形',
    dimension: zh`$\ln 3/\ln 2$`,
    size: { name: '面积占比', symbol: zh`$(3/4)^n$` },
    rule: '每格含左边与下边。含有一块正面积的才计入，只碰到边或顶点的不算。',
    verdict: {
      tone: 'finding',
      title: '维数介于 1 与 2 之间',
      reason: '极限图形面积为零，所含线段的总长却是无穷',
    },
  },
};
