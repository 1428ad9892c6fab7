// A phone's navigator places the screen reader itself.
export { Fragment as FocusMemory } from 'react';
