// Written by `npm run atlas`.
export * from '@/lib/content/atlas/entries/cantor-function';
