// Written by `npm run atlas`.
export * from '@/lib/content/atlas/theories/function';
export * from '@/lib/content/atlas/theories/sequence';
export * from '@/lib/content/atlas/theories/set';
