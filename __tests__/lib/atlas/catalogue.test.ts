import { exportListing, idsIn, linesIn, pinyinListing } from '@/dev/atlas/listings';
import { atlas } from '@/lib/atlas/catalogue';
import { deduce } from '@/lib/atlas/deduce';
import { entryParams } from '@/lib/atlas/entry-params';
import { literalsOf } from '@/lib/atlas/theory';
import type { Controls, ControlValues } from '@/lib/atlas/views/view';
import { formatQuantity } from '@/lib/math/format';
import type { Figure, Layer, Scene } from '@/lib/plot/figure';
import { plain } from '@/lib/text/plain';
import type { Span } from '@/lib/text/rich';
import { typeset } from '@/lib/text/typeset';
import { moduleParams } from '@/tests/support/module-params';

function spansIn(data: unknown): Span[] {
  if (typeof data !== 'object' || data === null || ArrayBuffer.isView(data)) return [];
  if ('kind' in data && (data.kind === 'tex' || data.kind === 'text')) return [data as Span];
  return Object.values(data).flatMap(spansIn);
}

function expectWellSet(data: unknown): void {
  for (const span of spansIn(data)) {
    if (span.kind === 'tex') {
      expect(span.tex).not.toMatch(/[\u3000-\u9fff\uff00-\uffef]/);
      expect(() => typeset(span.tex, span.display)).not.toThrow();
    } else expect(span.text).not.toMatch(/\\|[\u4e00-\u9fff][,;:?]/);
  }
}

/** Every choice, with each slider at its ends and at its opening value. */
function settingsOf(controls: Controls): ControlValues[] {
  return Object.entries(controls).reduce<ControlValues[]>(
    (settings, [name, c]) => {
      const values = 'options' in c ? Object.keys(c.options) : [c.min, c.initial, c.max];
      return settings.flatMap((setting) => values.map((value) => ({ ...setting, [name]: value })));
    },
    [{}],
  );
}

function sceneOf({ x, y, draw }: Figure): Scene {
  return draw({ x, y, width: 340, height: 220, columns: 200, moving: false });
}

test('the generated lists are what `npm run atlas` writes', () => {
  const listings = [
    exportListing('theories'),
    exportListing('entries'),
    pinyinListing(atlas.entries),
  ];
  for (const { file, head, lines, foot } of listings) {
    expect(linesIn(file).sort()).toEqual([...head, ...lines, ...foot].sort());
  }
});

test('each file holds one entry, whose id is its name', () => {
  expect(atlas.entries.map(({ id }) => id).sort()).toEqual(idsIn('entries').sort());
});

test('no alias is a fragment of a formula', () => {
  const fragments = atlas.entries
    .flatMap(({ aliases }) => aliases)
    .filter((alias) => alias.split(/[([]/).length !== alias.split(/[)\]]/).length);
  expect(fragments).toEqual([]);
});

describe.each(atlas.theories)('the $kind theory', (theory) => {
  test('typesets', () => expectWellSet(theory));

  test('has distinct theorems, each with a proof and hypotheses that can be met', () => {
    expect(new Set(theory.theorems.map(({ id }) => id)).size).toBe(theory.theorems.length);
    const idle = theory.theorems.filter(
      ({ given, proof }) => proof.length === 0 || !deduce(theory, literalsOf(given)).consistent,
    );
    expect(idle.map(({ id }) => id)).toEqual([]);
  });
});

describe.each(atlas.entries)('$id', (entry) => {
  const { profile, view, module } = entry;

  test('has a construction, a proof and a Latin name, and typesets', () => {
    expect(entry.construction).not.toEqual([]);
    expect(entry.proof).not.toEqual([]);
    expect(entry.aliases).toContainEqual(expect.stringMatching(/[a-z]{3}/i));
    expectWellSet({ ...entry, profile: [profile?.subject, profile?.traits] });
  });

  test('links only to other entries that exist', () => {
    expect(entry.related.filter((id) => id === entry.id || !atlas.find(id))).toEqual([]);
  });

  if (profile) {
    test('contradicts no theorem', () => {
      expect(deduce(profile.theory, profile.traits).consistent).toBe(true);
    });
  }

  if (module) {
    test('opens its module with parameters that it takes as they are', () => {
      const { fields, fromQuery } = moduleParams[module.id];
      const { query = {} } = module;
      expect(Object.keys(query).filter((name) => !(name in fields))).toEqual([]);
      expect(fromQuery(query).remarks).toEqual([]);
    });
  }

  test('has controls that survive a link', () => {
    const { defaults, fromQuery, toQuery } = entryParams(view);
    expect(Object.keys(defaults).filter((name) => ['id', 'saved'].includes(name))).toEqual([]);
    expect(fromQuery(toQuery(defaults))).toEqual({ params: defaults, remarks: [] });
  });

  test('has one or two controls, which change its figure', () => {
    expect([1, 2]).toContain(Object.keys(view.controls).length);
    const pictures = settingsOf(view.controls).map((values) => {
      const { figure } = view.show(values);
      return JSON.stringify([figure.x, sceneOf(figure).layers]);
    });
    expect(new Set(pictures).size).toBeGreaterThan(1);
  });

  test('names each colour that it draws with, and its dots by more than a dashed line', () => {
    for (const values of settingsOf(view.controls)) {
      const { layers, legend = [], yTicks } = sceneOf(view.show(values).figure);
      const rowsHaveNames =
        Array.isArray(yTicks) && yTicks.every(({ label }) => !/^\d/.test(plain(label)));
      const isNamed = ({ kind, color }: Layer) =>
        layers.some((other) => other.kind === 'label' && other.color === color) ||
        (kind === 'rects' && rowsHaveNames) ||
        legend.some(
          (key) =>
            key.color === color && !(kind === 'dots' && ['dashed', 'area'].includes(key.mark)),
        );
      const unnamed = layers.filter((layer) => /^s\d/.test(layer.color) && !isNamed(layer));
      expect(unnamed.map(({ kind, color }) => `${color} ${kind}`)).toEqual([]);
    }
  });

  test('draws, and has printable readouts, at the ends of its controls', () => {
    for (const values of settingsOf(view.controls)) {
      const { figure, readouts } = view.show(values);
      const scene = sceneOf(figure);
      for (const [from, to] of [figure.x, scene.y ?? figure.y]) expect(from).toBeLessThan(to);
      expect(scene.layers).not.toEqual([]);
      expect(readouts).not.toEqual([]);
      const printed = readouts.map(({ quantity }) => formatQuantity(quantity));
      for (const { spoken } of printed) expect(spoken).not.toMatch(/NaN|Infinity/);
      expectWellSet([scene, printed, readouts.map(({ symbol }) => symbol)]);
    }
  });
});
