import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const BINARIES = {
  linux: 'linux64-bin/hermes',
  darwin: 'osx-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};

/** Bundles a TypeScript program, whose imports start from the project's root, into one script. */
export function bundle(program: string, target = 'es2020'): string {
  const stdin = { contents: program, loader: 'ts' as const, resolveDir: process.cwd() };
  return buildSync({
    stdin,
    bundle: true,
    write: false,
    target,
    tsconfig: 'tsconfig.json',
  }).outputFiles[0].text;
}

/** Runs a script on an engine, and returns the JSON that it passes to `print`. */
export function runScript(engine: string, flags: string[], script: string) {
  const folder = mkdtempSync(join(tmpdir(), 'fanlijing-'));
  try {
    writeFileSync(join(folder, 'script.js'), script);
    return JSON.parse(
      execFileSync(engine, [...flags, join(folder, 'script.js')], {
        encoding: 'utf8',
        maxBuffer: 1e8,
      }),
    );
  } finally {
    rmSync(folder, { recursive: true });
  }
}

/** Runs a program on Hermes 0.12, which needs Babel for classes and block scope. */
export function runOnHermes(program: string) {
  const { code } = transformSync(bundle(program), {
    configFile: false,
    compact: true,
    plugins: ['classes', 'block-scoping', 'unicode-regex', 'named-capturing-groups-regex'].map(
      (name) => `@babel/plugin-transform-${name}`,
    ),
  });
  return runScript(
    `node_modules/hermes-engine-cli/${BINARIES[process.platform]}`,
    ['-O', '-w'],
    code,
  );
}
