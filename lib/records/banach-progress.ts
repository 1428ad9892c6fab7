import { isCount, isJsonObject, type Format } from './format';

export const BANACH_STEPS = 8;

/** Null until the walkthrough has been started. Steps count from 0. */
export type BanachProgress = { step: number; updatedAt: number } | null;

export const banachFormat: Format<BanachProgress> = {
  key: 'banachProgress',
  empty: null,
  fits: (json): json is BanachProgress =>
    json === null ||
    (isJsonObject(json) &&
      isCount(json.step) &&
      json.step < BANACH_STEPS &&
      isCount(json.updatedAt)),
};
