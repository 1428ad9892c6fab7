import { useIsFocused } from 'expo-router';
import { useEffect, useState, type RefObject } from 'react';

import type { Size } from '@/lib/plot/frame';

import type { Command, Controls } from './controls';
import type { CanvasFit, Surface } from './surface';

type Host = RefObject<HTMLElement | null>;

/** Skia reads the ratio once, on loading, though zooming the page or changing monitors alters it. */
const SKIA_RATIO = window.devicePixelRatio;

/**
 * Skia gives a canvas of whole length n exactly ⌊n × ratio⌋ pixels, which the browser would blur by
 * stretching them. So the canvas is sized for the pixels wanted, and shrunk to fit them one to one.
 */
export function fitCanvas({ width, height }: Size, pixelRatio: number): CanvasFit {
  const scale = pixelRatio / SKIA_RATIO;
  const size = { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
  const shrink = (length: number): number => Math.floor(length * SKIA_RATIO) / pixelRatio / length;
  const transform = [{ scaleX: shrink(size.width) }, { scaleY: shrink(size.height) }];
  return { size, scale, style: { transform, transformOrigin: 'top left' } };
}

/** On the web a view's own `measure` answers from a timer. */
export function measureNow({ current }: Host, report: (size: Size) => void): void {
  if (current) report({ width: current.offsetWidth, height: current.offsetHeight });
}

let webGlWorks = false;

/** Without WebGL Skia throws from a timer, where no error boundary can catch it; so ask first. */
function hasWebGl(): boolean {
  if (webGlWorks) return true;
  const context = document.createElement('canvas').getContext('webgl2');
  context?.getExtension('WEBGL_lose_context')?.loseContext();
  webGlWorks = context !== null;
  return webGlWorks;
}

/**
 * A page has 16 WebGL contexts, so only the screen in front borrows any. A context that the browser
 * takes away, as it may from a tab in the background, is replaced.
 */
export function useSurface(host: Host): Surface {
  const focused = useIsFocused();
  const [{ supported, generation }, setContext] = useState(() => ({
    supported: hasWebGl(),
    generation: 0,
  }));
  useEffect(() => {
    const element = host.current;
    const replace = (): void =>
      setContext((last) => ({ supported: hasWebGl(), generation: last.generation + 1 }));
    const onLost = (): void => {
      webGlWorks = false;
      requestAnimationFrame(replace);
    };
    element?.addEventListener('webglcontextlost', onLost, true);
    return () => element?.removeEventListener('webglcontextlost', onLost, true);
  }, [host]);
  return { status: !supported ? 'unsupported' : focused ? 'ready' : 'hidden', generation };
}

const KEYS: Partial<Record<string, Command>> = {
  '+': 'zoomIn',
  '=': 'zoomIn',
  '-': 'zoomOut',
  '0': 'reset',
  ArrowLeft: 'left',
  ArrowRight: 'right',
  ArrowUp: 'up',
  ArrowDown: 'down',
  Enter: 'pick',
};

/** A wheel has no end event; this much silence stands for one. */
const WHEEL_REST_MS = 160;
const WHEEL_LINE = 32;
/** The scrolling, in pixels, that doubles the size. A trackpad's pinch comes with Ctrl set. */
const DOUBLING = { wheel: 200, pinch: 70 };

/** React would search the whole screen for listeners to each step of a drag that began on the plot. */
function keepDragsWithin(element: HTMLElement, signal: AbortSignal): void {
  let held = false;
  element.addEventListener('gotpointercapture', () => (held = true), { signal });
  element.addEventListener('lostpointercapture', () => (held = false), { signal });
  for (const type of ['pointermove', 'mousemove']) {
    element.addEventListener(type, (event) => held && event.stopPropagation(), { signal });
  }
}

export function useWheelAndKeys(host: Host, controls: () => Controls): void {
  useEffect(() => {
    const element = host.current;
    if (!element) return;
    let rest: ReturnType<typeof setTimeout> | undefined;

    const onWheel = (event: WheelEvent): void => {
      const { zoom, drag } = controls();
      if (!zoom) return;
      const unit = event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? 1 : WHEEL_LINE;
      if (Math.abs(event.deltaX) > Math.abs(event.deltaY)) drag?.(-event.deltaX * unit, 0);
      else {
        const { left, top } = element.getBoundingClientRect();
        const factor = 2 ** ((-event.deltaY * unit) / DOUBLING[event.ctrlKey ? 'pinch' : 'wheel']);
        const taken = zoom(factor, { x: event.clientX - left, y: event.clientY - top });
        if (!taken && !event.ctrlKey) return;
      }
      event.preventDefault();
      clearTimeout(rest);
      rest = setTimeout(() => controls().release(), WHEEL_REST_MS);
    };

    const onKeyDown = (event: KeyboardEvent): void => {
      const name = KEYS[event.key];
      const command = name && controls().commands[name];
      if (!command || event.ctrlKey || event.metaKey || event.altKey) return;
      event.preventDefault();
      command();
    };

    const listening = new AbortController();
    const { signal } = listening;
    // React's own wheel listener is passive, and so could not keep the page from scrolling.
    element.addEventListener('wheel', onWheel, { passive: false, signal });
    element.addEventListener('keydown', onKeyDown, { signal });
    keepDragsWithin(element, signal);
    return () => {
      clearTimeout(rest);
      listening.abort();
    };
  }, [host, controls]);
}
