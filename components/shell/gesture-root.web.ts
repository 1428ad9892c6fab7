// A browser's gestures need no root, which keeps Gesture Handler out of Home's bundle.
export { Fragment as GestureRoot } from 'react';
