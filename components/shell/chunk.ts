export type Screens = typeof import('@/components/screens');

/** Runs the screens' code, which needs Skia. Merely fetching this file's chunk runs none of it. */
export function openScreens(): Screens {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would run at once
  return require('@/components/screens');
}
