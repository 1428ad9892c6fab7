import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { customPinyin, pinyin } from 'pinyin-pro';

import type { Counterexample } from '@/lib/atlas/entry';
import { toRich, type Copy } from '@/lib/text/rich';

const CONTENT = path.join(__dirname, '../../lib/content/atlas');

/** A generated file: one line an item, in any order, between a fixed head and foot. */
export interface Listing {
  file: string;
  head: string[];
  lines: string[];
  foot: string[];
}

const NOTICE = '// Written by `npm run atlas`.';

const generated = (name: string): string => path.join(CONTENT, 'generated', `${name}.ts`);

export function linesIn(file: string): string[] {
  return readFileSync(file, 'utf8').trimEnd().split('\n');
}

export function idsIn(folder: 'entries' | 'theories'): string[] {
  return readdirSync(path.join(CONTENT, folder))
    .filter((file) => file.endsWith('.ts'))
    .map((file) => path.basename(file, '.ts'));
}

export function exportListing(folder: 'entries' | 'theories'): Listing {
  const lines = idsIn(folder).map((id) => `export * from '@/lib/content/atlas/${folder}/${id}';`);
  return { file: generated(folder), head: [NOTICE], lines, foot: [] };
}

/** Words with a character that the dictionary reads in its other way. */
const READINGS = {
  长高: 'zhǎng gāo',
  总长: 'zǒng cháng',
  光滑地: 'guāng huá de',
  一致地: 'yí zhì de',
};
customPinyin(READINGS);

function syllables(copy: Copy): string {
  const words = toRich(copy).map((span) => (span.kind === 'text' ? span.text : ' '));
  return pinyin(words.join(''), { toneType: 'none', nonZh: 'removed' }).replace(/ü/g, 'u');
}

export function pinyinListing(entries: readonly Counterexample[]): Listing {
  const lines = entries.map(({ id, point, name, aliases }) => {
    const spelled = [syllables(point), ...[name, ...aliases].map(syllables).filter(Boolean)];
    return `  '${id}': ['${spelled.join("', '")}'],`;
  });
  const head = [NOTICE, 'export const pinyin: Record<string, string[]> = {'];
  return { file: generated('pinyin'), head, lines, foot: ['};'] };
}
