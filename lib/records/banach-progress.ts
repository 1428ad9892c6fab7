import { gte, int, lte, nullable, object, type infer as Infer } from 'zod/mini';

import type { Format } from './format';
import { timestamp } from './timestamp';

export const banachProgressSchema = nullable(
  object({ step: int().check(gte(0), lte(7)), updatedAt: timestamp }),
);

/** Null until the walkthrough has been started. */
export type BanachProgress = Infer<typeof banachProgressSchema>;

export const banachFormat: Format<BanachProgress> = {
  key: 'banachProgress',
  empty: null,
  fits: (json): json is BanachProgress => banachProgressSchema.safeParse(json).success,
};
