import { zh } from '@/lib/text/rich';

export const viewText = {
  upperSum: '上和',
  lowerSum: '下和',
  gap: '两和之差',
  term: zh`$f_n$`,
  earlierTerms: '前几项',
  positive: zh`$f>0$`,
  negative: zh`$f<0$`,
  map: zh`$xy$ 平面`,
  alongPath: zh`$f$ 随 $t$ 变化`,
  atOrigin: zh`$f(0,0)$`,
  probe: '探针',
};

export const translatesText = {
  assumed: zh`$a$ 假定的测度`,
  copies: zh`$n$ 平移的份数`,
  schematic: '这个集合画不出来；图中用六个两两之差为无理数的点代表它。',
  summary: '互不相交的平移都留在单位区间内，假定的测度却逐份累加',
  moved: '平移',
  sum: '合计',
  each: zh`每份的测度 $a$`,
  room: zh`$[0,1]$ 的长度`,
  total: '测度之和',
  totalSymbol: zh`$na$`,
  left: '剩下的测度',
  leftSymbol: zh`$1-na$`,
};
