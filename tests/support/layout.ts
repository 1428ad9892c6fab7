import type { Page } from '@playwright/test';

import { TOUCH } from '@/components/theme/tokens';

/** Sets the browser's text size. The app reads it once, so call this before opening a page. */
export async function setTextScale(page: Page, scale: number): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: Math.round(16 * scale) } });
}

/**
 * Lists what is wrong with the layout of the screen or sheet in front, including what is scrolled
 * out of view: anything that is cut off or scrolls sideways, text over other text, broken numbers,
 * and formulas or touch areas that are too small. Text that ends in an ellipsis is not cut off. It
 * cannot see into a canvas.
 */
export function layoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(audit, TOUCH);
}

interface Mark {
  element: Element;
  box: DOMRect;
  name: string;
}

/** Runs in the page, so it can use nothing from outside itself. */
function audit(touch: number): string[] {
  const SLACK = 1.5;
  const LEAST_TYPE = 10;
  const CONTROLS =
    'input, textarea, button, a[href], [role=button], [role=link], [role=radio], [role=switch], [role=checkbox], [role=slider], [role=tab]';
  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const faults = new Set<string>();

  const shows = (element: Element): boolean =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
  const all = (selector: string): Element[] => [...root.querySelectorAll(selector)].filter(shows);
  const quote = (text: string): string => `“${text.trim().slice(0, 30)}”`;
  const nameOf = (element: Element): string =>
    quote(element.closest('[aria-label]')?.ariaLabel ?? element.textContent);
  const scrolls = (element: Element): boolean =>
    /auto|scroll/.test(getComputedStyle(element).overflowY);

  const overflows = (element: Element): boolean =>
    element.scrollWidth > element.clientWidth + SLACK;
  const scrollsSideways = (element: Element): boolean =>
    overflows(element) && /auto|scroll/.test(getComputedStyle(element).overflowX);

  function ancestorsOf(element: Element | null): Element[] {
    return element ? [element, ...ancestorsOf(element.parentElement)] : [];
  }

  /** The lines of each text, trimmed from their font's height to about that of their letters. */
  function lettering(): Mark[] {
    const marks: Mark[] = [];
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    const linesOf = (from: number, { length }: string): DOMRect[] => {
      range.setStart(walker.currentNode, from);
      range.setEnd(walker.currentNode, from + length);
      return [...range.getClientRects()];
    };
    while (walker.nextNode()) {
      const { parentElement: element, data } = walker.currentNode as Text;
      if (!element || !shows(element)) continue;
      const { fontSize, textOverflow } = getComputedStyle(element);
      if (textOverflow === 'ellipsis') continue;
      for (const { index, 0: number } of data.matchAll(/\d[\d.]+/g))
        if (linesOf(index, number).length > 1) faults.add(`number on two lines: ${quote(number)}`);
      const tall = 0.8 * parseFloat(fontSize);
      for (const { index, 0: word } of data.matchAll(/\S+/g)) {
        for (const { x, y, width, height } of linesOf(index, word)) {
          const box = new DOMRect(x, y + (height - tall) / 2, width, tall);
          marks.push({ element, box, name: data.length > 2 ? quote(data) : nameOf(element) });
        }
      }
    }
    return marks;
  }

  const markOf = (element: Element): Mark => ({
    element,
    box: element.getBoundingClientRect(),
    name: nameOf(element),
  });

  /** A formula has a path for each of its colours, and the widest stands for it. */
  const formulas = (): Mark[] =>
    all('[role=math] svg:has(path), [role=heading] svg:has(path)').map(
      (svg) =>
        [...svg.querySelectorAll('path')].map(markOf).sort((p, q) => q.box.width - p.box.width)[0],
    );

  function isCut({ element, box }: Mark): boolean {
    let reachable = false;
    for (const ancestor of ancestorsOf(element)) {
      const page = ancestor === document.documentElement;
      if (!page && getComputedStyle(ancestor).overflow === 'visible') continue;
      // That is a fault of its own.
      if (scrollsSideways(ancestor)) return false;
      const frame = ancestor.getBoundingClientRect();
      if (box.left < frame.left - SLACK || box.right > frame.right + SLACK) return true;
      reachable ||= scrolls(ancestor);
      if (!reachable && (box.top < frame.top - SLACK || box.bottom > frame.bottom + SLACK))
        return true;
    }
    return false;
  }

  /** Whether text leaves the nearest card, key or field that is painted behind it. */
  function spills({ element, box }: Mark): boolean {
    if (ancestorsOf(element).some(scrollsSideways)) return false;
    const ground = ancestorsOf(element).find(
      (ancestor) => getComputedStyle(ancestor).backgroundColor !== 'rgba(0, 0, 0, 0)',
    );
    const frame = ground?.getBoundingClientRect() ?? box;
    return box.left < frame.left - SLACK || box.right > frame.right + SLACK;
  }

  for (const { element, name } of formulas()) {
    // Outlines are in thousandths of an em.
    const size = 1000 * (element as SVGPathElement).getScreenCTM()!.a;
    if (size < LEAST_TYPE) faults.add(`formula shrunk to ${size.toFixed(1)}: ${name}`);
  }

  const texts = [...lettering(), ...formulas()];
  for (const text of texts) {
    if (isCut(text)) faults.add(`cut off: ${text.name}`);
    else if (spills(text)) faults.add(`spills out of its box: ${text.name}`);
  }

  // Text may pass under a bar as it scrolls, so only texts that scroll together are compared.
  for (const pane of Map.groupBy(texts, (text) =>
    ancestorsOf(text.element).find(scrolls),
  ).values()) {
    pane.sort((p, q) => p.box.top - q.box.top);
    pane.forEach(({ box, name }, i) => {
      for (let j = i + 1; j < pane.length && pane[j].box.top < box.bottom - SLACK; j++) {
        const other = pane[j].box;
        if (Math.min(box.right, other.right) - Math.max(box.left, other.left) > SLACK)
          faults.add(`overlap: ${name} and ${pane[j].name}`);
      }
    });
  }

  for (const control of all(CONTROLS).map(markOf)) {
    const { x, y, width, height } = control.box;
    if (Math.min(width, height) < touch - 0.5)
      faults.add(`touch area of ${Math.round(width)}×${Math.round(height)}: ${control.name}`);
    // A touch area may reach past a card's edge, as long as the middle, which is drawn, does not.
    const middle = new DOMRect(x + touch / 4, y + touch / 4, width - touch / 2, height - touch / 2);
    if (isCut({ ...control, box: middle })) faults.add(`cut off: ${control.name}`);
  }

  for (const element of all('*')) {
    if (element.matches('input, textarea')) {
      if (overflows(element) || element.scrollHeight > element.clientHeight + SLACK)
        faults.add(`field too small for its text: ${nameOf(element)}`);
    } else if (scrollsSideways(element)) faults.add(`scrolls sideways: ${nameOf(element)}`);
  }
  return [...faults];
}
