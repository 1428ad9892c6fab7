import { zh } from '@/lib/text/rich';

export const viewText = {
  upperSum: '上和',
  lowerSum: '下和',
  term: zh`$f_n$`,
  earlierTerms: '前几项',
  positive: zh`$f>0$`,
  negative: zh`$f<0$`,
  map: zh`$xy$ 平面`,
  alongPath: zh`沿路径，$f$ 随 $t$ 变化`,
};
