// On a phone each plot has a canvas of its own.
export { Canvas as Easel } from './canvas';
