import { gte, int, lte } from 'zod/mini';

/** Milliseconds since 1970, as far as a `Date` reaches. */
export const timestamp = int().check(gte(0), lte(8.64e15));
