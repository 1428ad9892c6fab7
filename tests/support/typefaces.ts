import { Skia, type SkTypeface } from '@shopify/react-native-skia';
import { readFileSync } from 'node:fs';

import type { Typefaces } from '@/components/plot/typefaces';

// Jest has no asset server, so the canvas's real fonts are read from disk.
function read(name: string): SkTypeface {
  const bytes = new Uint8Array(readFileSync(`assets/fonts/${name}.ttf`));
  return Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(bytes))!;
}

const typefaces: Typefaces = { sans: read('sans'), math: read('math') };

export const loadTypefaces = async (): Promise<Typefaces> => typefaces;
export const useTypefaces = (): { typefaces: Typefaces } => ({ typefaces });
