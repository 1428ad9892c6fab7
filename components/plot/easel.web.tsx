// On the web Skia never frees a canvas: each keeps about 1 MB, and the whole screen that held it.
// So canvases live in React roots of their own, and screens borrow them.
import { useEffectEvent, useLayoutEffect, useRef, type ReactElement } from 'react';
import { createRoot, type Root } from 'react-dom/client';
import { makeMutable } from 'react-native-reanimated';

import type { Size } from '@/lib/plot/frame';

import { Canvas, type CanvasProps } from './canvas';
import { BLANK } from './paint';

/** A resize costs as much as a new canvas, so a canvas only ever grows, and a plot may use part of it. */
interface Loan extends Size {
  element: HTMLElement;
  root: Root;
  pixelRatio: number;
}

const NOTHING = makeMutable(BLANK);

/** Spares stay laid out, since leaving the page and returning would count as a resize. */
const shelf = document.body.appendChild(document.createElement('div'));
shelf.style.cssText = 'position: fixed; width: 0; height: 0; overflow: hidden; visibility: hidden';

const canvases = new Set<Loan>();

function create(): Loan {
  const element = document.createElement('div');
  const loan = {
    element,
    root: createRoot(element),
    pixelRatio: 1,
    width: 0,
    height: 0,
  };
  const discard = (): void => {
    canvases.delete(loan);
    loan.root.unmount();
  };
  element.addEventListener('webglcontextlost', discard, true);
  canvases.add(loan);
  return loan;
}

function borrow({ width, height }: Size): Loan {
  const misfit = (loan: Loan): number => Math.hypot(loan.width - width, loan.height - height);
  const spares = [...canvases].filter(({ element }) => element.parentNode === shelf);
  return spares.sort((a, b) => misfit(a) - misfit(b))[0] ?? create();
}

function show(loan: Loan, { width, height, pixelRatio, picture }: CanvasProps): void {
  if (!canvases.has(loan)) return;
  loan.width = Math.max(loan.width, width);
  loan.height = Math.max(loan.height, height);
  loan.pixelRatio = pixelRatio;
  loan.root.render(
    <Canvas width={loan.width} height={loan.height} pixelRatio={pixelRatio} picture={picture} />,
  );
}

function giveBack(loan: Loan): void {
  show(loan, { ...loan, picture: NOTHING });
  shelf.append(loan.element);
}

/** Shows a picture on a borrowed canvas. */
export function Easel({ picture, width, height, pixelRatio }: CanvasProps): ReactElement {
  const host = useRef<HTMLDivElement>(null);
  const held = useRef<Loan>(null);

  const take = useEffectEvent(() => borrow({ width, height }));
  useLayoutEffect(() => {
    const loan = take();
    held.current = loan;
    host.current?.append(loan.element);
    return () => giveBack(loan);
  }, []);
  useLayoutEffect(() => {
    if (held.current) show(held.current, { width, height, pixelRatio, picture });
  }, [width, height, pixelRatio, picture]);

  return <div ref={host} style={{ width, height, overflow: 'clip' }} />;
}
