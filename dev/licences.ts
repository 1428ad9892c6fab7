// Collects the notices that About shows. Run `npm run licences` after changing a dependency.
import { openSync } from 'fontkit';
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

const read = (path: string): string => readFileSync(path, 'utf8');
const manifest = (folder: string) => JSON.parse(read(`${folder}/package.json`));
const dependenciesOf = (folder: string): string[] =>
  Object.keys(manifest(folder).dependencies).map((name) => `node_modules/${name}`);

/** Bundles the app for every platform, and gives the folder of each package in the source maps. */
function bundledPackages(): string[] {
  const output = '.expo/licences';
  execSync(`npx expo export --source-maps --no-bytecode --output-dir ${output}`);
  const sources: string[] = readdirSync(output, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.js.map'))
    .flatMap((file) => JSON.parse(read(`${output}/${file}`)).sources);
  rmSync(output, { recursive: true });
  return sources.flatMap(
    (path) => path.match(/(node_modules\/(@[^/]+\/)?[^/]+\/)+/)?.[0].slice(0, -1) ?? [],
  );
}

interface Notice {
  name: string;
  licence: string;
  /** The copyright lines. */
  holder: string;
  terms: string;
}

/** Joins hard-wrapped lines, so that the text flows on a narrow screen. */
const reflow = (text: string): string =>
  text
    .replace(/^\/\/|[-=]{4,}/gm, '')
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');

const TERMS = /This Font Software|Permission is hereby|Permission to use|Redistribution and use/;

/** Parts the copyright lines from the terms, which many packages share. */
function partsOf(file: string): Pick<Notice, 'holder' | 'terms'> {
  const text = reflow(file);
  const start = Math.max(0, text.search(TERMS));
  const holder = text.slice(0, start).match(/Copyright.*/s)?.[0] ?? '';
  return { holder: holder.replace(/\s+/g, ' ').trim(), terms: text.slice(start) };
}

/** One notice for each licence of a package. Without a licence file, its repository stands in. */
function packageNotices(folder: string): Notice[] {
  const { name, license, repository } = manifest(folder);
  const files = readdirSync(folder).filter((entry) => /^licen[cs]e/i.test(entry));
  const source = (repository?.url ?? repository)?.replace(/^.*(\/\/|@)|\.git$/g, '');
  return license.split(' AND ').map((licence: string, i: number) => ({
    name,
    licence,
    ...(files[i] ? partsOf(read(`${folder}/${files[i]}`)) : { holder: source, terms: '' }),
  }));
}

const notoLicence = (font: string) => read(`node_modules/@expo-google-fonts/${font}/LICENSE_FONT`);

/** Source maps miss native code, WebAssembly and the service worker. */
const SERVICE_WORKER = 'node_modules/workbox-precaching';
const packages = new Set([
  ...dependenciesOf('.'),
  SERVICE_WORKER,
  ...dependenciesOf(SERVICE_WORKER),
  ...bundledPackages().sort(),
]);

const notices: Notice[] = [
  ...[...packages].flatMap(packageNotices),
  ...Object.entries({
    'Noto Serif SC': notoLicence('noto-serif-sc'),
    'Noto Sans SC': notoLicence('noto-sans-sc'),
    'KaTeX Main': openSync('assets/fonts/math.ttf').getName('license'),
  }).map(([name, text]) => ({ name, licence: 'OFL-1.1', ...partsOf(text) })),
];

/** The largest group comes first. */
function groupBy(items: Notice[], key: (item: Notice) => string): Notice[][] {
  return [...new Set(items.map(key))]
    .map((k) => items.filter((item) => key(item) === k))
    .sort((a, b) => b.length - a.length);
}

const wording = ({ terms }: Notice): string => terms.replace(/\W/g, '');

const licences = groupBy(notices, ({ licence }) => licence).map((underLicence) => ({
  licence: underLicence[0].licence,
  texts: groupBy(underLicence, wording).map((underTerms) => ({
    credits: groupBy(underTerms, ({ holder }) => holder).map((held) => ({
      names: [...new Set(held.map(({ name }) => name))],
      holder: held[0].holder,
    })),
    terms: underTerms[0].terms,
  })),
}));

writeFileSync('assets/licences.json', JSON.stringify(licences));
