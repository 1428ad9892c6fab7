import { Skia } from '@shopify/react-native-skia';

import { palettes } from '@/components/theme/tokens';
import { layOutSlide, SLIDE, type Slide } from '@/lib/plot/slide';

import { measurer } from './lettering';
import { paintDrawing } from './paint';
import { loadTypefaces } from './typefaces';

/** A figure with its title, formula and parameters as a 2880 × 1620 PNG, always on white. */
export async function figureToPng(slide: Slide): Promise<Uint8Array> {
  const typefaces = await loadTypefaces();
  const { width, margin, pixelRatio } = SLIDE;
  const blocks = layOutSlide(slide, measurer(typefaces));
  const height = blocks.reduce((sum, block) => sum + block.height, 2 * margin);

  // Painted in memory, so it takes no WebGL context and works without one.
  const surface = Skia.Surface.Make(width * pixelRatio, Math.round(height * pixelRatio));
  if (!surface) throw new Error('There is no memory for the image');
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(palettes.light.surface));
  canvas.scale(pixelRatio, pixelRatio);
  canvas.translate(margin, margin);
  for (const block of blocks) {
    paintDrawing(canvas, block, { typefaces, colors: palettes.light });
    canvas.translate(0, block.height);
  }
  const image = surface.makeImageSnapshot();
  const png = image.encodeToBytes();
  image.dispose();
  surface.dispose();
  return png;
}
