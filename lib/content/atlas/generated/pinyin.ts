// Written by `npm run atlas`.
export const pinyin: Record<string, string[]> = {
  'cantor-function': ['ji hu chu chu ke dao qie dao shu wei ling que fei chang shu', 'kang tuo er han shu', 'mo gui jie ti', 'kang tuo han shu'],
  'escaping-bump': ['zhu dian shou lian dao ling que bu yi ce du shou lian', 'yuan qu fang kuai', 'ye ge luo fu ding li'],
  'moving-spike': ['chu chu shou lian dao ling ji fen que shi zhong shi yi', 'yi dong jian feng', 'fa tu yin li', 'ji xian yu ji fen huan xu'],
  'typewriter': ['yi ce du shou lian que zai mei yi dian dou bu shou lian', 'da zi ji xu lie', 'li si ding li'],
  'fading-bump': ['ji fen shou lian dao ling que mei you ke ji de kong zhi han shu', 'jian ai de yuan qu fang kuai', 'kong zhi shou lian ding li'],
  'power-sequence': ['mei yi xiang dou lian xu zhu dian ji xian que you tiao yue', 'mi han shu lie', 'di ni ding li'],
  'alternating-powers': ['ji hu chu chu shou lian zhi you yi ge dian lai hui tiao', 'jiao cuo mi'],
  'oscillating-sines': ['yi zhi you jie que mei you ji hu chu chu shou lian de zi lie', 'zheng xian lie', 'a er ze la a si ke li ding li'],
  'slow-tide': ['you zi lie yi zhi shou lian zheng lie que bu yi ce du shou lian', 'yue lai yue man de zhang luo', 'zi lie shou lian'],
  'spreading-bump': ['yi zhi shou lian dao ling ji fen que qu yu wu qiong', 'tan ping bao ceng', 'wu qiong qu jian shang de yi zhi shou lian'],
  'tall-typewriter': ['wu zhong shou lian li zhi you yi ce du shou lian cheng li', 'chang gao de da zi ji xu lie'],
  'thinning-bump': ['zhu dian qie yi ce du shou lian que bu jin yi zhi shou lian', 'jian zhai de yuan qu fang kuai', 'ji hu yi zhi shou lian'],
  'smoothed-corner': ['guang hua han shu lie yi zhi shou lian ji xian que bu ke dao', 'mo yuan de jian jiao', 'yi zhi ji xian de ke dao xing'],
};
