import { Asset } from 'expo-asset';

/** Starts the bundled CanvasKit. Nothing may import Skia until this has resolved. */
export async function loadSkia(): Promise<void> {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- how Metro names an asset
  const { uri } = Asset.fromModule(require('canvaskit-wasm/bin/full/canvaskit.wasm'));
  await LoadSkiaWeb({ locateFile: () => uri });
}
