// Written by `npm run atlas`.
export const pinyin: Record<string, string[]> = {
  'cantor-function': ['ji hu chu chu ke dao qie dao shu wei ling que fei chang shu', 'kang tuo er han shu', 'mo gui jie ti', 'kang tuo han shu'],
};
