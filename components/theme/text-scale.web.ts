let scale: number | undefined;

/** The browser's font size setting, relative to its usual 16 pixels. Reading it is slow, so it is kept. */
function read(): number {
  return (scale ??= parseFloat(getComputedStyle(document.documentElement).fontSize) / 16);
}

export const useSystemTextScale: () => number = read;
