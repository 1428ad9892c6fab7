// Gives the exported web app its content security policy and its service worker.
import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { generateSW } from 'workbox-build';

// Added here and not in public/index.html, because the development server needs eval.
const policy = [
  "default-src 'self'",
  "script-src 'self' 'wasm-unsafe-eval'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

const page = readFileSync('dist/index.html', 'utf8');
const meta = `<meta http-equiv="Content-Security-Policy" content="${policy}" />`;
writeFileSync('dist/index.html', page.replace('<title>', `${meta}<title>`));

const integrityOf = (url) =>
  `sha384-${createHash('sha384')
    .update(readFileSync(`dist/${url}`))
    .digest('base64')}`;

const { count, size, warnings } = await generateSW({
  globDirectory: 'dist',
  globPatterns: ['**/*'],
  // The defaults would leave out CanvasKit, which is large and lies under node_modules.
  globIgnores: ['metadata.json'],
  maximumFileSizeToCacheInBytes: 12e6,
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
  // An update fails as a whole if the host still serves a file of another version.
  manifestTransforms: [
    (entries) => ({
      manifest: entries.map((entry) => ({ ...entry, integrity: integrityOf(entry.url) })),
    }),
  ],
  navigateFallback: '/index.html',
  // The first visit works offline at once. An update waits until every tab has closed.
  clientsClaim: true,
  skipWaiting: false,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  swDest: 'dist/sw.js',
});

if (warnings.length > 0) throw new Error(warnings.join('\n'));
console.log(`Precached ${count} files, ${(size / 1e6).toFixed(1)} MB`);
