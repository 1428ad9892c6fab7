// Lists the atlas's data files for the bundler, spells their names, and reports what is still open.
import { writeFileSync } from 'node:fs';

import { factsOf, type Atlas } from '@/lib/atlas/atlas';

import { coverage } from './coverage';
import { exportListing, idsIn, linesIn, pinyinListing, type Listing } from './listings';

const MOST_LISTED = 20;

/** Lines that are still right keep their places, so that a union merge never doubles one. */
function write({ file, head, lines, foot }: Listing): void {
  const kept = linesIn(file).filter((line) => lines.includes(line));
  writeFileSync(file, [...head, ...new Set([...kept, ...lines]), ...foot, ''].join('\n'));
}

function report(atlas: Atlas): void {
  console.log(`${atlas.entries.length} entries`);
  for (const theory of atlas.theories) {
    ['P but not Q', 'P and Q but not R'].forEach((form, i) => {
      const { asked, open } = coverage(atlas, theory, i + 1);
      console.log(`${theory.kind}, "${form}": ${asked - open.length} of ${asked} answered`);
      if (!process.argv.includes(theory.kind)) return;
      open.slice(0, MOST_LISTED).forEach((question) => console.log(`  open: ${question}`));
    });
  }
  for (const { id, profile } of atlas.entries) {
    if (!profile) continue;
    const unknown = Object.keys(profile.theory.properties).filter((p) => !factsOf(profile).has(p));
    if (unknown.length > 0) console.log(`${id} leaves unknown: ${unknown.join(', ')}`);
  }
}

write(exportListing('theories'));
write(exportListing('entries'));
// The catalogue is loaded only now, since it imports the files just written.
import('@/lib/atlas/catalogue').then(({ atlas }) => {
  // `export *` silently drops a second constant of the same name.
  const lost = idsIn('entries').find((id) => !atlas.find(id));
  if (lost) {
    console.error(`${lost}.ts must export an entry with id '${lost}', under a name of its own.`);
    process.exit(1);
  }
  write(pinyinListing(atlas.entries));
  report(atlas);
});
