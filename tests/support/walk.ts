import { entryParams } from '@/lib/atlas/entry-params';
import type { Page } from '@playwright/test';
import fc from 'fast-check';

import { atlas } from '@/lib/atlas/catalogue';
import { atlasParams } from '@/lib/atlas/params';
import { KINDS } from '@/lib/atlas/theory';
import { SHAPES } from '@/lib/math/fractals';
import { SEQUENCE_IDS } from '@/lib/modules/convergence/ids';
import { TABLES } from '@/lib/modules/pathological/params';

import { followLink } from './follow-link';
import { moduleParams } from './module-params';

const words = (text: string): string[] => text.split(/\s+/);

const NUMBERS = words(`0 -0 1 -1 2 -2 7 0.5 1/3 pi/4 e 200 2000 1e9 -1e9 1e-9 1e-15 1e-300 1e308
  0.99999999999999999999 999999999.9999999 1+1e-16 sqrt(2)^2-2 sin(pi) 2^-1074 －０．５`);

const EXPRESSIONS = words(`0 x 1/x 1/0 0/0 x/x 0^0 x^x (-1)^x ln(x) ln(-1-x^2) sqrt(-x) sin(1/x)
  tan(pi*x) tan(1/x) floor(1/x) floor(1e9*x) exp(exp(exp(9*x))) exp(-1/x^2) x^1000 1e308*x 1e-320*x
  1e15+x sin(1e9*x) 1/(x-x) abs(x)/x 1/sqrt(x) x^n n^n*x sin(n/x) 1/(n*x-1)`);

// Messages quote their input, so none of these may be a word that the walk looks for.
const MALFORMED = [
  ...words(`nan null -infinity 1e999 9^9^9^9 1/0 1..2 1e + ) sin( x,y 50% %E0 一半 🙂 $x$ \\frac{
    <b>x</b> constructor __proto__`),
  '',
  ' ',
  '9'.repeat(400),
  '('.repeat(300),
  'x+'.repeat(90) + 'x',
];

const PROPERTIES = atlas.theories.flatMap(({ properties }) => Object.keys(properties));

/** Readable values of the parameters that are not numbers, by name. */
const READABLE: Record<string, readonly string[]> = {
  expr: EXPRESSIONS,
  limit: EXPRESSIONS,
  fn: words('dirichlet thomae step expr expr'),
  tool: words('diffquot darboux volume'),
  method: words('disk shell'),
  cut: words('x y'),
  fat: words('true false'),
  step: words('0 1 2 3 4 5 6 7'),
  hList: words('1e-15,1e3 1,1,1 pi;1/3 1e-300'),
  table: TABLES,
  sequence: SEQUENCE_IDS,
  shape: SHAPES,
  kind: KINDS,
  has: PROPERTIES,
  lacks: PROPERTIES,
};

const MODULES = Object.entries({ ...moduleParams, atlas: atlasParams });

const OTHER_LINKS = words(`/ /saved /practice /settings /about /nowhere /atlas/nothing
  /pathological?saved=saved-1 /measure?saved=saved-1 /fractal?level=1&level=9`);

const KEYS = {
  slider: words('Home End PageUp PageDown ArrowLeft ArrowRight'),
  img: words('+ - 0 ArrowLeft ArrowRight ArrowUp Enter'),
};

/** One step in this many follows a link. */
const LINK_EVERY = 5;

/** Returns a function that takes the next step of the walk, after saying what that step is. */
export function walker(page: Page, seed: number, say: (step: string) => void) {
  const [draws] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat())), { seed, numRuns: 1 });
  const below = (n: number): number => draws.next().value % n;
  const pick = <T>(list: readonly T[]): T => list[below(list.length)];
  const valueFor = (name: string) => pick(below(4) ? (READABLE[name] ?? NUMBERS) : MALFORMED);

  function someLink(): string {
    if (below(6) === 0) return pick(OTHER_LINKS);
    const { id, view } = pick(atlas.entries);
    const [path, { fields }] = below(5) ? pick(MODULES) : [`atlas/${id}`, entryParams(view)];
    const names = Object.keys(fields).filter(() => below(3));
    return `/${path}?${new URLSearchParams(names.map((name) => [name, valueFor(name)]))}`;
  }

  /** Picks a kind of control first, or the many buttons would crowd out the few fields. */
  function someControl() {
    return page.evaluateHandle(
      ([kind, index]) => {
        const front = document.querySelector('[role=dialog]') ?? document;
        const usable = [...front.querySelectorAll('input, textarea, [role][tabindex="0"]')].filter(
          (node) => node.checkVisibility() && !node.closest('[aria-hidden=true], :disabled'),
        );
        const kinds = Object.values(Object.groupBy(usable, (node) => node.role));
        const alike = kinds[kind % kinds.length];
        return alike[index % alike.length];
      },
      [below(840), below(1e6)],
    );
  }

  async function operate(control): Promise<void> {
    const { role, name } = await control.evaluate((node) => {
      node.focus();
      const role = node.matches('input, textarea') ? 'field' : node.role;
      return { role, name: node.dataset.testid ?? node.ariaLabel ?? node.textContent };
    });
    if (role === 'field') {
      const text = valueFor(name.replace(/^value-|-input$/, ''));
      say(`type ${JSON.stringify(text)} in ${name}`);
      await control.fill(text);
      await page.keyboard.press('Enter');
    } else if (role === 'img' && below(3)) {
      const { x, y, width, height } = await control.boundingBox();
      const [across, down] = [below(width - 1), below(height - 1)];
      const wheel = pick([0, 0, -20_000, -900, 20_000]);
      say(`${wheel ? `turn the wheel by ${wheel}` : 'tap'} at ${across}, ${down} of ${name}`);
      await page.mouse.move(x + across, y + down);
      await (wheel ? page.mouse.wheel(0, wheel) : page.mouse.click(x + across, y + down));
    } else {
      const key = pick(KEYS[role] ?? ['Enter']);
      say(`press ${key} on ${name}`);
      await page.keyboard.press(key);
    }
    await control.dispose();
  }

  let taken = 0;
  return async function step(): Promise<void> {
    if (taken++ % LINK_EVERY) return operate(await someControl());
    const link = someLink();
    say(`open ${link}`);
    await followLink(page, link);
  };
}
