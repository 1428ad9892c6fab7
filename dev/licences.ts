// Collects the notices that About shows. Run `npm run licences` after changing a dependency.
import { openSync } from 'fontkit';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const read = (path: string): string => readFileSync(path, 'utf8');
const manifest = (name: string) => JSON.parse(read(`node_modules/${name}/package.json`));

/** A package and all that it depends on. */
function withDependencies(name: string): string[] {
  return [name, ...Object.keys(manifest(name).dependencies ?? {}).flatMap(withDependencies)];
}

/** A package that ships no licence file is credited from its manifest. */
function packageNotice(name: string) {
  const { license, repository } = manifest(name);
  const file = readdirSync(`node_modules/${name}`).find((entry) => /^licen[cs]e/i.test(entry));
  const source = (repository?.url ?? repository)?.replace(/^git\+/, '');
  const text = file ? read(`node_modules/${name}/${file}`) : `${license} License: ${source}`;
  return { name, licence: license, text };
}

const notoLicence = (font: string) => read(`node_modules/@expo-google-fonts/${font}/LICENSE_FONT`);

const packages = new Set([
  'react-native',
  ...Object.keys(JSON.parse(read('package.json')).dependencies),
  ...withDependencies('victory-native'),
  'canvaskit-wasm',
]);

const notices = [
  ...[...packages].filter((name) => !name.startsWith('@types/')).map(packageNotice),
  ...Object.entries({
    'Noto Serif SC': notoLicence('noto-serif-sc'),
    'Noto Sans SC': notoLicence('noto-sans-sc'),
    'KaTeX Main': openSync('assets/fonts/math.ttf').getName('license'),
  }).map(([name, text]) => ({ name, licence: 'OFL-1.1', text })),
];

/** Joins hard-wrapped lines, so that the text flows on a narrow screen. */
const reflow = (text: string): string =>
  text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/-{4,}/g, '').replace(/\s+/g, ' ').trim())
    .join('\n\n');

function groupBy<T>(items: T[], key: (item: T) => string): [string, T[]][] {
  return [...new Set(items.map(key))].map((k) => [k, items.filter((item) => key(item) === k)]);
}

const licences = groupBy(notices, ({ licence }) => licence).map(([licence, group]) => ({
  licence,
  notices: groupBy(group, ({ text }) => reflow(text)).map(([text, same]) => ({
    names: same.map(({ name }) => name),
    text,
  })),
}));

writeFileSync('assets/licences.json', JSON.stringify(licences));
