// Cuts the bundled fonts down to what the app shows. Run `npm run fonts` after adding text.
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';

import { integers } from '@/lib/math/numbers';

import { shownCharacters } from './characters';

const gb2312Rows = (rows: number[]): string =>
  new TextDecoder('gbk').decode(
    Uint8Array.from(rows.flatMap((row) => integers(0xa1, 0xfe).flatMap((cell) => [row, cell]))),
  );

const latin = String.fromCodePoint(...integers(0x20, 0x7e), ...integers(0xa0, 0xff), 0x2212);
/** Titles and notes are set in the sans: punctuation, Greek and the 3,755 commonest characters. */
const everyday = gb2312Rows([0xa1, 0xa3, 0xa6, ...integers(0xb0, 0xd7)]);
const shown = latin + shownCharacters();

const faces = [
  ['serif', 'noto-serif-sc/400Regular/NotoSerifSC_400Regular', shown],
  ['serif-bold', 'noto-serif-sc/700Bold/NotoSerifSC_700Bold', shown],
  ['sans', 'noto-sans-sc/400Regular/NotoSansSC_400Regular', shown + everyday],
  ['sans-bold', 'noto-sans-sc/600SemiBold/NotoSansSC_600SemiBold', shown],
];

async function main(): Promise<void> {
  for (const [name, source, characters] of faces) {
    const whole = readFileSync(require.resolve(`@expo-google-fonts/${source}.ttf`));
    const subset = await subsetFont(whole, characters, {
      targetFormat: 'sfnt',
      noLayoutClosure: true,
    });
    writeFileSync(`assets/fonts/${name}.ttf`, subset);
  }
  copyFileSync(require.resolve('katex/dist/fonts/KaTeX_Main-Regular.ttf'), 'assets/fonts/math.ttf');
}

void main();
