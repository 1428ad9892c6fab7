import * as entries from '@/lib/content/atlas/generated/entries';
import { pinyin } from '@/lib/content/atlas/generated/pinyin';
import * as theories from '@/lib/content/atlas/generated/theories';

import { buildAtlas, type Atlas } from './atlas';

export const atlas: Atlas = buildAtlas(Object.values(theories), Object.values(entries), pinyin);
