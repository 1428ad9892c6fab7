import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const names = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];
const executablePath =
  process.env.CHROMIUM_PATH ??
  process.env.PATH.split(delimiter)
    .flatMap((folder) => names.map((name) => join(folder, name)))
    .find((path) => existsSync(path));

if (!executablePath) throw new Error('Put Chromium on PATH, or set CHROMIUM_PATH to it.');

/** Plots need WebGL, which a machine without a GPU gets from SwiftShader. */
export const launchOptions = {
  executablePath,
  args: ['--enable-unsafe-swiftshader', '--disable-quic'],
};
