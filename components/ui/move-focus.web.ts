/** Gives an element the keyboard's focus. Scrolling to it would upset a page that is sliding in. */
export function moveFocus(element: HTMLElement): void {
  element.focus({ preventScroll: true });
}
