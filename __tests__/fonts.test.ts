import { openSync } from 'fontkit';

import { shownCharacters } from '@/dev/characters';

const missingFrom = (name, characters) => {
  const font = openSync(`assets/fonts/${name}.ttf`);
  return [...characters].filter((c) => !font.hasGlyphForCodePoint(c.codePointAt(0))).join('');
};

const shown = shownCharacters();

// After adding text, run `npm run fonts`. A character that stays missing needs a formula or an icon.
test.each(['serif', 'serif-bold', 'sans', 'sans-bold'])(
  '%s holds every character shown',
  (name) => {
    expect(missingFrom(name, shown)).toBe('');
  },
);

test('the face for numbers holds every sign that the formatter prints', () => {
  expect(missingFrom('math', '0123456789.,/[]()+−×=≈≤≥∈∞\u00a0')).toBe('');
});
