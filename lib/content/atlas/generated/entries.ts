// Written by `npm run atlas`.
export * from '@/lib/content/atlas/entries/cantor-function';
export * from '@/lib/content/atlas/entries/alternating-powers';
export * from '@/lib/content/atlas/entries/escaping-bump';
export * from '@/lib/content/atlas/entries/fading-bump';
export * from '@/lib/content/atlas/entries/moving-spike';
export * from '@/lib/content/atlas/entries/oscillating-sines';
export * from '@/lib/content/atlas/entries/power-sequence';
export * from '@/lib/content/atlas/entries/slow-tide';
export * from '@/lib/content/atlas/entries/smoothed-corner';
export * from '@/lib/content/atlas/entries/spreading-bump';
export * from '@/lib/content/atlas/entries/tall-typewriter';
export * from '@/lib/content/atlas/entries/thinning-bump';
export * from '@/lib/content/atlas/entries/typewriter';
